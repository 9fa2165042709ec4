import { expect, test } from 'vitest'

import { loadGuestPage } from '#functions/guest-server/load-guest-page.js'
import { createRecordFields, createTestBooth, insertRecords } from '#test/support/booths.js'
import { startGuestServer } from '#test/support/guest-server.js'
import { openNewSet } from '#test/support/open-set.js'

import { buildGuestPage } from '../../../scripts/build-guest-page.js'

const directory = 'build/guest-test'
await buildGuestPage({ outputDirectory: directory })
const guestPage = loadGuestPage({ directory, firebaseConfig: {} })

test('a new instance inlines the first records in the order of the catalog', async () => {
  const { qrSlug } = await createTestBooth({ recordCount: 30 })
  const { fetchPageData, fetchJson } = await startGuestServer({ guestPage })

  const pageData = await fetchPageData(`/b/${qrSlug}`)

  expect(pageData.catalog.rows).toEqual((await fetchJson(`/api/${qrSlug}/catalog`)).rows.slice(0, 24))
})

test('the HTML links to the first records without any script', async () => {
  const { qrSlug, recordIds } = await createTestBooth({ recordCount: 1 })
  const { fetchPath } = await startGuestServer({ guestPage })

  expect(await (await fetchPath(`/b/${qrSlug}`)).text()).toContain(`<a href="/b/${qrSlug}/records/${recordIds[0]}"`)
})

test('a new instance inlines only the open set', async () => {
  const booth = await createTestBooth({ recordCount: 3 })
  await openNewSet({ booth, recordIds: [booth.recordIds[1]] })
  const { fetchPageData } = await startGuestServer({ guestPage })

  const pageData = await fetchPageData(`/b/${booth.qrSlug}`)

  expect(pageData.catalog.rows.map(([recordId]) => recordId)).toEqual([booth.recordIds[1]])
})

test('the page counts a record that was added after the catalog was cached', async () => {
  const { boothId, qrSlug } = await createTestBooth({ recordCount: 1 })
  const { fetchPageData, fetchPath } = await startGuestServer({ guestPage })
  await fetchPath(`/api/${qrSlug}/catalog`)

  await insertRecords({ boothId, records: [{ artist: 'Sade', title: 'Promise' }] })

  expect((await fetchPageData(`/b/${qrSlug}`)).catalog.recordCount).toBe(2)
})

test('no response contains shelfLocation', async () => {
  const { qrSlug, recordIds } = await createTestBooth({ records: [{ ...createRecordFields(0), shelfLocation: 'Shelf Q-17' }] })
  const { fetchPath } = await startGuestServer({ guestPage })

  for (const path of [`/b/${qrSlug}`, `/api/${qrSlug}/catalog`, `/api/${qrSlug}/track-titles`, `/api/${qrSlug}/records/${recordIds[0]}`, `/b/${qrSlug}`]) {
    const response = await fetchPath(path)
    expect(response.status).toBe(200)
    expect(await response.text()).not.toContain('Shelf Q-17')
  }
})

test('markup in a booth name or a record title stays text', async () => {
  const markup = '</script></title><!--<img src=x>'
  const { qrSlug } = await createTestBooth({ name: markup, records: [{ artist: 'Sade', title: markup }] })
  const { fetchPath, fetchPageData } = await startGuestServer({ guestPage })

  expect(await (await fetchPath(`/b/${qrSlug}`)).text()).not.toMatch(/<img|<!--/)
  expect((await fetchPageData(`/b/${qrSlug}`)).booth.name).toBe(markup)
})

test.each([['ja-JP,en;q=0.5', 'ja'], ['fr-FR', 'ko']])('Accept-Language: %s gets a Korean booth in language=%s', async (header, expectedLanguage) => {
  const { qrSlug } = await createTestBooth({ language: 'ko' })
  const { fetchPageData } = await startGuestServer({ guestPage })

  const pageData = await fetchPageData(`/b/${qrSlug}/cues`, { headers: { 'accept-language': header } })

  expect(pageData.language).toBe(expectedLanguage)
})

test.each([['/b/unknown', 404], ['/b/a%2Fb', 404], ['/', 404], ['/b/%E0', 400]])('%s gets a message page with status %i', async (path, expectedStatus) => {
  const { fetchPath } = await startGuestServer({ guestPage })

  const response = await fetchPath(path)

  expect(response.status).toBe(expectedStatus)
  expect(await response.text()).toContain('class="message-page"')
})

test('the page is compressed, always revalidated, and runs scripts only from its own origin', async () => {
  const { qrSlug } = await createTestBooth()
  const { fetchPath } = await startGuestServer({ guestPage })

  const { headers } = await fetchPath(`/b/${qrSlug}`, { headers: { 'accept-encoding': 'gzip' } })

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-encoding': 'gzip', 'cache-control': 'no-cache', 'content-security-policy': expect.stringContaining("default-src 'self';")
  })
})
