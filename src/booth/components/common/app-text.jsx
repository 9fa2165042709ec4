import { Text } from 'react-native'

import { useColors } from '#booth/theme/theme.js'
import { TEXT_VARIANTS } from '#booth/theme/typography.js'
import { FONT_SIZES } from '#shared/theme/tokens.js'

const MAX_TEXT_SCALE = 2
const MAX_DISPLAY_SCALE = 1.3
const MAX_ACCESSORY_SCALE = 1.2
const GLOW_RADIUS = 8

function getMaxScale ({ fontSize, isAccessory }) {
  if (isAccessory) return MAX_ACCESSORY_SCALE
  return fontSize >= FONT_SIZES.title ? MAX_DISPLAY_SCALE : MAX_TEXT_SCALE
}

/**
 * variant is a key of TEXT_VARIANTS, and color is the name of a color role. isAccessory marks a short text that shares
 * its row with a title: it scales less with the system's text size, so that the title keeps its width.
 */
export function AppText ({ variant = 'body', color = 'text', isCentered = false, isAccessory = false, style, ...textProps }) {
  const colors = useColors()
  const variantStyle = TEXT_VARIANTS[variant]
  return (
    <Text
      maxFontSizeMultiplier={getMaxScale({ fontSize: variantStyle.fontSize, isAccessory })}
      lineBreakStrategyIOS='hangul-word'
      style={[
        variantStyle,
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        colors.glow && { textShadowColor: colors.glow, textShadowRadius: GLOW_RADIUS, textShadowOffset: { width: 0, height: 0 } },
        style
      ]}
      {...textProps}
    />
  )
}
