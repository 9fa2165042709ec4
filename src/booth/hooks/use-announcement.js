import { useEffect, useEffectEvent } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

import { useScreen } from './use-screen.js'

/** iOS ignores `aria-live`, so this has VoiceOver read each new non-empty text, unless its screen is covered. */
export function useAnnouncement (text) {
  const { isFocused } = useScreen()
  const announceText = useEffectEvent((value) => {
    if (isFocused) AccessibilityInfo.announceForAccessibilityWithOptions(value, { queue: true })
  })

  useEffect(() => {
    if (text && Platform.OS === 'ios') announceText(text)
  }, [text])
}
