// Filters, sorts and searches a list of records by the settings in the route.

import { useDeferredValue, useEffect, useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { filterRecords } from '#shared/crate/filter-records.js'
import { createRecordSorter } from '#shared/crate/sort-records.js'
import { createSearchIndex, searchRecords } from '#shared/search/search-records.js'

import { useListParams } from './use-list-params.js'

const INDEX_SLICE_SIZE = 50
const INDEX_TIME_BUDGET_MS = 6
const INDEX_INTERVAL_MS = 16

/** Indexes records a few milliseconds per frame, so that the first keystroke finds their entries cached. */
function useBackgroundIndexing (records) {
  useEffect(() => {
    let startIndex = 0
    const timer = setInterval(() => {
      const deadlineMs = Date.now() + INDEX_TIME_BUDGET_MS
      for (; startIndex < records.length && Date.now() < deadlineMs; startIndex += INDEX_SLICE_SIZE) {
        createSearchIndex({ records: records.slice(startIndex, startIndex + INDEX_SLICE_SIZE) })
      }
      if (startIndex >= records.length) clearInterval(timer)
    }, INDEX_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [records])
}

/**
 * Returns `{ records, sections, resultQuery, listParams, setListParams }`. resultQuery is the query that records were
 * searched with; it trails `listParams.query` while the owner types.
 */
export function useRecordView (allRecords) {
  const { language } = useTranslation().i18n
  const [listParams, setListParams] = useListParams()
  const { sort: sortName, genre: genres, decade, bpm } = listParams
  const resultQuery = useDeferredValue(listParams.query.trim())
  const isSearching = resultQuery !== ''

  useBackgroundIndexing(allRecords)

  const sortRecords = useMemo(() => createRecordSorter({ sortName, language }), [sortName, language])
  const sorted = useMemo(() => (
    sortRecords(filterRecords({ records: allRecords, genres, decade, bpm }))
  ), [sortRecords, allRecords, genres, decade, bpm])

  const searchIndex = useMemo(() => isSearching ? createSearchIndex({ records: sorted.records }) : null, [isSearching, sorted])
  const visible = useMemo(() => (
    searchIndex ? { records: searchRecords({ searchIndex, query: resultQuery }), sections: [] } : sorted
  ), [searchIndex, resultQuery, sorted])

  return { ...visible, resultQuery, listParams, setListParams }
}
