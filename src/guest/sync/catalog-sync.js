// Loads the catalog and then its track titles. Guests cannot listen to records, so both load again whenever they may
// have changed.

import { fetchCatalog, fetchTrackTitles } from '#guest/backend/catalog-api.js'
import { retryRequest } from '#guest/backend/retry-request.js'
import { boothDeleted, selectBooth } from '#guest/store/booth.js'
import { recordsReceived, recordsWithTracksReceived, selectInvalidationCount, selectRecordCount } from '#guest/store/catalog.js'
import { connectionChanged } from '#guest/store/connection.js'
import { subscribeToValue } from '#guest/store/subscribe-to-value.js'

import { createIndexedRecords } from './indexed-records.js'
import { subscribeToResume } from './page-lifecycle.js'

export const POLL_INTERVAL_MS = 120_000
export const EMPTY_POLL_INTERVAL_MS = 10_000

function selectRefreshKey (state) {
  const { activeSetId, windowState } = selectBooth(state)
  return [activeSetId, windowState, selectInvalidationCount(state)].join()
}

/** Resolves when the first request for the records has succeeded or failed. */
export function startCatalogSync ({ store }) {
  const { dispatch, getState } = store
  let abortController = null
  let pollTimer
  let completeRevision = null
  let resolveFirstAttempt
  const firstAttemptPromise = new Promise((resolve) => { resolveFirstAttempt = resolve })

  function reportConnection (isConnected) {
    dispatch(connectionChanged({ source: 'catalog', isConnected }))
    resolveFirstAttempt()
  }

  async function loadCatalog ({ shouldRevalidate, signal }) {
    const booth = selectBooth(getState())
    const catalog = await fetchCatalog({ booth, shouldRevalidate, signal })
    reportConnection(true)
    if (!catalog) return dispatch(boothDeleted())
    const { version, lastChangeMs, rows, facets } = catalog
    const revision = `${version}:${lastChangeMs}`
    if (revision === completeRevision) return
    completeRevision = null

    const [titles] = await Promise.all([
      fetchTrackTitles({ booth, signal }),
      createIndexedRecords({ rows, signal }).then((records) => dispatch(recordsReceived({ records, facets })))
    ])
    if (titles?.version !== version) throw new Error(`track titles of version=${titles?.version} do not fit version=${version}`)
    dispatch(recordsWithTracksReceived(await createIndexedRecords({ rows, trackTitles: titles.trackTitles, signal })))
    completeRevision = revision
  }

  async function refreshCatalog ({ shouldRevalidate }) {
    clearTimeout(pollTimer)
    abortController?.abort()
    abortController = new AbortController()
    const { signal } = abortController
    await retryRequest({ signal, sendRequest: () => loadCatalog({ shouldRevalidate, signal }), onFailure: () => reportConnection(false) })
    if (!signal.aborted) schedulePoll()
  }

  // A hidden page stops polling until it resumes.
  function schedulePoll () {
    const isEmpty = selectRecordCount(getState()) === 0
    pollTimer = setTimeout(() => {
      if (!document.hidden) refreshCatalog({ shouldRevalidate: isEmpty })
    }, isEmpty ? EMPTY_POLL_INTERVAL_MS : POLL_INTERVAL_MS)
  }

  // The first request needs no revalidation, since the server has just done that for the HTML.
  subscribeToValue({ store, selectValue: selectRefreshKey, onValue () { refreshCatalog({ shouldRevalidate: abortController !== null }) } })
  subscribeToResume(() => refreshCatalog({ shouldRevalidate: true }))
  return firstAttemptPromise
}
