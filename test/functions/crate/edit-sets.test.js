import { expect, test } from 'vitest'

import { MAX_SET_RECORD_COUNT } from '#shared/crate/crate-limits.js'
import { fetchBoothDocument } from '#test/support/backend.js'
import { createOpenBooth, createTestBooth } from '#test/support/booths.js'
import { cueRecord } from '#test/support/cues.js'
import { createTestSet } from '#test/support/sets.js'

import { fetchLiveDocuments, getRefusal, withOperationId } from './support.js'

test('a retry of createSet keeps the edits that followed it', async () => {
  const { ownerClient, recordIds } = await createTestBooth({ recordCount: 1 })
  const input = withOperationId({ setId: 'jazz', name: 'Jazz' })
  await ownerClient.createSet(input)
  await ownerClient.renameSet(withOperationId({ setId: 'jazz', name: 'Late Jazz' }))
  await ownerClient.addSetRecords(withOperationId({ setId: 'jazz', recordIds }))

  expect(await ownerClient.createSet(input)).toMatchObject({ sets: [{ name: 'Late Jazz', recordIds, origin: 'manual' }] })
})

test('two devices that create the third set of a free booth at once create one', async () => {
  const { boothId, ownerClient } = await createTestBooth()
  await createTestSet({ boothId })
  await createTestSet({ boothId })

  const results = await Promise.allSettled(['third', 'fourth'].map((setId) => ownerClient.createSet(withOperationId({ setId, name: setId }))))

  expect(results.filter((result) => result.reason)).toMatchObject([{ reason: getRefusal('SET_LIMIT_REACHED') }])
  expect(await fetchLiveDocuments(boothId, 'sets')).toHaveLength(3)
})

test('addSetRecords adds each existing record once', async () => {
  const { boothId, ownerClient, recordIds } = await createTestBooth({ recordCount: 2 })
  const setId = await createTestSet({ boothId, recordIds: [recordIds[0]] })

  const response = await ownerClient.addSetRecords(withOperationId({ setId, recordIds: [...recordIds, 'absent'] }))

  expect(response).toMatchObject({ sets: [{ recordIds }] })
})

test('a retry of addSetRecords does not undo a later removal', async () => {
  const { boothId, ownerClient, recordIds } = await createTestBooth({ recordCount: 1 })
  const setId = await createTestSet({ boothId })
  const input = withOperationId({ setId, recordIds })
  await ownerClient.addSetRecords(input)
  await ownerClient.removeSetRecords(withOperationId({ setId, recordIds }))

  expect(await ownerClient.addSetRecords(input)).toMatchObject({ sets: [{ recordIds: [] }] })
})

test('addSetRecords rejects with SET_TOO_LARGE for a full set', async () => {
  const { boothId, ownerClient, recordIds } = await createTestBooth({ recordCount: 1 })
  const setId = await createTestSet({ boothId, recordIds: Array.from({ length: MAX_SET_RECORD_COUNT }, (_, index) => `record-${index}`) })

  await expect(ownerClient.addSetRecords(withOperationId({ setId, recordIds }))).rejects.toMatchObject(getRefusal('SET_TOO_LARGE'))
})

test.each(['renameSet', 'openSet'])('%s rejects with SET_NOT_FOUND for a deleted set', async (functionName) => {
  const { boothId, ownerClient } = await createTestBooth()
  const setId = await createTestSet({ boothId })
  await ownerClient.deleteSet(withOperationId({ setId }))

  await expect(ownerClient[functionName](withOperationId({ setId, name: 'Jazz' }))).rejects.toMatchObject(getRefusal('SET_NOT_FOUND'))
})

test('after openSet a guest cannot cue a record outside the set', async () => {
  const { boothId, ownerClient, recordIds } = await createOpenBooth({ recordCount: 2 })

  await ownerClient.openSet({ setId: await createTestSet({ boothId, recordIds: [recordIds[0]] }) })

  await expect(cueRecord({ boothId, recordId: recordIds[1] })).rejects.toMatchObject(getRefusal('RECORD_NOT_OPEN'))
})

test('deleting the open set opens the whole crate', async () => {
  const { boothId, ownerClient } = await createTestBooth()
  const setId = await createTestSet({ boothId })
  await ownerClient.openSet({ setId })

  await ownerClient.deleteSet(withOperationId({ setId }))

  expect(await fetchBoothDocument(boothId)).toMatchObject({ activeSetId: null })
})

test('a retry of deleteSet leaves another set open', async () => {
  const { boothId, ownerClient } = await createTestBooth()
  const input = withOperationId({ setId: await createTestSet({ boothId }) })
  const openSetId = await createTestSet({ boothId })
  await ownerClient.openSet({ setId: openSetId })
  await ownerClient.deleteSet(input)

  await ownerClient.deleteSet(input)

  expect(await fetchBoothDocument(boothId)).toMatchObject({ activeSetId: openSetId })
})
