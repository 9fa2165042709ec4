import { afterEach, beforeEach, expect, test, vi } from 'vitest'

import { catalogInvalidated, selectRecords } from '#guest/store/catalog.js'
import { createStore } from '#guest/store/create-store.js'
import { EMPTY_POLL_INTERVAL_MS, POLL_INTERVAL_MS, startCatalogSync } from '#guest/sync/catalog-sync.js'
import { createCatalogRow } from '#shared/guest-page/catalog-rows.js'

const FACETS = { genres: [], decades: [] }
const LOAD_DURATION_MS = 100

/** Serves server.titles as the catalog, and resolves when the page has loaded them. */
async function startGuestPage (titles) {
  const server = { titles }
  vi.stubGlobal('fetch', async () => {
    const rows = server.titles.map((title) => createCatalogRow({ id: title, artist: 'Sade', title }))
    return { ok: true, json: async () => ({ version: server.titles.join(), facets: FACETS, rows, trackTitles: rows.map(() => []) }) }
  })
  const store = createStore({ pageData: { booth: { id: 'booth' }, catalog: { rows: [], recordCount: null, facets: FACETS }, language: 'en', texts: {} } })

  async function getTitlesAfter (durationMs) {
    await vi.advanceTimersByTimeAsync(durationMs + LOAD_DURATION_MS)
    return selectRecords(store.getState()).map(({ title }) => title)
  }

  startCatalogSync({ store })
  await vi.advanceTimersByTimeAsync(LOAD_DURATION_MS)
  return { server, store, getTitlesAfter }
}

function setPageHidden (isHidden) {
  Object.assign(globalThis.document, { hidden: isHidden, visibilityState: isHidden ? 'hidden' : 'visible' })
  globalThis.document.dispatchEvent(new Event('visibilitychange'))
}

beforeEach(() => {
  vi.useFakeTimers()
  vi.stubGlobal('window', new EventTarget())
  vi.stubGlobal('document', new EventTarget())
})

afterEach(() => {
  vi.useRealTimers()
  vi.unstubAllGlobals()
})

test.each([
  ['a crate', ['Promise'], POLL_INTERVAL_MS],
  ['an empty crate', [], EMPTY_POLL_INTERVAL_MS]
])('a change to %s arrives with the next poll', async (description, titles, intervalMs) => {
  const { server, getTitlesAfter } = await startGuestPage(titles)

  server.titles = ['Diamond Life']

  expect(await getTitlesAfter(intervalMs)).toEqual(['Diamond Life'])
})

test('a hidden page does not poll', async () => {
  const { server, getTitlesAfter } = await startGuestPage(['Promise'])
  server.titles = ['Diamond Life']

  setPageHidden(true)

  expect(await getTitlesAfter(POLL_INTERVAL_MS)).toEqual(['Promise'])
})

test('a page that becomes visible loads the catalog at once', async () => {
  const { server, getTitlesAfter } = await startGuestPage(['Promise'])
  setPageHidden(true)
  server.titles = ['Diamond Life']

  setPageHidden(false)

  expect(await getTitlesAfter(0)).toEqual(['Diamond Life'])
})

test('an invalidated catalog loads again at once', async () => {
  const { server, store, getTitlesAfter } = await startGuestPage(['Promise'])
  server.titles = ['Diamond Life']

  store.dispatch(catalogInvalidated())

  expect(await getTitlesAfter(0)).toEqual(['Diamond Life'])
})
