// Keeps the crate page's search and scroll offset while the guest is on another page.

import { useEffectEvent, useLayoutEffect, useState } from 'react'
import { useStore } from 'react-redux'
import { useLocation, useNavigationType } from 'react-router-dom'

import { crateViewSaved, selectCrateView } from '#guest/store/crate-view.js'

/** Returns the saved offset if it belongs to the address, null if the document has just loaded with this page, else 0. */
export function useSavedScrollY () {
  const store = useStore()
  const { search } = useLocation()
  const navigationType = useNavigationType()
  const [savedScrollY] = useState(() => {
    const savedView = selectCrateView(store.getState())
    if (savedView.scrollY === null) return navigationType === 'POP' ? null : 0
    return savedView.search === search ? savedView.scrollY : 0
  })
  return savedScrollY
}

export function useSaveViewOnUnmount (search) {
  const store = useStore()
  const saveView = useEffectEvent(() => store.dispatch(crateViewSaved({ search, scrollY: window.scrollY })))

  useLayoutEffect(() => {
    // The browser would restore the offset before the grid has its height.
    history.scrollRestoration = 'manual'
    // A layout effect's cleanup runs while the grid is still in the document, so scrollY is not yet clamped.
    return () => { saveView() }
  }, [])
}
