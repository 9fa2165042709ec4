import { expect, test } from 'vitest'

import { selectCollection, selectRecordCount, selectRecords } from '#booth/store/crate.js'
import { createTestBooth } from '#test/support/booths.js'

import { startPhone, withOperationId } from './support.js'

test('the first sync downloads a crate of several pages whose records share one updatedAt', async () => {
  const booth = await createTestBooth({ plan: 'pro', recordCount: 520 })

  const phone = await startPhone({ booth })

  expect(phone.select(selectRecordCount)).toBe(520)
})

test('after a reconnection the phone downloads only what changed', async () => {
  const booth = await createTestBooth({ recordCount: 5 })
  const [updatedId, deletedId] = booth.recordIds
  const phone = await startPhone({ booth })
  await phone.waitUntil((state) => selectCollection(state, 'records').syncedUntilMs === selectRecords(state)[0].updatedAt)
  phone.setHasNetwork(false)
  const previousReadCount = phone.readDocumentIds.length
  await booth.ownerClient.updateRecords(withOperationId({ recordIds: [updatedId], fields: { bpm: 77 } }))
  await booth.ownerClient.deleteRecords(withOperationId({ recordIds: [deletedId] }))

  phone.setHasNetwork(true)
  await phone.waitUntil((state) => selectRecordCount(state) === 4)

  expect(new Set(phone.readDocumentIds.slice(previousReadCount))).toEqual(new Set([updatedId, deletedId]))
})

test('a deletion on another device reaches a running phone', async () => {
  const booth = await createTestBooth({ recordCount: 2 })
  const phone = await startPhone({ booth })

  await booth.ownerClient.deleteRecords(withOperationId({ recordIds: [booth.recordIds[0]] }))
  await phone.waitUntil((state) => selectRecordCount(state) === 1)

  expect(phone.select(selectRecords)).toMatchObject([{ id: booth.recordIds[1] }])
})
