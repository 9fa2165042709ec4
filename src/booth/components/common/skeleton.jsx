import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'

import { createStylesHook } from '#booth/theme/theme.js'
import { SPACE } from '#shared/theme/tokens.js'

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite'
}

/** Pulsing placeholders in the shape of RecordRow. */
export function SkeletonRows ({ rowCount = 6, coverSize = 56 }) {
  const styles = useStyles()
  const { t } = useTranslation()
  const isMotionReduced = useReducedMotion()
  return (
    <Animated.View accessible role='progressbar' aria-label={t('common.loading')} style={isMotionReduced ? null : PULSE_ANIMATION}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <View style={[styles.block, { width: coverSize, height: coverSize }]} />
          <View style={styles.lines}>
            <View style={[styles.block, styles.titleLine]} />
            <View style={[styles.block, styles.detailLine]} />
          </View>
        </View>
      ))}
    </Animated.View>
  )
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  lines: { flex: 1, gap: SPACE.sm },
  block: { backgroundColor: colors.divider },
  titleLine: { width: '60%', height: 14 },
  detailLine: { width: '40%', height: 12 }
}))
