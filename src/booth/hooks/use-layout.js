import { createContext, useContext } from 'react'
import { useWindowDimensions } from 'react-native'

import { BREAKPOINTS } from '#shared/theme/tokens.js'

const LARGE_TEXT_SCALE = 1.5

export const PaneWidthContext = createContext(null)

/** Width picks the layout, not the device: a tablet's side panel is as narrow as a phone. Large text narrows it too. */
export function useLayout () {
  const { width: windowWidth, fontScale } = useWindowDimensions()
  const paneWidth = useContext(PaneWidthContext) ?? windowWidth
  return {
    paneWidth,
    isCompact: paneWidth / Math.max(1, fontScale) < BREAKPOINTS.phone,
    hasTwoPanes: windowWidth >= BREAKPOINTS.tablet,
    isLargeText: fontScale >= LARGE_TEXT_SCALE
  }
}
