// Loads the catalog and then its track titles, and loads both again when the open set changes or the page resumes.

import { fetchCatalog, fetchTrackTitles } from '#guest/backend/catalog-api.js'
import { retryRequest } from '#guest/backend/retry-request.js'
import { boothDeleted, selectBooth } from '#guest/store/booth.js'
import { catalogReceived } from '#guest/store/catalog.js'
import { connectionChanged } from '#guest/store/connection.js'
import { subscribeToValue } from '#guest/store/subscribe-to-value.js'
import { parseCatalogRow } from '#shared/guest-page/catalog-rows.js'
import { createSearchIndex } from '#shared/search/search-records.js'

import { subscribeToResume } from './page-lifecycle.js'

const INDEX_BATCH_SIZE = 20
const MAX_TASK_DURATION_MS = 12

/** Parses and indexes rows in short tasks. In one task, a large crate would freeze a slow phone for a second. */
async function createIndexedRecords ({ rows, trackTitles }) {
  const records = []
  while (records.length < rows.length) {
    await new Promise((resolve) => setTimeout(resolve))
    const deadlineMs = performance.now() + MAX_TASK_DURATION_MS
    while (records.length < rows.length && performance.now() < deadlineMs) {
      const batch = rows.slice(records.length, records.length + INDEX_BATCH_SIZE).map((row, batchIndex) => (
        { ...parseCatalogRow(row), tracks: trackTitles?.[records.length + batchIndex].map((title) => ({ title })) }
      ))
      createSearchIndex({ records: batch })
      records.push(...batch)
    }
  }
  return records
}

/** Resolves when the first request for the records has succeeded or failed. */
export function startCatalogSync ({ store }) {
  const { dispatch } = store
  let abortController = null
  let completeRevision = null
  let resolveFirstAttempt
  const firstAttemptPromise = new Promise((resolve) => { resolveFirstAttempt = resolve })

  function reportConnection (isConnected) {
    dispatch(connectionChanged({ source: 'catalog', isConnected }))
    resolveFirstAttempt()
  }

  async function publishCatalog ({ rows, facets, trackTitles, signal }) {
    const records = await createIndexedRecords({ rows, trackTitles })
    signal.throwIfAborted()
    dispatch(catalogReceived({ records, facets, hasTrackTitles: Boolean(trackTitles) }))
  }

  async function loadCatalog (signal) {
    const booth = selectBooth(store.getState())
    const catalog = await fetchCatalog({ booth, signal })
    reportConnection(true)
    if (!catalog) return dispatch(boothDeleted())
    const revision = `${catalog.version}:${catalog.lastChangeMs}`
    if (revision === completeRevision) return
    completeRevision = null

    const [titles] = await Promise.all([fetchTrackTitles({ booth, signal }), publishCatalog({ ...catalog, signal })])
    if (titles?.version !== catalog.version) throw new Error(`track titles of version=${titles?.version} do not fit version=${catalog.version}`)
    await publishCatalog({ ...catalog, ...titles, signal })
    completeRevision = revision
  }

  function refreshCatalog () {
    abortController?.abort()
    abortController = new AbortController()
    const { signal } = abortController
    retryRequest({ signal, sendRequest: () => loadCatalog(signal), onFailure: () => reportConnection(false) })
  }

  subscribeToValue({ store, selectValue: (state) => selectBooth(state).activeSetId, onValue: refreshCatalog })
  subscribeToResume(refreshCatalog)
  return firstAttemptPromise
}
