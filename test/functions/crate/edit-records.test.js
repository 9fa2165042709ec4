import { expect, test } from 'vitest'

import { fetchRecordChanges } from '#functions/crate/crate-changes.js'
import { context, fetchBoothDocument } from '#test/support/backend.js'
import { createOpenBooth, createTestBooth } from '#test/support/booths.js'
import { cueRecord } from '#test/support/cues.js'
import { uploadTestImage } from '#test/support/images.js'
import { createTestSet } from '#test/support/sets.js'

import { getRefusal, withOperationId } from './support.js'

test('updateRecords changes only the given fields of each record', async () => {
  const { ownerClient, recordIds } = await createTestBooth({ recordCount: 2 })

  const { records } = await ownerClient.updateRecords(withOperationId({ recordIds, fields: { shelfLocation: 'J-04' } }))

  expect(records).toMatchObject([{ title: 'Album 1', genre: 'Jazz', shelfLocation: 'J-04' }, { title: 'Album 2', genre: 'Jazz', shelfLocation: 'J-04' }])
})

test('a retry of updateRecords does not undo a later edit', async () => {
  const { ownerClient, recordIds } = await createTestBooth({ recordCount: 1 })
  const firstInput = withOperationId({ recordIds, fields: { bpm: 100 } })
  await ownerClient.updateRecords(firstInput)
  await ownerClient.updateRecords(withOperationId({ recordIds, fields: { bpm: 120 } }))

  expect(await ownerClient.updateRecords(firstInput)).toMatchObject({ records: [{ bpm: 120 }] })
})

test('a renamed record is a duplicate under its new title', async () => {
  const { ownerClient, recordIds } = await createTestBooth({ recordCount: 1 })
  await ownerClient.updateRecords(withOperationId({ recordIds, fields: { title: 'Blue Train' } }))

  const request = ownerClient.addRecord(withOperationId({ recordId: 'second', fields: { artist: 'Artist 1', title: 'Blue Train' } }))

  await expect(request).rejects.toMatchObject(getRefusal('DUPLICATE_RECORD'))
})

test('updateRecords rejects with RECORD_NOT_FOUND for a deleted record', async () => {
  const { ownerClient, recordIds } = await createTestBooth({ recordCount: 1 })
  await ownerClient.deleteRecords(withOperationId({ recordIds }))

  await expect(ownerClient.updateRecords(withOperationId({ recordIds, fields: { bpm: 100 } }))).rejects.toMatchObject(getRefusal('RECORD_NOT_FOUND'))
})

test.each([
  ['updateRecords', { fields: { coverUrl: null } }],
  ['deleteRecords', {}]
])('%s deletes the uploaded cover that it leaves unused', async (functionName, input) => {
  const { boothId, ownerClient, recordIds } = await createTestBooth({ recordCount: 1 })
  const { imageId, url } = await uploadTestImage({ ownerClient })
  await ownerClient.updateRecords(withOperationId({ recordIds, fields: { coverUrl: url } }))

  await ownerClient[functionName](withOperationId({ recordIds, ...input }))

  expect(await fetchBoothDocument(boothId, 'images', imageId)).toBeNull()
})

test('deleteRecords leaves a tombstone without the fields of the record, on a retry too', async () => {
  const { ownerClient, recordIds } = await createTestBooth({ recordCount: 1 })
  const input = withOperationId({ recordIds })
  const { records: [{ updatedAt }] } = await ownerClient.deleteRecords(input)

  const { records } = await ownerClient.deleteRecords(input)

  expect(records).toEqual([{ id: recordIds[0], isDeleted: true, updatedAt }])
})

test('deleteRecords removes the record from its sets', async () => {
  const { boothId, ownerClient, recordIds } = await createTestBooth({ recordCount: 2 })
  const setId = await createTestSet({ boothId, recordIds })

  await ownerClient.deleteRecords(withOperationId({ recordIds: [recordIds[0]] }))

  expect(await fetchBoothDocument(boothId, 'sets', setId)).toMatchObject({ recordIds: [recordIds[1]] })
})

test('deleteRecords passes the waiting cue of the record', async () => {
  const { boothId, ownerClient, recordIds } = await createOpenBooth({ recordCount: 1 })
  const { cueId } = await cueRecord({ boothId, recordId: recordIds[0] })

  await ownerClient.deleteRecords(withOperationId({ recordIds }))

  expect(await fetchBoothDocument(boothId, 'cues', cueId)).toMatchObject({ status: 'passed', passReason: 'recordDeleted' })
})

test('fetchRecordChanges returns only the updates and tombstones after its cursor', async () => {
  const { boothId, ownerClient, recordIds } = await createTestBooth({ recordCount: 3 })
  const { cursor } = await fetchRecordChanges({ context, boothId, cursor: null })
  await ownerClient.updateRecords(withOperationId({ recordIds: [recordIds[0]], fields: { bpm: 100 } }))
  await ownerClient.deleteRecords(withOperationId({ recordIds: [recordIds[1]] }))

  const { records } = await fetchRecordChanges({ context, boothId, cursor })

  expect(records).toMatchObject([{ id: recordIds[0], bpm: 100 }, { id: recordIds[1], isDeleted: true }])
})
