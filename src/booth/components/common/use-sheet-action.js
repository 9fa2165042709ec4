import { useRef } from 'react'

/** Returns `{ closeThenRun, handleHidden }`, which defer an action until its Sheet has left the screen. */
export function useSheetAction (onClose) {
  const pendingActionRef = useRef(null)

  function closeThenRun (action) {
    pendingActionRef.current = action
    onClose()
  }

  function handleHidden () {
    const action = pendingActionRef.current
    pendingActionRef.current = null
    action?.()
  }

  return { closeThenRun, handleHidden }
}
