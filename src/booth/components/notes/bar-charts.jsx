// Both charts take bars of `{ label, description, count, onPress }`. description is the bar's text equivalent.

import { View } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Touchable } from '#booth/components/common/touchable.jsx'
import { useLayout } from '#booth/hooks/use-layout.js'
import { createStylesHook } from '#booth/theme/theme.js'
import { formatCount } from '#shared/text/format.js'
import { MIN_TOUCH_SIZE, SPACE } from '#shared/theme/tokens.js'

const PLOT_HEIGHT = 76
const AXIS_LABEL_WIDTH = 36
const FRAME_MARGIN = 2 * (SPACE.lg + SPACE.md)

function getPeakCount (bars) {
  return Math.max(1, ...bars.map((bar) => bar.count))
}

export function RowChart ({ bars }) {
  const styles = useStyles()
  const peakCount = getPeakCount(bars)
  return bars.map(({ onPress, ...bar }) => (
    <Touchable key={bar.description} aria-label={bar.description} style={styles.row} onPress={onPress}>
      <AppText variant='secondary' numberOfLines={1} style={styles.rowLabel}>{bar.label}</AppText>
      <View style={styles.rowTrack}>
        <View style={[styles.bar, styles.rowBar, bar.count === peakCount && styles.peakBar, { width: `${bar.count / peakCount * 100}%` }]} />
      </View>
      <AppText variant='secondary' color='textMuted' style={styles.rowCount}>{formatCount(bar.count)}</AppText>
    </Touchable>
  ))
}

function Column ({ bar: { onPress, ...bar }, peakCount, hasLabel }) {
  const styles = useStyles()
  const content = (
    <>
      <View style={styles.plot}>
        {bar.count > 0 && <View style={[styles.bar, bar.count === peakCount && styles.peakBar, { height: bar.count / peakCount * PLOT_HEIGHT }]} />}
      </View>
      <View style={styles.axisLabel}>
        {hasLabel && <AppText variant='caption' color='textMuted' isCentered numberOfLines={1} isAccessory>{bar.label}</AppText>}
      </View>
    </>
  )
  if (onPress && bar.count > 0) {
    return <Touchable aria-label={bar.description} borderless={false} style={styles.column} onPress={onPress}>{content}</Touchable>
  }
  return <View accessible role='img' aria-label={bar.description} style={styles.column}>{content}</View>
}

export function ColumnChart ({ bars }) {
  const styles = useStyles()
  const peakCount = getPeakCount(bars)
  const labelInterval = Math.ceil(bars.length * AXIS_LABEL_WIDTH / (useLayout().paneWidth - FRAME_MARGIN))
  return (
    <View style={styles.columns}>
      {bars.map((bar, index) => <Column key={bar.description} bar={bar} peakCount={peakCount} hasLabel={index % labelInterval === 0} />)}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  bar: { minWidth: 2, minHeight: 2, backgroundColor: colors.selection },
  peakBar: { backgroundColor: colors.accent },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACE.md },
  rowLabel: { width: '30%' },
  rowTrack: { flex: 1 },
  rowBar: { height: 14 },
  rowCount: { minWidth: 40, textAlign: 'right' },
  columns: { flexDirection: 'row', justifyContent: 'center' },
  column: { flex: 1, maxWidth: 72, gap: SPACE.xs, paddingHorizontal: 2 },
  plot: { height: PLOT_HEIGHT, justifyContent: 'flex-end' },
  axisLabel: { width: AXIS_LABEL_WIDTH, alignSelf: 'center' }
}))
