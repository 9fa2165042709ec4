import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Icon } from '#booth/components/common/icon.jsx'
import { Touchable } from '#booth/components/common/touchable.jsx'
import { formatItemName, isItemInCrate } from '#shared/imports/import-status.js'
import { MIN_TOUCH_SIZE, SPACE } from '#shared/theme/tokens.js'

function getReasonTexts ({ t, item }) {
  if (item.reason) return [t(`imports.reasons.${item.reason}`)]
  return (item.warnings ?? []).map(({ field, reason, value }) => t(`imports.warnings.${reason}`, { field: t(`imports.fields.${field}`), value }))
}

/** One row or song of an import of this kind, with its number in the source and any reason that it needs attention. */
export function ImportItemRow ({ item, kind, style, onPress }) {
  const { t } = useTranslation()
  const reasonTexts = getReasonTexts({ t, item })
  const name = formatItemName(item)
  const content = (
    <>
      <AppText variant='secondary' color='textMuted' isAccessory>
        {kind === 'csv' ? t('imports.rowNumber', { number: item.number }) : `#${item.number}`}
      </AppText>
      <View style={styles.texts}>
        {reasonTexts.map((text) => <AppText key={text} variant='secondary' numberOfLines={5}>{text}</AppText>)}
        {Boolean(name) && <AppText variant='secondary' color={reasonTexts.length > 0 ? 'textMuted' : 'text'} numberOfLines={2}>{name}</AppText>}
      </View>
      {onPress && <Icon name={isItemInCrate(item) ? 'chevron-right' : 'pencil-outline'} size={18} color='textMuted' />}
    </>
  )
  if (!onPress) return <View accessible style={[styles.row, style]}>{content}</View>
  return <Touchable style={[styles.row, style]} onPress={onPress}>{content}</Touchable>
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md, minHeight: MIN_TOUCH_SIZE, padding: SPACE.md },
  texts: { flex: 1 }
})
