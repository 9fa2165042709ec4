// What a screen knows about its position in the stack.

import { createContext, useContext, useEffect } from 'react'
import { BackHandler, Platform } from 'react-native'

export const ScreenContext = createContext({ isFocused: true, hasBottomInset: true, goBack: null, setIsDirty: null })

/** Returns `{ isFocused, hasBottomInset, goBack }`. goBack is null on a tab's root. */
export function useScreen () {
  return useContext(ScreenContext)
}

/** While isDirty, going back by button, swipe or Android's back asks before it discards the input. */
export function useDiscardGuard (isDirty) {
  const { setIsDirty } = useContext(ScreenContext)
  useEffect(() => {
    setIsDirty(isDirty)
    return () => setIsDirty(false)
  }, [isDirty, setIsDirty])
}

/** Handles Android's back with onBack, unless it is null. */
export function useHardwareBack (onBack) {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack()
      return true
    })
    return () => subscription.remove()
  }, [onBack])
}
