// Live data of the booth's imports.

import { useMemo } from 'react'
import { useSelector } from 'react-redux'

import { selectBoothId } from '#booth/store/account.js'
import { selectMaxDocumentCount, selectRecordCount, selectRecords } from '#booth/store/crate.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { ACTIVE_IMPORT_STATUSES, isItemInList } from '#shared/imports/import-status.js'

import { useLiveDocument, useLiveQuery } from './use-live-data.js'
import { usePagedQuery } from './use-paged-query.js'

function useImportsPath (...segments) {
  return getBoothPath(useSelector(selectBoothId), 'imports', ...segments)
}

export function useImport (importId) {
  return useLiveDocument(useImportsPath(importId))
}

export function useImportHistory () {
  return usePagedQuery({ path: useImportsPath(), order: [['createdAt', 'desc']] })
}

export function useActiveImports () {
  return useLiveQuery({ path: useImportsPath(), filters: [['status', 'in', ACTIVE_IMPORT_STATUSES]] })
}

/** Returns `{ data, error }` with the first maxCount items of a list, or all of them. Each gains its chunkIndex. */
export function useImportItems ({ importId, listName, maxCount }) {
  const path = useImportsPath(importId, 'itemChunks')
  // Every chunk of the query has at least one item of the list, so maxCount chunks are enough.
  const { data: chunks, error } = useLiveQuery({ path, filters: [['listNames', 'array-contains', listName]], maxCount })
  const data = useMemo(() => chunks?.flatMap(({ chunkIndex, items }) => (
    items.filter((item) => isItemInList({ item, listName })).map((item) => ({ ...item, id: String(item.number), chunkIndex }))
  )).slice(0, maxCount), [chunks, listName, maxCount])
  return { data, error }
}

/** Returns how many more records the plan holds, which is Infinity on Pro. */
export function useRemainingRecordCount () {
  return useSelector((state) => Math.max(0, selectMaxDocumentCount(state, 'records') - selectRecordCount(state)))
}

function isMatched (record) {
  return record.enrichmentStatus === 'matched'
}

/** Returns the import's records as `{ added, notFound }`. In added, the most recently matched come first. */
export function useImportedRecords (importId) {
  const records = useSelector(selectRecords)
  return useMemo(() => {
    const added = records
      .filter((record) => record.importId === importId)
      .sort((first, second) => isMatched(second) - isMatched(first) || second.updatedAt - first.updatedAt)
    return { added, notFound: added.filter((record) => record.enrichmentStatus === 'unmatched') }
  }, [records, importId])
}
