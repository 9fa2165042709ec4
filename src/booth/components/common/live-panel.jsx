// The dark, glowing surface for whatever is live. It remaps the color roles, so ordinary components work inside it.

import { useId, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, LinearGradient, Pattern, Rect, Stop } from 'react-native-svg'

import { ColorsContext, useColors } from '#booth/theme/theme.js'
import { SPACE } from '#shared/theme/tokens.js'

import { AppText } from './app-text.jsx'

function getLiveColors (colors) {
  return {
    ...colors,
    text: colors.liveText,
    accentText: colors.liveText,
    textMuted: colors.liveTextMuted,
    outline: colors.liveOutline,
    divider: colors.liveOutline,
    pressed: `${colors.liveText}29`,
    glow: `${colors.liveText}59`
  }
}

export function LivePanel ({ style, children, ...viewProps }) {
  const colors = useColors()
  const liveColors = useMemo(() => getLiveColors(colors), [colors])
  const id = useId()
  return (
    <View style={[styles.panel, { backgroundColor: colors.liveBackgroundEnd }, style]} {...viewProps}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width='100%' height='100%'>
          <Defs>
            <LinearGradient id={`${id}gradient`} x1='0' y1='0' x2='0.4' y2='1'>
              <Stop offset='0' stopColor={colors.liveBackgroundStart} />
              <Stop offset='1' stopColor={colors.liveBackgroundEnd} />
            </LinearGradient>
            <Pattern id={`${id}scanlines`} width={64} height={3} patternUnits='userSpaceOnUse'>
              <Rect width={64} height={1} fill={colors.backdrop} opacity={0.3} />
            </Pattern>
          </Defs>
          <Rect width='100%' height='100%' fill={`url(#${id}gradient)`} />
          <Rect width='100%' height='100%' fill={`url(#${id}scanlines)`} />
        </Svg>
      </View>
      <ColorsContext value={liveColors}>{children}</ColorsContext>
    </View>
  )
}

/** The caption at the top of a LivePanel. */
export function LiveLabel ({ text }) {
  return (
    <View style={styles.label}>
      <StatusDot color='textMuted' />
      <AppText variant='liveLabel' color='textMuted' style={styles.labelText}>{text}</AppText>
    </View>
  )
}

export function StatusDot ({ color }) {
  return <View style={[styles.dot, { backgroundColor: useColors()[color] }]} />
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.md, padding: SPACE.lg },
  label: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: SPACE.sm },
  labelText: { flexShrink: 1 },
  dot: { width: 7, height: 7, borderRadius: 4 }
})
