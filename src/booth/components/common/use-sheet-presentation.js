// iOS presents one modal at a time and silently drops a second. So the latest open sheet waits until the one on
// screen has left, and an earlier sheet that is still open returns after it.

import { useEffect, useId, useLayoutEffect, useSyncExternalStore } from 'react'

const listeners = new Set()
let openSheetIds = []
let presentedSheetId = null
let isDismissing = false

function subscribeToPresentation (listener) {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

function notifyListeners () {
  listeners.forEach((listener) => listener())
}

function canPresent (sheetId) {
  return !isDismissing && openSheetIds.at(-1) === sheetId && (presentedSheetId === null || presentedSheetId === sheetId)
}

function releasePresentation (sheetId) {
  if (presentedSheetId !== sheetId) return
  presentedSheetId = null
  isDismissing = false
  notifyListeners()
}

/** Returns `{ isVisible, reportHidden }`. The sheet calls reportHidden once it has left the screen. */
export function useSheetPresentation (isOpen) {
  const sheetId = useId()
  const isVisible = useSyncExternalStore(subscribeToPresentation, () => canPresent(sheetId))

  useEffect(() => {
    if (!isOpen) return
    openSheetIds = [...openSheetIds, sheetId]
    notifyListeners()
    return () => {
      openSheetIds = openSheetIds.filter((openSheetId) => openSheetId !== sheetId)
      notifyListeners()
    }
  }, [isOpen, sheetId])

  // Only a sheet that has rendered as visible takes the lock, since no other will ever call reportHidden.
  useLayoutEffect(() => {
    if (!isVisible) return
    presentedSheetId = sheetId
    return () => { isDismissing = true }
  }, [isVisible, sheetId])

  useEffect(() => () => releasePresentation(sheetId), [sheetId])

  return { isVisible, reportHidden: () => releasePresentation(sheetId) }
}
