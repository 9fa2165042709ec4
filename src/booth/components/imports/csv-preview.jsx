import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { RecordRow } from '#booth/components/common/record-row.jsx'
import { formatCount, formatDetails } from '#shared/text/format.js'
import { SPACE } from '#shared/theme/tokens.js'

import { ImportItemRow } from './import-item-row.jsx'

function PreviewRecordRow ({ item }) {
  const { t } = useTranslation()
  const { year, genre, bpm, shelfLocation } = item.fields
  const trailingText = [bpm && t('common.bpm', { bpm }), shelfLocation].filter(Boolean).join('\n')
  return (
    <RecordRow
      record={item}
      detail={formatDetails([item.artist, year, genre])}
      isFramed
      trailing={<AppText variant='caption' color='textMuted' numberOfLines={2} style={styles.trailing}>{trailingText}</AppText>}
    />
  )
}

function PreviewSection ({ title, preview, listName }) {
  const { t } = useTranslation()
  const items = preview.firstItems[listName]
  const count = preview.itemCounts[listName]
  if (count === 0) return null
  return (
    <FramedSection title={formatDetails([title, formatCount(count)])} hasRows>
      {items.map((item) => listName === 'pending' ? <PreviewRecordRow key={item.number} item={item} /> : <ImportItemRow key={item.number} item={item} kind='csv' />)}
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
  trailing: { maxWidth: '25%', textAlign: 'right' },
  remainder: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm }
})
