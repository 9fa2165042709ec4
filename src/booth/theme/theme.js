// Role colors for components. A LivePanel provides its own, so the same components work inside it.

import { createContext, useContext } from 'react'
import { StyleSheet } from 'react-native'

export const ColorsContext = createContext(null)

export function useColors () {
  return useContext(ColorsContext)
}

/** Returns a hook for the styles that getStyles(colors) describes. They are built once per theme. */
export function createStylesHook (getStyles) {
  const stylesByColors = new WeakMap()

  function getCachedStyles (colors) {
    if (!stylesByColors.has(colors)) stylesByColors.set(colors, StyleSheet.create(getStyles(colors)))
    return stylesByColors.get(colors)
  }

  return function useStyles () {
    return getCachedStyles(useColors())
  }
}
