import { useTranslation } from 'react-i18next'

import { Button } from '#booth/components/common/button.jsx'

/** Adds the visible records to the selection, or clears it when it already has them all. */
export function SelectAllButton ({ records, selection: { selectedIds, setSelectedIds } }) {
  const { t } = useTranslation()
  const hasAll = selectedIds.size > 0 && records.every((record) => selectedIds.has(record.id))
  const getNextIds = () => hasAll ? [] : [...selectedIds, ...records.map((record) => record.id)]
  return (
    <Button size='small' label={t(hasAll ? 'crate.selection.none' : 'crate.selection.all')} onPress={() => setSelectedIds(new Set(getNextIds()))} />
  )
}
