import { randomBytes } from 'node:crypto'

import { expect, test } from 'vitest'

import { TRIGGERS } from '#functions/function-registry.js'
import { fetchStoredCatalog, storeCatalog } from '#functions/guest-server/catalog-chunks.js'
import { syncCatalog } from '#functions/guest-server/sync-catalog.js'
import { context, fetchBoothCollection } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'

// Random bytes do not compress, so this takes two chunks.
const LARGE_CATALOG = { records: [randomBytes(1_000_000).toString('base64')] }

async function createPreparedBooth () {
  const booth = await createTestBooth({ recordCount: 45 })
  await TRIGGERS.prepareGuestCatalog.handler({ context, params: { boothId: booth.boothId } })
  return booth
}

test('prepareGuestCatalog stores each record once when it is delivered twice', async () => {
  const { boothId } = await createPreparedBooth()

  await TRIGGERS.prepareGuestCatalog.handler({ context, params: { boothId } })

  expect((await fetchStoredCatalog({ context, boothId })).records).toHaveLength(45)
})

test('syncCatalog applies a deletion that the stored catalog lacks', async () => {
  const { boothId, recordIds, ownerClient } = await createPreparedBooth()
  await ownerClient.deleteRecords({ operationId: 'delete', recordIds: [recordIds[0]] })

  const { records } = await syncCatalog({ context, boothId })

  expect(records.map((record) => record.id)).toEqual(recordIds.slice(1).reverse())
})

test('a catalog larger than one document is read back whole', async () => {
  await storeCatalog({ context, boothId: 'large', catalog: LARGE_CATALOG })

  expect(await fetchBoothCollection('large', 'catalogChunks')).toHaveLength(2)
  expect(await fetchStoredCatalog({ context, boothId: 'large' })).toEqual(LARGE_CATALOG)
})

test('a catalog that has shrunk ignores its leftover chunk', async () => {
  await storeCatalog({ context, boothId: 'shrunk', catalog: LARGE_CATALOG })

  await storeCatalog({ context, boothId: 'shrunk', catalog: { records: [] } })

  expect(await fetchStoredCatalog({ context, boothId: 'shrunk' })).toEqual({ records: [] })
})
