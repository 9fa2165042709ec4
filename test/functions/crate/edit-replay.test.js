import { expect, test, vi } from 'vitest'

import { addRecord, createSet, updateRecord } from '#booth/store/crate-edits.js'
import { selectRecordById, selectRecordCount } from '#booth/store/crate.js'
import { retryEdit } from '#booth/store/edit-queue-thunks.js'
import { selectRefusedEdits } from '#booth/store/edit-queue.js'
import { createCodedError } from '#shared/error-codes.js'
import { fetchBoothDocument } from '#test/support/backend.js'
import { createRecordFields, createTestBooth, insertRecords } from '#test/support/booths.js'

import { fetchLiveDocuments, startPhone, withOperationId } from './support.js'

const NEW_RECORD = { fields: { artist: 'Sade', title: 'Diamond Life' } }

/** Queues an add offline at 49 records, lets another device add the 50th, queues an update, and reconnects. */
async function replayOverLimit () {
  const booth = await createTestBooth({ recordCount: 49 })
  const phone = await startPhone({ booth })
  phone.setHasNetwork(false)
  const refusedRecordId = await phone.dispatch(addRecord(NEW_RECORD))
  await insertRecords({ boothId: booth.boothId, records: [createRecordFields(49)] })
  await phone.dispatch(updateRecord({ recordId: booth.recordIds[0], fields: { bpm: 77 } }))
  phone.setHasNetwork(true)
  await phone.waitForReplay()
  return { booth, phone, refusedRecordId }
}

test('edits made offline reach the server in order after a restart', async () => {
  const booth = await createTestBooth()
  const phone = await startPhone({ booth })
  phone.setHasNetwork(false)
  const recordId = await phone.dispatch(addRecord(NEW_RECORD))
  await phone.dispatch(updateRecord({ recordId, fields: { bpm: 100 } }))
  await phone.dispatch(updateRecord({ recordId, fields: { bpm: 119 } }))
  await phone.dispatch(createSet({ name: 'Late', recordIds: [recordId] }))
  phone.stopSync()

  await (await startPhone({ booth, storage: phone.storage })).waitForReplay()

  expect(await fetchLiveDocuments(booth.boothId, 'records')).toMatchObject([{ id: recordId, bpm: 119 }])
  expect(await fetchLiveDocuments(booth.boothId, 'sets')).toMatchObject([{ name: 'Late', recordIds: [recordId] }])
})

test('an edit whose response is lost is sent again and applied once', async () => {
  const booth = await createTestBooth()
  const interceptCall = vi.fn(({ sendCall }) => sendCall()).mockImplementationOnce(async ({ sendCall }) => {
    await sendCall()
    throw createCodedError({ code: 'NETWORK_UNAVAILABLE', message: 'response lost' })
  })
  const phone = await startPhone({ booth, interceptCall })

  await phone.dispatch(addRecord(NEW_RECORD))
  await phone.waitForReplay()

  expect(interceptCall).toHaveBeenCalledTimes(2)
  expect(phone.select(selectRefusedEdits)).toEqual([])
  expect(await fetchLiveDocuments(booth.boothId, 'records')).toHaveLength(1)
})

test('an edit that committed as the app was killed is not applied again after the restart', async () => {
  const booth = await createTestBooth({ recordCount: 1 })
  const { boothId, ownerClient, recordIds } = booth
  const fetchBpm = async () => (await fetchBoothDocument(boothId, 'records', recordIds[0])).bpm
  const phone = await startPhone({ booth, interceptCall: ({ sendCall }) => sendCall().finally(phone.stopSync) })
  await phone.dispatch(updateRecord({ recordId: recordIds[0], fields: { bpm: 100 } }))
  await expect.poll(fetchBpm, { timeout: 20_000 }).toBe(100)
  await ownerClient.updateRecords(withOperationId({ recordIds, fields: { bpm: 120 } }))

  const interceptCall = vi.fn(({ sendCall }) => sendCall())
  await (await startPhone({ booth, storage: phone.storage, interceptCall })).waitForReplay()

  expect(interceptCall).toHaveBeenCalledOnce()
  expect(await fetchBpm()).toBe(120)
})

test('an edit that the server accepted is in the cache as soon as it leaves the queue', async () => {
  const booth = await createTestBooth()
  const phone = await startPhone({ booth })
  const recordId = await phone.dispatch(addRecord(NEW_RECORD))
  await phone.waitForReplay()
  phone.stopSync()

  const restartedPhone = await startPhone({ booth, storage: phone.storage, hasNetwork: false })

  expect(restartedPhone.select(selectRecordById, recordId)).toMatchObject(NEW_RECORD.fields)
})

test('a replayed add above the limit leaves the crate and keeps its reason across a restart', async () => {
  const { booth, phone } = await replayOverLimit()
  phone.stopSync()

  const restartedPhone = await startPhone({ booth, storage: phone.storage })

  expect(restartedPhone.select(selectRefusedEdits)).toMatchObject([{ subject: 'Diamond Life', errorCode: 'RECORD_LIMIT_REACHED' }])
  await expect.poll(() => restartedPhone.select(selectRecordCount), { timeout: 20_000 }).toBe(50)
})

test('a refused edit does not block the edits behind it', async () => {
  const { booth } = await replayOverLimit()

  expect(await fetchBoothDocument(booth.boothId, 'records', booth.recordIds[0])).toMatchObject({ bpm: 77 })
})

test('a refused edit is accepted on a retry once its cause is gone', async () => {
  const { booth, phone, refusedRecordId } = await replayOverLimit()
  await booth.ownerClient.deleteRecords(withOperationId({ recordIds: [booth.recordIds[1]] }))

  await phone.dispatch(retryEdit(phone.select(selectRefusedEdits)[0]))
  await phone.waitForReplay()

  expect(await fetchBoothDocument(booth.boothId, 'records', refusedRecordId)).toMatchObject(NEW_RECORD.fields)
})

test('an edit is refused after three server faults', async () => {
  const interceptCall = vi.fn().mockRejectedValue(new Error('internal server error'))
  const phone = await startPhone({ booth: await createTestBooth(), interceptCall })

  await phone.dispatch(addRecord(NEW_RECORD))
  await phone.waitForReplay()

  expect(interceptCall).toHaveBeenCalledTimes(3)
  expect(phone.select(selectRefusedEdits)).toMatchObject([{ errorCode: 'UNKNOWN' }])
})
