// The search field, the filters and their results: the part of the crate page that a keystroke renders.

import { useCallback } from 'react'
import { useSelector, useStore } from 'react-redux'
import { useNavigate } from 'react-router-dom'

import { Skeleton } from '#guest/components/common/skeleton.jsx'
import { createDeferredComponent } from '#guest/components/layout/deferred.jsx'
import { getRecordPath } from '#guest/routes.js'
import { selectRecords } from '#guest/store/catalog.js'
import { selectRecordMarks } from '#guest/store/queue.js'
import { filterByFacets } from '#shared/guest-page/catalog-facets.js'
import { pickRandomRecord } from '#shared/guest-page/random-record.js'

import styles from './crate-browser.module.css'
import { FilterChips } from './filter-chips.jsx'
import { RecordGrid } from './record-grid.jsx'
import { SearchBar } from './search-bar.jsx'
import { EMPTY_FILTERS, useCrateFilters } from './use-crate-filters.js'
import { useSaveViewOnUnmount } from './use-crate-view.js'

const SERVER_RENDERED_RECORD_COUNT = 10

const SearchResults = createDeferredComponent('SearchResults')

function FirstRecords () {
  return <RecordGrid records={useSelector(selectRecords).slice(0, SERVER_RENDERED_RECORD_COUNT)} />
}

export function CrateBrowser () {
  const store = useStore()
  const navigate = useNavigate()
  const { filters, setFilters, search, isTyping } = useCrateFilters()
  const { query, genre, decade } = filters
  useSaveViewOnUnmount(search)

  const changeFilters = useCallback((changedFilters) => {
    if (window.scrollY > 0) window.scrollTo(0, 0)
    setFilters((currentFilters) => ({ ...currentFilters, ...changedFilters }))
  }, [setFilters])

  function openRandomRecord () {
    const records = filterByFacets({ records: selectRecords(store.getState()), genre, decade })
    const avoidedRecordIds = new Set(selectRecordMarks(store.getState()).keys())
    const record = pickRandomRecord({ records, avoidedRecordIds, randomFraction: Math.random() })
    if (record) navigate(getRecordPath({ recordId: record.id }), { state: { isFromCrate: true } })
  }

  return (
    <>
      <SearchBar query={query} onChangeQuery={(query) => changeFilters({ query })} onPickRandom={openRandomRecord} />
      <FilterChips genre={genre} decade={decade} onChange={changeFilters} />
      <div className={styles.results}>
        <SearchResults
          fallback={search ? <Skeleton shape='tile' itemCount={2} /> : <FirstRecords />}
          filters={filters}
          isTyping={isTyping}
          onClearFilters={() => changeFilters(EMPTY_FILTERS)}
        />
      </div>
    </>
  )
}
