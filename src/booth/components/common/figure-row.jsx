import { StyleSheet, View } from 'react-native'

import { formatCount } from '#shared/text/format.js'
import { SPACE } from '#shared/theme/tokens.js'

import { AppText } from './app-text.jsx'

/** Large numerals side by side. figures is `[{ label, count }]`. */
export function FigureRow ({ figures, style }) {
  return (
    <View style={[styles.row, style]}>
      {figures.map(({ label, count }) => (
        <View key={label} accessible style={styles.figure}>
          <AppText variant='numeral'>{formatCount(count)}</AppText>
          <AppText variant='label' color='textMuted'>{label}</AppText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  figure: { flexGrow: 1, minWidth: '28%' }
})
