import { expect, onTestFinished, test } from 'vitest'

import { CATALOG_ALBUMS } from '#dev/catalog/albums.js'
import { addLocalStaff } from '#dev/functions/local-staff.js'
import { LOOKUP_RATE_LIMIT } from '#functions/lookups/lookup-rate-limit.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { backend, catalog, context, fetchBoothDocument } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'

const [{ barcode, artist, title }] = CATALOG_ALBUMS
const VALID_CALLS = [['searchCatalog', { text: title }], ['lookUpAlbum', { barcode }]]

async function createRateLimitedBooth () {
  const booth = await createTestBooth()
  const usageRef = context.firestore.doc(getBoothPath(booth.boothId, 'rateLimits', LOOKUP_RATE_LIMIT.name))
  await usageRef.set({ windowStartMs: context.getNowMs(), count: LOOKUP_RATE_LIMIT.maxCount - 1 })
  await booth.ownerClient.searchCatalog({ text: title })
  return booth
}

test('searchCatalog returns albums', async () => {
  const { ownerClient } = await createTestBooth()

  expect(await ownerClient.searchCatalog({ text: title })).toMatchObject({ albums: [{ artist, title }] })
})

test.each([['EAN-13', barcode], ['UPC-A', barcode.slice(1)]])('lookUpAlbum finds an album by its %s', async (_, barcodeText) => {
  const { ownerClient } = await createTestBooth()

  expect(await ownerClient.lookUpAlbum({ barcode: barcodeText })).toMatchObject({ album: { title, barcode } })
})

test.each([[null, true], ['throttled', false]])('with Discogs fault=%s, lookUpAlbum reports isComplete=%s', async (fault, isComplete) => {
  const { ownerClient } = await createTestBooth()
  catalog.setFault({ provider: 'discogs', fault })
  onTestFinished(() => catalog.setFault({ fault: null }))

  expect(await ownerClient.lookUpAlbum({ barcode })).toMatchObject({ album: { title }, isComplete })
})

test.each([
  ['searchCatalog', { text: ' ' }],
  ['searchCatalog', { text: 'a'.repeat(301) }],
  ['searchCatalog', { text: title, cursors: [{ provider: 'youtube', pageIndex: 1 }] }],
  ['searchCatalog', { text: title, cursors: [{ provider: 'apple', pageIndex: 20 }] }],
  ['lookUpAlbum', {}],
  ['lookUpAlbum', { barcode: '4006381333932' }],
  ['lookUpAlbum', { appleAlbumId: '1/tracks' }]
])('%s rejects invalid input %#', async (functionName, input) => {
  const { ownerClient } = await createTestBooth()

  await expect(ownerClient[functionName](input)).rejects.toMatchObject({ details: { code: 'INVALID_INPUT' } })
})

test.each(VALID_CALLS)('%s is denied to staff', async (functionName, input) => {
  const { ownerClient } = await createTestBooth({ plan: 'pro' })
  const staffClient = await addLocalStaff({ backend, ownerClient })

  await expect(staffClient[functionName](input)).rejects.toMatchObject({ details: { code: 'PERMISSION_DENIED' } })
})

test.each(VALID_CALLS)('%s rejects with RATE_LIMITED past the booth’s limit', async (functionName, input) => {
  const { ownerClient } = await createRateLimitedBooth()

  await expect(ownerClient[functionName](input)).rejects.toMatchObject({ details: { code: 'RATE_LIMITED' } })
})

test('past the booth’s limit, a typed record is saved and left to the worker', async () => {
  const { boothId, ownerClient } = await createRateLimitedBooth()

  await ownerClient.addRecord({ operationId: 'add', recordId: 'typed', fields: { artist, title, enrichmentStatus: 'pending' } })

  expect(await fetchBoothDocument(boothId, 'records', 'typed')).toMatchObject({ enrichmentStatus: 'pending' })
})
