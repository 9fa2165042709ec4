import { expect, test } from 'vitest'

import { selectReadOnlyRecordIds, selectReadOnlySetIds } from '#booth/store/crate.js'
import { expireLocalEntitlement } from '#dev/functions/local-entitlement.js'
import { context, fetchBoothDocument } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'
import { createTestSet } from '#test/support/sets.js'

import { getRefusal, startPhone, withOperationId } from './support.js'

/** Returns a free booth with one record and one set above the limits. */
async function createDowngradedBooth () {
  const booth = await createTestBooth({ plan: 'pro', recordCount: 51 })
  const setIds = []
  for (const name of ['First', 'Second', 'Third', 'Fourth']) setIds.push(await createTestSet({ boothId: booth.boothId, name }))
  await expireLocalEntitlement({ context, boothId: booth.boothId })
  return { ...booth, setIds }
}

function updateBpm ({ ownerClient, recordId }) {
  return ownerClient.updateRecords(withOperationId({ recordIds: [recordId], fields: { bpm: 77 } }))
}

test('the 50th oldest record is the last editable one', async () => {
  const { ownerClient, recordIds } = await createDowngradedBooth()

  await expect(updateBpm({ ownerClient, recordId: recordIds[49] })).resolves.toMatchObject({ records: [{ bpm: 77 }] })
  await expect(updateBpm({ ownerClient, recordId: recordIds[50] })).rejects.toMatchObject(getRefusal('READ_ONLY_ON_FREE'))
})

test('the third oldest set is the last editable one', async () => {
  const { ownerClient, setIds } = await createDowngradedBooth()
  const renameSet = (setId) => ownerClient.renameSet(withOperationId({ setId, name: 'Jazz' }))

  await expect(renameSet(setIds[2])).resolves.toMatchObject({ sets: [{ name: 'Jazz' }] })
  await expect(renameSet(setIds[3])).rejects.toMatchObject(getRefusal('READ_ONLY_ON_FREE'))
})

test('deleting an older record makes a read-only one editable', async () => {
  const { ownerClient, recordIds } = await createDowngradedBooth()

  await ownerClient.deleteRecords(withOperationId({ recordIds: [recordIds[0]] }))

  expect(await updateBpm({ ownerClient, recordId: recordIds[50] })).toMatchObject({ records: [{ bpm: 77 }] })
})

test('a read-only record can be deleted', async () => {
  const { ownerClient, recordIds } = await createDowngradedBooth()

  expect(await ownerClient.deleteRecords(withOperationId({ recordIds: [recordIds[50]] }))).toMatchObject({ records: [{ isDeleted: true }] })
})

test('a read-only set can be opened', async () => {
  const { boothId, ownerClient, setIds } = await createDowngradedBooth()

  await ownerClient.openSet({ setId: setIds[3] })

  expect(await fetchBoothDocument(boothId)).toMatchObject({ activeSetId: setIds[3] })
})

test('the phone marks the same records and sets read-only as the server', async () => {
  const booth = await createDowngradedBooth()

  const phone = await startPhone({ booth })

  expect([...phone.select(selectReadOnlyRecordIds), ...phone.select(selectReadOnlySetIds)]).toEqual([booth.recordIds[50], booth.setIds[3]])
})
