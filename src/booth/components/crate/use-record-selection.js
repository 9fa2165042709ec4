import { useCallback, useState } from 'react'

/** selectedIds is a Set of record ids, or null while the list is not in selection mode. */
export function useRecordSelection (initialIds = null) {
  const [selectedIds, setSelectedIds] = useState(initialIds)

  const toggleRecord = useCallback((recordId) => setSelectedIds((previousIds) => {
    const nextIds = new Set(previousIds)
    if (!nextIds.delete(recordId)) nextIds.add(recordId)
    return nextIds
  }), [])
  const endSelection = useCallback(() => setSelectedIds(null), [])

  return { selectedIds, setSelectedIds, toggleRecord, endSelection }
}
