import { View } from 'react-native'

import { useLayout } from '#booth/hooks/use-layout.js'
import { createStylesHook } from '#booth/theme/theme.js'
import { formatDetails } from '#shared/text/format.js'
import { SPACE } from '#shared/theme/tokens.js'

import { AppText } from './app-text.jsx'
import { Cover } from './cover.jsx'
import { Touchable } from './touchable.jsx'

/** A cover with two lines of text. isFramed is the smaller form without a divider, for a FramedSection. */
export function RecordRow ({
  record, title = record.title, detail = formatDetails([record.artist, record.year]), titleColor, leading, trailing,
  isFramed = false, style, onPress, ...touchableProps
}) {
  const styles = useStyles()
  const { isLargeText } = useLayout()
  const rowStyle = [styles.row, isFramed ? styles.framedRow : styles.listRow, style]
  const content = (
    <>
      {leading}
      <Cover record={record} size={isFramed ? 44 : 56} />
      <View style={styles.texts}>
        <AppText variant={isFramed ? 'secondaryStrong' : 'bodyStrong'} color={titleColor} numberOfLines={isLargeText ? 2 : 1}>{title}</AppText>
        <AppText variant='secondary' color='textMuted' numberOfLines={1}>{detail}</AppText>
      </View>
      {trailing}
    </>
  )
  if (!onPress) return <View style={rowStyle}>{content}</View>
  return <Touchable style={rowStyle} onPress={onPress} {...touchableProps}>{content}</Touchable>
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  listRow: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm, borderBottomWidth: 1, borderColor: colors.divider },
  framedRow: { paddingHorizontal: SPACE.md, paddingVertical: 6 },
  texts: { flex: 1 }
}))
