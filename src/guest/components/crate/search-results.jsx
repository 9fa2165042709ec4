// The records that match the filters. It loads after the first paint, with the search code and the virtualizer.

import { mdiMagnify } from '@mdi/js'
import { createSelector } from '@reduxjs/toolkit'
import { useMemo } from 'react'
import { useSelector } from 'react-redux'

import { Button } from '#guest/components/common/button.jsx'
import { EmptyState } from '#guest/components/common/empty-state.jsx'
import { Skeleton } from '#guest/components/common/skeleton.jsx'
import { useTranslator } from '#guest/hooks/use-translator.js'
import { selectHasAllRecords, selectRecords, selectRecordsWithTracks } from '#guest/store/catalog.js'
import { filterByFacets } from '#shared/guest-page/catalog-facets.js'
import { getMatchedTrack } from '#shared/search/matched-track.js'
import { createSearchIndex, searchRecords } from '#shared/search/search-records.js'

import { VirtualRecordGrid } from './virtual-record-grid.jsx'

// Most records have a track with a word that starts with any two letters, or any one jamo or kana.
const NAME_ONLY_QUERY_PATTERN = /^([a-z]{0,2}|[ㄱ-ㅣぁ-ヶ])$/i

const selectNameIndex = createSelector([selectRecords], (records) => createSearchIndex({ records }))
const selectTrackIndex = createSelector([selectRecordsWithTracks], (records) => records && createSearchIndex({ records }))

export function SearchResults ({ filters, isTyping, onClearFilters }) {
  const { genre, decade } = filters
  const query = filters.query.trim()
  const t = useTranslator()
  const nameIndex = useSelector(selectNameIndex)
  const trackIndex = useSelector(selectTrackIndex)
  const hasAllRecords = useSelector(selectHasAllRecords)
  const isNameOnly = NAME_ONLY_QUERY_PATTERN.test(query)
  const searchIndex = isNameOnly ? nameIndex : trackIndex ?? nameIndex
  const isComplete = isNameOnly ? hasAllRecords : trackIndex !== null
  const records = useMemo(
    () => filterByFacets({ records: searchRecords({ searchIndex, query }), genre, decade }),
    [searchIndex, query, genre, decade]
  )
  const getMatchedTrackTitle = (record) => getMatchedTrack({ record, query })?.title
  const isFiltered = Boolean(query || genre || decade)

  return (
    <>
      <p role='status' className='visually-hidden'>{isFiltered && isComplete && !isTyping && t('crate.resultCount', { count: records.length })}</p>
      <VirtualRecordGrid records={records} isTyping={isTyping} getMatchedTrackTitle={getMatchedTrackTitle} />
      {!isComplete && <Skeleton shape='tile' itemCount={2} />}
      {isComplete && records.length === 0 && (
        <EmptyState icon={mdiMagnify} title={t('crate.noResultsTitle')} text={t('crate.noResultsText')}>
          <Button onClick={onClearFilters}>{t('crate.showAll')}</Button>
        </EmptyState>
      )}
    </>
  )
}
