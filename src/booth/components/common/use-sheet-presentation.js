// iOS presents one modal at a time and silently drops a second. So the latest open sheet waits until the one on
// screen has left, and an earlier sheet that is still open returns after it.

import { useEffect, useId, useSyncExternalStore } from 'react'

const listeners = new Set()
let openSheetIds = []
let presentedSheetId = null

function subscribeToPresentation (listener) {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

function updatePresentation () {
  presentedSheetId ??= openSheetIds.at(-1) ?? null
  listeners.forEach((listener) => listener())
}

function releasePresentation (sheetId) {
  if (presentedSheetId === sheetId) presentedSheetId = null
  updatePresentation()
}

/** Returns `{ isVisible, reportHidden }`. The sheet calls reportHidden once it has left the screen. */
export function useSheetPresentation (isOpen) {
  const sheetId = useId()

  useEffect(() => {
    if (!isOpen) return
    openSheetIds = [...openSheetIds, sheetId]
    updatePresentation()
    return () => {
      openSheetIds = openSheetIds.filter((openSheetId) => openSheetId !== sheetId)
      updatePresentation()
    }
  }, [isOpen, sheetId])

  useEffect(() => () => releasePresentation(sheetId), [sheetId])

  const isVisible = useSyncExternalStore(subscribeToPresentation, () => presentedSheetId === sheetId && openSheetIds.at(-1) === sheetId)
  return { isVisible, reportHidden: () => releasePresentation(sheetId) }
}
