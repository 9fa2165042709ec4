import { View } from 'react-native'

import { useLayout } from '#booth/hooks/use-layout.js'
import { createStylesHook } from '#booth/theme/theme.js'
import { SPACE } from '#shared/theme/tokens.js'

import { AppText } from './app-text.jsx'
import { getDividedRowStyle } from './row-styles.js'
import { Touchable } from './touchable.jsx'

/** The counterpart of RecordRow for a list whose items have no cover. */
export function TextRow ({ title, detail, detailColor = 'textMuted', leading, trailing, onPress }) {
  const styles = useStyles()
  const { isLargeText } = useLayout()

  return (
    <Touchable style={styles.row} onPress={onPress}>
      {leading}
      <View style={styles.texts}>
        <AppText variant='bodyStrong' numberOfLines={isLargeText ? 2 : 1}>{title}</AppText>
        <AppText variant='secondary' color={detailColor} numberOfLines={2}>{detail}</AppText>
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </Touchable>
  )
}

const useStyles = createStylesHook((colors) => ({
  row: { ...getDividedRowStyle(colors), flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  texts: { flex: 1 },
  trailing: { alignItems: 'flex-end', gap: SPACE.xs }
}))
