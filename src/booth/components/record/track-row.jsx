import { StyleSheet } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Touchable } from '#booth/components/common/touchable.jsx'
import { MIN_TOUCH_SIZE, SPACE } from '#shared/theme/tokens.js'

export function TrackRow ({ position, title, durationText, style, ...touchableProps }) {
  return (
    <Touchable style={[styles.row, style]} {...touchableProps}>
      <AppText variant='secondary' color='textMuted' isAccessory numberOfLines={1} style={styles.position}>{position}</AppText>
      <AppText numberOfLines={2} style={styles.title}>{title}</AppText>
      <AppText variant='secondary' color='textMuted' isAccessory>{durationText}</AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs
  },
  position: { minWidth: SPACE.xl, maxWidth: '25%' },
  title: { flex: 1 }
})
