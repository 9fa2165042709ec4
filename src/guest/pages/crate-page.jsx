import { mdiAlbum } from '@mdi/js'
import { useCallback } from 'react'
import { useSelector, useStore } from 'react-redux'
import { Link, useNavigate } from 'react-router-dom'

import { Button } from '#guest/components/common/button.jsx'
import { ClosedBanner } from '#guest/components/common/closed-banner.jsx'
import { EmptyState } from '#guest/components/common/empty-state.jsx'
import { Skeleton } from '#guest/components/common/skeleton.jsx'
import { FilterChips } from '#guest/components/crate/filter-chips.jsx'
import { RecordGrid } from '#guest/components/crate/record-grid.jsx'
import { SearchBar } from '#guest/components/crate/search-bar.jsx'
import { EMPTY_FILTERS, useCrateFilters } from '#guest/components/crate/use-crate-filters.js'
import { useSavedScrollY } from '#guest/components/crate/use-saved-scroll-y.js'
import { BoothHeader } from '#guest/components/layout/booth-header.jsx'
import { createDeferredComponent } from '#guest/components/layout/deferred.jsx'
import { Page } from '#guest/components/layout/page.jsx'
import { TabBar } from '#guest/components/layout/tab-bar.jsx'
import { useTranslator } from '#guest/hooks/use-translator.js'
import { getRecordPath, PATHS } from '#guest/routes.js'
import { selectRecordCount, selectRecords } from '#guest/store/catalog.js'
import { selectRecordMarks } from '#guest/store/queue.js'
import { filterByFacets } from '#shared/guest-page/catalog-facets.js'
import { pickRandomRecord } from '#shared/guest-page/random-record.js'

import styles from './crate-page.module.css'

const SERVER_RENDERED_RECORD_COUNT = 10

const SearchResults = createDeferredComponent('SearchResults')

// React skips an element that it has already rendered, so a keystroke renders neither of these.
const HEADER = <BoothHeader />
const DOCK = <TabBar hasNowPlayingStrip />

function FirstRecords () {
  return <RecordGrid records={useSelector(selectRecords).slice(0, SERVER_RENDERED_RECORD_COUNT)} />
}

export function CratePage () {
  const t = useTranslator()
  const store = useStore()
  const navigate = useNavigate()
  const isEmpty = useSelector(selectRecordCount) === 0
  const { filters, setFilters, search } = useCrateFilters()
  const savedScrollY = useSavedScrollY(search)

  const changeFilters = useCallback((changedFilters) => {
    if (window.scrollY > 0) window.scrollTo(0, 0)
    setFilters((currentFilters) => ({ ...currentFilters, ...changedFilters }))
  }, [setFilters])

  function openRandomRecord () {
    const records = filterByFacets({ records: selectRecords(store.getState()), ...filters })
    const avoidedRecordIds = new Set(selectRecordMarks(store.getState()).keys())
    const record = pickRandomRecord({ records, avoidedRecordIds, randomFraction: Math.random() })
    if (record) navigate(getRecordPath({ recordId: record.id }), { state: { isFromCrate: true } })
  }

  return (
    <Page isWide isDockFirst header={HEADER} dock={DOCK} initialScrollY={savedScrollY}>
      <div className={styles.banner}><ClosedBanner /></div>
      {isEmpty && (
        <EmptyState icon={mdiAlbum} title={t('crate.emptyTitle')} text={t('crate.emptyText')}>
          <Button as={Link} to={PATHS.chat}>{t('crate.askBooth')}</Button>
        </EmptyState>
      )}
      {!isEmpty && (
        <>
          <SearchBar query={filters.query} onChangeQuery={(query) => changeFilters({ query })} onPickRandom={openRandomRecord} />
          <FilterChips genre={filters.genre} decade={filters.decade} onChange={changeFilters} />
          <div className={styles.results}>
            <SearchResults
              fallback={search ? <Skeleton shape='tile' itemCount={2} /> : <FirstRecords />}
              filters={filters}
              onClearFilters={() => changeFilters(EMPTY_FILTERS)}
            />
          </div>
        </>
      )}
    </Page>
  )
}
