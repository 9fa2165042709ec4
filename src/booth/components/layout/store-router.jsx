// Gives React Router the store's screen stack as its history, so that thunks and alerts can navigate too.

import { useMemo } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { createPath, Router } from 'react-router-native'

import { screenOpened, screensPopped, selectScreenEntries } from '#booth/store/navigation.js'

export function StoreRouter ({ children }) {
  const dispatch = useDispatch()
  const topEntry = useSelector(selectScreenEntries).at(-1)

  const navigator = useMemo(() => ({
    createHref: createPath,
    go: (delta) => dispatch(screensPopped(-delta)),
    push: ({ pathname, search }, state) => dispatch(screenOpened({ location: { pathname, search, state } })),
    replace: ({ pathname, search }, state) => dispatch(screenOpened({ location: { pathname, search, state }, isReplacement: true }))
  }), [dispatch])

  return <Router location={topEntry} navigator={navigator}>{children}</Router>
}
