import { useEffectEvent, useLayoutEffect, useState } from 'react'
import { useStore } from 'react-redux'
import { useNavigationType } from 'react-router-dom'

import { crateViewSaved, selectCrateView } from '#guest/store/crate-view.js'

/**
 * Saves the crate page's view when the guest leaves it. Returns the saved offset if it belongs to search, null if the
 * document has just loaded with this page, and otherwise 0.
 */
export function useSavedScrollY (search) {
  const store = useStore()
  const navigationType = useNavigationType()
  const [savedScrollY] = useState(() => {
    const savedView = selectCrateView(store.getState())
    if (savedView.scrollY === null) return navigationType === 'POP' ? null : 0
    return savedView.search === search ? savedView.scrollY : 0
  })

  const saveView = useEffectEvent(() => store.dispatch(crateViewSaved({ search, scrollY: window.scrollY })))

  useLayoutEffect(() => {
    // The browser would restore the offset before the grid has its height.
    history.scrollRestoration = 'manual'
    // A layout effect's cleanup runs while the grid is still in the document, so scrollY is not yet clamped.
    return () => { saveView() }
  }, [])

  return savedScrollY
}
