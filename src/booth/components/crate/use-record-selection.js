import { useCallback, useMemo, useState } from 'react'

/** selectedIds is a Set of ids of records, or null outside selection mode. A record that leaves records leaves it too. */
export function useRecordSelection ({ records, initialIds = null }) {
  const [checkedIds, setSelectedIds] = useState(initialIds)

  const selectedIds = useMemo(() => {
    if (!checkedIds) return null
    const recordIds = new Set(records.map((record) => record.id))
    return new Set([...checkedIds].filter((recordId) => recordIds.has(recordId)))
  }, [checkedIds, records])

  const toggleRecord = useCallback((recordId) => setSelectedIds((previousIds) => {
    const nextIds = new Set(previousIds)
    if (!nextIds.delete(recordId)) nextIds.add(recordId)
    return nextIds
  }), [])
  const endSelection = useCallback(() => setSelectedIds(null), [])

  return { selectedIds, setSelectedIds, toggleRecord, endSelection }
}
