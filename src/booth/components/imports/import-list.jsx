// One whole list of an import.

import { useTranslation } from 'react-i18next'

import { Button } from '#booth/components/common/button.jsx'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { LiveList } from '#booth/components/common/live-list.jsx'
import { useImportedRecords, useImportItems } from '#booth/hooks/use-imports.js'
import { useScreen } from '#booth/hooks/use-screen.js'
import { createStylesHook } from '#booth/theme/theme.js'
import { SPACE } from '#shared/theme/tokens.js'

import { ImportItemRow } from './import-item-row.jsx'
import { ImportedRecordRow } from './imported-record-row.jsx'

function EmptyList () {
  const { t } = useTranslation()
  const { goBack } = useScreen()
  return (
    <EmptyState icon='check' title={t('imports.emptyList.title')} text={t('imports.emptyList.text')}>
      <Button label={t('common.done')} onPress={goBack} />
    </EmptyState>
  )
}

function ItemList ({ importDocument, listName, onItemPress }) {
  const styles = useStyles()
  const { data, error } = useImportItems({ importId: importDocument.id, listName })
  const renderItem = ({ item }) => <ImportItemRow item={item} kind={importDocument.kind} style={styles.row} onPress={() => onItemPress(item)} />
  return <LiveList data={data} error={error} emptyState={<EmptyList />} renderItem={renderItem} />
}

/** listName names a list of useImportedRecords, or a list of items. */
export function ImportList ({ importDocument, listName, onItemPress }) {
  const records = useImportedRecords(importDocument.id)[listName]
  if (!records) return <ItemList importDocument={importDocument} listName={listName} onItemPress={onItemPress} />
  return <LiveList data={records} emptyState={<EmptyList />} renderItem={({ item }) => <ImportedRecordRow record={item} />} />
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingHorizontal: SPACE.lg, borderBottomWidth: 1, borderColor: colors.divider }
}))
