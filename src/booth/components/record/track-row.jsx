import { StyleSheet } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { SECTION_ROW_STYLE } from '#booth/components/common/row-styles.js'
import { Touchable } from '#booth/components/common/touchable.jsx'
import { SPACE } from '#shared/theme/tokens.js'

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
  row: { ...SECTION_ROW_STYLE, paddingVertical: SPACE.xs },
  position: { minWidth: SPACE.xl, maxWidth: '25%' },
  title: { flex: 1 }
})
