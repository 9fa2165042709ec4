import { expect, onTestFinished, test } from 'vitest'

import { CATALOG_ALBUMS } from '#dev/catalog/albums.js'
import { CACHE_TTL_MS } from '#functions/guest-server/catalog-reader.js'
import { catalog, clock } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'
import { startGuestServer } from '#test/support/guest-server.js'
import { uploadTestImage } from '#test/support/images.js'
import { openNewSet } from '#test/support/open-set.js'

const DEEZER_TRACK_ID = CATALOG_ALBUMS.find((album) => album.providers.includes('deezer')).tracks[0].id

function getRecordIds ({ rows }) {
  return rows.map(([recordId]) => recordId)
}

async function fetchPreview (trackFields) {
  const records = [{ artist: 'Sade', title: 'Promise', tracks: [{ position: 'A/1', title: 'Is It a Crime', ...trackFields }] }]
  const { qrSlug, recordIds } = await createTestBooth({ records })
  const { fetchPath } = await startGuestServer()
  return fetchPath(`/api/${qrSlug}/records/${recordIds[0]}/preview?position=A%2F1`, { redirect: 'manual' })
}

test('the catalog drops deleted and unavailable records once its cache expires', async () => {
  const { qrSlug, recordIds, ownerClient } = await createTestBooth({ recordCount: 3 })
  const { fetchJson } = await startGuestServer()
  await fetchJson(`/api/${qrSlug}/catalog`)

  await ownerClient.deleteRecords({ operationId: 'delete', recordIds: [recordIds[0]] })
  await ownerClient.updateRecords({ operationId: 'lend', recordIds: [recordIds[1]], fields: { isAvailable: false } })
  clock.advanceByMs(CACHE_TTL_MS + 1)

  expect(getRecordIds(await fetchJson(`/api/${qrSlug}/catalog`))).toEqual([recordIds[2]])
})

test('the catalog follows a newly opened set as soon as a page names it', async () => {
  const booth = await createTestBooth({ recordCount: 2 })
  const { fetchJson } = await startGuestServer()
  await fetchJson(`/api/${booth.qrSlug}/catalog`)

  const setId = await openNewSet({ booth, recordIds: [booth.recordIds[0]] })

  expect(getRecordIds(await fetchJson(`/api/${booth.qrSlug}/catalog?set=${setId}`))).toEqual([booth.recordIds[0]])
})

test('a record outside the open set is not found, whichever set the request names', async () => {
  const booth = await createTestBooth({ recordCount: 2 })
  const closedSetId = await openNewSet({ booth, recordIds: [booth.recordIds[1]] })
  await openNewSet({ booth, recordIds: [booth.recordIds[0]] })
  const { fetchPath } = await startGuestServer()

  expect((await fetchPath(`/api/${booth.qrSlug}/records/${booth.recordIds[1]}?set=${closedSetId}`)).status).toBe(404)
})

test('a stored preview redirects to its URL', async () => {
  const response = await fetchPreview({ previewUrl: 'https://audio.test/1.m4a' })

  expect(response.headers.get('location')).toBe('https://audio.test/1.m4a')
})

test('a Deezer preview redirects to a newly signed URL', async () => {
  const response = await fetchPreview({ deezerTrackId: DEEZER_TRACK_ID })

  expect(response.headers.get('location')).toContain(`/previews/${DEEZER_TRACK_ID}.wav`)
})

test('a Deezer preview has status 503 while Deezer is unavailable', async () => {
  catalog.setFault({ provider: 'deezer', fault: 'unavailable' })
  onTestFinished(() => catalog.setFault({ fault: null }))

  expect((await fetchPreview({ deezerTrackId: DEEZER_TRACK_ID })).status).toBe(503)
})

test.each([['cover', 200], ['shelf', 404]])('an uploaded image with purpose=%s has status %i', async (purpose, expectedStatus) => {
  const { boothId, ownerClient } = await createTestBooth()
  const { imageId } = await uploadTestImage({ ownerClient, purpose })
  const { fetchPath } = await startGuestServer()

  expect((await fetchPath(`/images/${boothId}/${imageId}`)).status).toBe(expectedStatus)
})
