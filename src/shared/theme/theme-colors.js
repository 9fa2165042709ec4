// Derives every accent role from a booth's own accent color.

import { colord, extend } from 'colord'
import a11yPlugin from 'colord/plugins/a11y'
import mixPlugin from 'colord/plugins/mix'

import { DEFAULT_ACCENT_COLOR, SCHEME_COLORS } from './tokens.js'

extend([a11yPlugin, mixPlugin])

const MIN_CONTRAST_RATIO = 4.5
const LIGHTNESS_STEP = 0.01

/** Moves color's lightness away from otherColor until the two have MIN_CONTRAST_RATIO. */
function adjustForContrast ({ color, otherColor }) {
  const step = colord(otherColor).isDark() ? LIGHTNESS_STEP : -LIGHTNESS_STEP
  let adjustedColor = colord(color).toHex()
  for (let amount = step; colord(adjustedColor).contrast(otherColor) < MIN_CONTRAST_RATIO; amount += step) {
    adjustedColor = colord(color).lighten(amount).toHex()
  }
  return adjustedColor
}

/** Returns the role colors of colorScheme ('light' or 'dark'). A null accentColor keeps the default accent. */
export function getThemeColors ({ colorScheme, accentColor }) {
  const colors = SCHEME_COLORS[colorScheme]
  if (!accentColor || accentColor === DEFAULT_ACCENT_COLOR) return colors

  const accent = colord(accentColor)
  const onAccent = accent.contrast(colors.onAccent) >= accent.contrast(colors.paper) ? colors.onAccent : colors.paper
  const lowestContrastBackground = colorScheme === 'dark' ? colors.backgroundRaised : colors.backgroundChrome
  const liveText = adjustForContrast({ color: accentColor, otherColor: colors.liveBackgroundStart })
  return {
    ...colors,
    accent: adjustForContrast({ color: accentColor, otherColor: onAccent }),
    onAccent,
    accentText: adjustForContrast({ color: accentColor, otherColor: lowestContrastBackground }),
    liveText,
    liveTextMuted: adjustForContrast({ color: colord(liveText).desaturate(0.3).darken(0.05), otherColor: colors.liveBackgroundStart }),
    liveOutline: colord(colors.liveBackgroundEnd).mix(liveText, 0.35).toHex()
  }
}
