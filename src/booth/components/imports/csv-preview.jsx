import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Cover } from '#booth/components/common/cover.jsx'
import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { formatCount, formatDetails } from '#shared/text/format.js'
import { SPACE } from '#shared/theme/tokens.js'

import { ImportItemRow } from './import-item-row.jsx'

/** Unlike RecordRow, it shows every imported field, so that a wrong column is noticed. */
function PreviewRecordRow ({ item }) {
  const { t } = useTranslation()
  const { year, genre, bpm, shelfLocation, barcode, discogsId } = item.fields
  const details = formatDetails([year, genre, bpm && t('common.bpm', { bpm }), shelfLocation, barcode, discogsId && `Discogs ${discogsId}`])
  return (
    <View accessible style={styles.row}>
      <Cover record={item} size={44} />
      <View style={styles.texts}>
        <AppText variant='secondaryStrong' numberOfLines={2}>{item.title}</AppText>
        <AppText variant='secondary' color='textMuted' numberOfLines={2}>{item.artist}</AppText>
        {Boolean(details) && <AppText variant='caption' color='textMuted'>{details}</AppText>}
      </View>
    </View>
  )
}

function PreviewSection ({ title, preview, listName }) {
  const { t } = useTranslation()
  const items = preview.firstItems[listName]
  const count = preview.itemCounts[listName]
  if (count === 0) return null
  return (
    <FramedSection title={formatDetails([title, formatCount(count)])} hasRows>
      {items.map((item) => listName === 'pending'
        ? <PreviewRecordRow key={item.number} item={item} />
        : <ImportItemRow key={item.number} item={item} kind='csv' />)}
      {count > items.length && (
        <AppText variant='secondary' color='textMuted' style={styles.remainder}>{t('imports.csv.moreRows', { count: count - items.length })}</AppText>
      )}
    </FramedSection>
  )
}

/** The first records of a file, and the first rows that would be skipped or partly read. */
export function CsvPreview ({ preview }) {
  const { t } = useTranslation()
  return (
    <>
      <PreviewSection title={t('imports.csv.records')} preview={preview} listName='pending' />
      <PreviewSection title={t('imports.csv.skippedRows')} preview={preview} listName='skipped' />
      <PreviewSection title={t('imports.lists.warning')} preview={preview} listName='warning' />
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingHorizontal: SPACE.md, paddingVertical: 6 },
  texts: { flex: 1 },
  remainder: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm }
})
