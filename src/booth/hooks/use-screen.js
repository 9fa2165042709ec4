// What a screen knows about its position in the stack.

import { createContext, useContext, useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

// The default is for a screen outside the stack: an account screen, or the Cue in a tablet's first pane.
export const ScreenContext = createContext({ isFocused: true, isRoot: true, hasBottomInset: true, goBack: null })

/** Returns `{ isFocused, isRoot, hasBottomInset, goBack, closeScreen }`. goBack asks about unsaved input; closeScreen does not. */
export function useScreen () {
  return useContext(ScreenContext)
}

/** While isDirty, any navigation that would close the screen asks before it discards the input. */
export function useDiscardGuard (isDirty) {
  const { setIsDirty } = useContext(ScreenContext)

  useEffect(() => {
    if (!isDirty) return
    setIsDirty(true)
    return () => { setIsDirty(false) }
  }, [isDirty, setIsDirty])
}

/** Handles Android's back with onBack while the screen is focused, unless onBack is null. */
export function useHardwareBack (onBack) {
  const isEnabled = useScreen().isFocused && Boolean(onBack)
  // The newest listener runs first, so subscribing again for each new onBack would change the order.
  const handleBack = useEffectEvent(() => onBack())

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack()
      return true
    })
    return () => subscription.remove()
  }, [isEnabled])
}
