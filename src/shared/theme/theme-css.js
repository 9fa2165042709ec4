// The design tokens as CSS custom properties, for the guest page.

import { getThemeColors } from './theme-colors.js'
import { DURATIONS_MS, FONT_SIZES, MIN_TOUCH_SIZE, SPACE } from './tokens.js'

const DEFAULT_ROOT_FONT_SIZE = 16

/** Formats `{ textMuted: value }` with the prefix 'color' as `--color-text-muted:value;`. */
function formatProperties (prefix, tokens, formatValue = String) {
  return Object.entries(tokens)
    .map(([name, value]) => `--${prefix}-${name.replace(/[A-Z]/g, '-$&').toLowerCase()}:${formatValue(value)};`)
    .join('')
}

export function formatThemeCss ({ accentColor }) {
  const formatColors = (colorScheme) => formatProperties('color', getThemeColors({ colorScheme, accentColor }))
  const rootProperties = [
    formatProperties('space', SPACE, (size) => `${size}px`),
    formatProperties('font-size', FONT_SIZES, (size) => `${size / DEFAULT_ROOT_FONT_SIZE}rem`),
    formatProperties('duration', DURATIONS_MS, (durationMs) => `${durationMs}ms`),
    `--touch-size:${MIN_TOUCH_SIZE}px;`,
    formatColors('light')
  ]
  return `:root{${rootProperties.join('')}}@media (prefers-color-scheme:dark){:root{${formatColors('dark')}}}`
}
