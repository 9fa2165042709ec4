import { StyleSheet, View } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import Svg, { Circle, Path } from 'react-native-svg'

import { useColors } from '#booth/theme/theme.js'

import { Cover } from './cover.jsx'

const GROOVE_RADII = [44, 39, 34, 29, 24]
const DISC_OVERHANG_RATIO = 0.28

// One turn in 1.8 s is 33 1/3 revolutions a minute.
const SPIN_ANIMATION = {
  animationName: { from: { transform: [{ rotate: '0deg' }] }, to: { transform: [{ rotate: '360deg' }] } },
  animationDuration: '1800ms',
  animationTimingFunction: 'linear',
  animationIterationCount: 'infinite'
}

/** A cover with its disc drawn partly out of the sleeve. */
export function CoverWithDisc ({ record, size, isSpinning = false }) {
  const colors = useColors()
  const isMotionReduced = useReducedMotion()
  return (
    <View aria-hidden style={{ width: size * (1 + DISC_OVERHANG_RATIO), height: size }}>
      <Animated.View style={[styles.disc, isSpinning && !isMotionReduced && SPIN_ANIMATION]}>
        <Svg width={size} height={size} viewBox='-50 -50 100 100'>
          <Circle r={48} fill={colors.disc} stroke={colors.discGroove} />
          <Path d='M0 0L47 -8A48 48 0 0 1 47 8L-47 -8A48 48 0 0 0 -47 8z' fill={colors.discGroove} opacity={0.6} />
          {GROOVE_RADII.map((radius) => <Circle key={radius} r={radius} fill='none' stroke={colors.discGroove} strokeWidth={0.4} />)}
        </Svg>
      </Animated.View>
      <Cover record={record} size={size} />
    </View>
  )
}

const styles = StyleSheet.create({
  disc: { position: 'absolute', right: 0 }
})
