// The first rows of each of an import's lists.

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { generatePath, useNavigate } from 'react-router-native'

import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { ListRow } from '#booth/components/common/list-row.jsx'
import { LoadingState } from '#booth/components/common/live-list.jsx'
import { useImportItems } from '#booth/hooks/use-imports.js'
import { PATHS } from '#booth/routes.js'
import { selectSetById } from '#booth/store/crate.js'
import { formatCount, formatDetails } from '#shared/text/format.js'

import { ImportItemRow } from './import-item-row.jsx'
import { ImportedRecordRow } from './imported-record-row.jsx'

const SECTION_ROW_COUNT = 5
const PROBLEM_LIST_NAMES = ['unmatched', 'lookupFailed', 'skipped', 'warning', 'overLimit']
const DUPLICATE_LIST_NAMES = ['duplicate', 'merged']

function ListSection ({ importId, listName, title, count, children }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const openList = () => navigate(`${generatePath(PATHS.import, { importId })}?list=${listName}`)
  return (
    <FramedSection title={title ?? formatDetails([t(`imports.lists.${listName}`), formatCount(count)])} hasRows>
      {children}
      {count > SECTION_ROW_COUNT && <ListRow label={t('imports.showAll', { count })} color='textMuted' onPress={openList} />}
    </FramedSection>
  )
}

function ItemSection ({ importDocument, listName, onItemPress }) {
  const { id: importId, kind, itemCounts } = importDocument
  const { data: items, error } = useImportItems({ importId, listName, maxCount: SECTION_ROW_COUNT })
  return (
    <ListSection importId={importId} listName={listName} count={itemCounts[listName]}>
      {!items && <LoadingState error={error} rowCount={1} />}
      {items?.map((item) => <ImportItemRow key={item.id} item={item} kind={kind} onPress={() => onItemPress(item)} />)}
    </ListSection>
  )
}

function ItemSections ({ listNames, ...sectionProps }) {
  const { itemCounts } = sectionProps.importDocument
  return listNames.filter((listName) => itemCounts[listName] > 0).map((listName) => (
    <ItemSection key={listName} listName={listName} {...sectionProps} />
  ))
}

function RecordSection ({ records, ...sectionProps }) {
  if (records.length === 0) return null
  return (
    <ListSection count={records.length} {...sectionProps}>
      {records.slice(0, SECTION_ROW_COUNT).map((record) => <ImportedRecordRow key={record.id} record={record} isFramed />)}
    </ListSection>
  )
}

function SetSection ({ setId }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const set = useSelector((state) => selectSetById(state, setId))
  if (!set) return null
  return (
    <FramedSection title={t('imports.set')} hasRows>
      <ListRow
        label={set.name}
        value={t('crate.recordCount', { count: set.recordIds.length })}
        onPress={() => navigate(generatePath(PATHS.set, { setId }))}
      />
    </FramedSection>
  )
}

export function ImportSections ({ importDocument, records: { added, notFound }, isRunning, onItemPress }) {
  const { t } = useTranslation()
  const { id: importId, setId } = importDocument
  const hasRecentMatch = isRunning && added[0]?.enrichmentStatus === 'matched'
  return (
    <>
      <SetSection setId={setId} />
      <ItemSections
        listNames={isRunning ? PROBLEM_LIST_NAMES : [...PROBLEM_LIST_NAMES, 'pending']}
        importDocument={importDocument}
        onItemPress={onItemPress}
      />
      <RecordSection importId={importId} listName='added' title={hasRecentMatch ? t('imports.justMatched') : null} records={added} />
      <RecordSection importId={importId} listName='notFound' records={notFound} />
      <ItemSections listNames={DUPLICATE_LIST_NAMES} importDocument={importDocument} onItemPress={onItemPress} />
    </>
  )
}
