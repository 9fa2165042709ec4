import { View } from 'react-native'

import { createStylesHook } from '#booth/theme/theme.js'

const SEGMENT_COUNT = 40

/** A segmented progress bar for a LivePanel. progress is from 0 to 1. */
export function ProgressGauge ({ label, progress }) {
  const styles = useStyles()
  const filledCount = Math.floor(progress * SEGMENT_COUNT)
  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.gauge}
    >
      {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
        <View key={index} style={[styles.segment, index < filledCount && styles.filledSegment]} />
      ))}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  gauge: { flexDirection: 'row', gap: 2 },
  segment: { flex: 1, height: 12, backgroundColor: colors.outline },
  filledSegment: { backgroundColor: colors.accentText }
}))
