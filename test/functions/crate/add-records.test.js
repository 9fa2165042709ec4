import { randomUUID } from 'node:crypto'

import { expect, test } from 'vitest'

import { CATALOG_ALBUMS } from '#dev/catalog/albums.js'
import { addRecords } from '#functions/crate/add-records.js'
import { context, fetchBoothDocument } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'

import { fetchLiveDocuments, getRefusal, withOperationId } from './support.js'

function createNewRecord (fields) {
  return { recordId: randomUUID(), fields: { artist: 'Sade', title: randomUUID(), ...fields } }
}

function createAddInput (fields) {
  return withOperationId(createNewRecord(fields))
}

test('addRecord stores a UPC-A barcode in its EAN-13 form', async () => {
  const { boothId, ownerClient } = await createTestBooth()
  const input = createAddInput({ barcode: '0 36000 29145 2' })

  await ownerClient.addRecord(input)

  expect(await fetchBoothDocument(boothId, 'records', input.recordId)).toMatchObject({ barcode: '0036000291452', isAvailable: true })
})

test('addRecord responds with the looked-up fields of a pending record', async () => {
  const { ownerClient } = await createTestBooth()
  const [{ artist, title, year }] = CATALOG_ALBUMS

  const { records } = await ownerClient.addRecord(createAddInput({ artist, title, enrichmentStatus: 'pending' }))

  expect(records).toMatchObject([{ year, enrichmentStatus: 'matched' }])
})

test('addRecord accepts the retry of the record that reached the limit', async () => {
  const { boothId, ownerClient } = await createTestBooth({ recordCount: 49 })
  const input = createAddInput()
  await ownerClient.addRecord(input)

  await ownerClient.addRecord(input)

  expect(await fetchLiveDocuments(boothId, 'records')).toHaveLength(50)
})

test('a retry of addRecord does not restore a record that was deleted since', async () => {
  const { boothId, ownerClient } = await createTestBooth()
  const input = createAddInput()
  await ownerClient.addRecord(input)
  await ownerClient.deleteRecords(withOperationId({ recordIds: [input.recordId] }))

  await ownerClient.addRecord(input)

  expect(await fetchLiveDocuments(boothId, 'records')).toEqual([])
})

test.each([
  ['another spelling of its names', { artist: 'BEATLES', title: 'Abbey  Road!' }],
  ['the UPC-A form of its barcode', { barcode: '036000291452' }]
])('addRecord rejects with DUPLICATE_RECORD for %s', async (description, fields) => {
  const { ownerClient, recordIds } = await createTestBooth({ records: [{ artist: 'The Beatles', title: 'Abbey Road', barcode: '0036000291452' }] })

  await expect(ownerClient.addRecord(createAddInput(fields))).rejects.toMatchObject({ details: { code: 'DUPLICATE_RECORD', recordId: recordIds[0] } })
})

test('addRecord rejects with RECORD_LIMIT_REACHED on a free booth of 50 records', async () => {
  const { ownerClient } = await createTestBooth({ recordCount: 50 })

  await expect(ownerClient.addRecord(createAddInput())).rejects.toMatchObject(getRefusal('RECORD_LIMIT_REACHED'))
})

test('a deleted record can be added again to a crate that was full', async () => {
  const { boothId, ownerClient, recordIds } = await createTestBooth({ recordCount: 50 })
  await ownerClient.deleteRecords(withOperationId({ recordIds: [recordIds[0]] }))

  await ownerClient.addRecord(createAddInput({ artist: 'Artist 1', title: 'Album 1' }))

  expect(await fetchLiveDocuments(boothId, 'records')).toHaveLength(50)
})

test('two devices that add the 50th record at once add one', async () => {
  const { boothId, ownerClient } = await createTestBooth({ recordCount: 49 })

  const results = await Promise.allSettled([ownerClient.addRecord(createAddInput()), ownerClient.addRecord(createAddInput())])

  expect(results.filter((result) => result.reason)).toMatchObject([{ reason: getRefusal('RECORD_LIMIT_REACHED') }])
  expect(await fetchLiveDocuments(boothId, 'records')).toHaveLength(50)
})

test('two devices that add the same album at once add it once', async () => {
  const { boothId, ownerClient } = await createTestBooth({ plan: 'pro' })

  await Promise.allSettled([1, 2].map(() => ownerClient.addRecord(createAddInput({ title: 'Diamond Life' }))))

  expect(await fetchLiveDocuments(boothId, 'records')).toHaveLength(1)
})

test('addRecords adds what fits and reports each row in input order', async () => {
  const { boothId } = await createTestBooth({ recordCount: 49 })
  const records = [createNewRecord({ title: 'Promise' }), createNewRecord({ title: 'promise' }), createNewRecord()]

  expect(await addRecords({ context, boothId, records })).toEqual([
    { recordId: records[0].recordId, status: 'added' },
    { recordId: records[0].recordId, status: 'duplicate' },
    { recordId: records[2].recordId, status: 'overLimit' }
  ])
})

test('addRecords adds self-titled albums of different years once each', async () => {
  const { boothId } = await createTestBooth({ records: [{ artist: 'Weezer', title: 'Weezer', year: 1994 }] })
  const records = [2001, 1994, 2008, 2001].map((year) => createNewRecord({ artist: 'Weezer', title: 'Weezer', year }))

  const results = await addRecords({ context, boothId, records })

  expect(results.map((result) => result.status)).toEqual(['added', 'duplicate', 'added', 'duplicate'])
})

test('a record without a year is still a duplicate after a lookup has filled the year of the first', async () => {
  const { ownerClient } = await createTestBooth()
  const [{ artist, title }] = CATALOG_ALBUMS
  await ownerClient.addRecord(createAddInput({ artist, title, enrichmentStatus: 'pending' }))

  await expect(ownerClient.addRecord(createAddInput({ artist, title }))).rejects.toMatchObject(getRefusal('DUPLICATE_RECORD'))
})

test('addRecords finds duplicates of stored records and of an earlier batch in a large input', async () => {
  const { boothId, recordIds } = await createTestBooth({ plan: 'pro', recordCount: 1 })
  const firstBatch = Array.from({ length: 500 }, () => createNewRecord())
  const duplicates = [createNewRecord(firstBatch[0].fields), createNewRecord({ artist: 'Artist 1', title: 'Album 1' })]

  const results = await addRecords({ context, boothId, records: [...firstBatch, ...duplicates] })

  expect(results.slice(500)).toEqual([{ recordId: firstBatch[0].recordId, status: 'duplicate' }, { recordId: recordIds[0], status: 'duplicate' }])
})

test.each([
  { appleAlbumId: '1440' }, { deezerAlbumId: 302 }, { discogsId: 1068 }
])('an album in another script is a duplicate by %o', async (providerIds) => {
  const { boothId, recordIds } = await createTestBooth({ records: [{ artist: '竹内まりや', title: 'Variety', ...providerIds }] })

  const results = await addRecords({ context, boothId, records: [createNewRecord({ artist: 'Mariya Takeuchi', title: 'Variety', ...providerIds })] })

  expect(results).toEqual([{ recordId: recordIds[0], status: 'duplicate' }])
})
