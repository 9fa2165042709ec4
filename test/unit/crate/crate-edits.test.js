import { expect, onTestFinished, test, vi } from 'vitest'

import { addRecord, createSet, deleteRecords, updateRecord, updateRecords } from '#booth/store/crate-edits.js'
import { documentsReceived, selectRecordById, selectRecords, selectSetById } from '#booth/store/crate.js'
import { selectEdits, selectRefusedEdits, selectUnsentEditCount } from '#booth/store/edit-queue.js'
import { startCratePhone } from '#test/support/crate-phone.js'

import { createNumberedRecords } from './support.js'

const NEW_RECORD = { fields: { artist: 'Sade', title: 'Diamond Life' } }

function startOfflinePhone ({ recordCount = 2, ...options } = {}) {
  const phone = startCratePhone({ boothId: 'booth', ...options })
  onTestFinished(phone.stopSync)
  phone.dispatch(documentsReceived({ collectionName: 'records', documents: createNumberedRecords(recordCount) }))
  return phone
}

async function restartPhone (phone) {
  phone.stopSync()
  const restartedPhone = startOfflinePhone({ storage: phone.storage })
  await restartedPhone.waitUntil(selectUnsentEditCount)
  return restartedPhone
}

const updateBpm = (bpm) => updateRecord({ recordId: 'record-0', fields: { bpm } })

test('an edit shows before it is on disk', () => {
  const phone = startOfflinePhone()

  phone.dispatch(updateBpm(77))

  expect(phone.select(selectRecordById, 'record-0').bpm).toBe(77)
})

test('an edit keeps the identity of the other records, whose search entries are cached by it', async () => {
  const phone = startOfflinePhone()
  const otherRecord = phone.select(selectRecordById, 'record-1')

  await phone.dispatch(updateBpm(77))

  expect(phone.select(selectRecords)[1]).toBe(otherRecord)
})

test('a late response does not restore a record whose tombstone is newer', () => {
  const phone = startOfflinePhone()
  const record = phone.select(selectRecordById, 'record-0')
  phone.dispatch(documentsReceived({ collectionName: 'records', documents: [{ id: record.id, isDeleted: true, updatedAt: 3 }] }))

  phone.dispatch(documentsReceived({ collectionName: 'records', documents: [{ ...record, updatedAt: 2 }] }))

  expect(phone.select(selectRecordById, record.id)).toBeUndefined()
})

test('deleting a record offline removes it from its sets', async () => {
  const phone = startOfflinePhone()
  const setId = await phone.dispatch(createSet({ name: 'Late', recordIds: ['record-0', 'record-1'] }))

  await phone.dispatch(deleteRecords({ recordIds: ['record-0'] }))

  expect(phone.select(selectSetById, setId).recordIds).toEqual(['record-1'])
})

test.each([
  ['RECORD_LIMIT_REACHED', addRecord(NEW_RECORD)],
  ['DUPLICATE_RECORD', addRecord({ fields: { artist: 'artist', title: 'album 1' } })],
  ['READ_ONLY_ON_FREE', updateRecord({ recordId: 'record-50', fields: { bpm: 77 } })],
  ['INVALID_INPUT', updateBpm(9999)]
])('an edit that the server would refuse with %s is not queued', async (code, edit) => {
  const phone = startOfflinePhone({ recordCount: 51 })

  await expect(phone.dispatch(edit)).rejects.toMatchObject({ details: { code } })

  expect(phone.select(selectEdits)).toEqual([])
})

test('self-titled albums of different years are both queued', async () => {
  const phone = startOfflinePhone({ recordCount: 0 })

  for (const year of [1994, 2001]) await phone.dispatch(addRecord({ fields: { artist: 'Weezer', title: 'Weezer', year } }))

  expect(phone.select(selectRecords)).toMatchObject([{ year: 1994 }, { year: 2001 }])
})

test('queued sets count toward the free limit', async () => {
  const phone = startOfflinePhone()
  for (const name of ['First', 'Second', 'Third']) await phone.dispatch(createSet({ name }))

  await expect(phone.dispatch(createSet({ name: 'Fourth' }))).rejects.toMatchObject({ details: { code: 'SET_LIMIT_REACHED' } })
})

test('a large selection is split into edits that the server accepts', async () => {
  const phone = startOfflinePhone({ plan: 'pro', recordCount: 450 })
  const recordIds = phone.select(selectRecords).map((record) => record.id)

  await phone.dispatch(updateRecords({ recordIds, fields: { shelfLocation: 'J-04' } }))

  expect(phone.select(selectEdits).map((edit) => edit.input.recordIds.length)).toEqual([200, 200, 50])
})

test('an edit that a full disk cannot store rejects with STORAGE_FULL and is undone', async () => {
  const phone = startOfflinePhone()
  phone.storage.isFull = true

  await expect(phone.dispatch(updateBpm(77))).rejects.toMatchObject({ details: { code: 'STORAGE_FULL' } })

  expect(phone.select(selectRecordById, 'record-0').bpm).toBeNull()
})

test('an edit evicts cached records to fit on a full disk', async () => {
  const phone = startOfflinePhone()
  await phone.storage.setItem('booths/booth/records/0', '{"value":[]}')
  vi.spyOn(phone.storage, 'setItem').mockRejectedValueOnce(new Error('database or disk is full'))

  await phone.dispatch(updateBpm(77))

  expect(await phone.storage.getAllKeys()).toEqual([`booths/booth/edits/${phone.select(selectEdits)[0].operationId}`])
})

test('edits keep their order across a restart when the clock was set back between them', async () => {
  const phone = startOfflinePhone()
  await phone.dispatch(updateBpm(77))
  vi.spyOn(Date, 'now').mockReturnValueOnce(0)
  await phone.dispatch(updateBpm(88))

  const restartedPhone = await restartPhone(phone)

  expect(restartedPhone.select(selectRecordById, 'record-0').bpm).toBe(88)
})

test('a corrupt stored edit is reported as unreadable and the others still apply', async () => {
  const phone = startOfflinePhone()
  await phone.dispatch(addRecord(NEW_RECORD))
  await phone.dispatch(updateBpm(77))
  phone.storage.valuesByKey.set(`booths/booth/edits/${phone.select(selectEdits)[0].operationId}`, '{"schemaVersion":1,"val')

  const restartedPhone = await restartPhone(phone)

  expect(restartedPhone.select(selectRefusedEdits)).toMatchObject([{ type: 'unreadable' }])
  expect(restartedPhone.select(selectRecordById, 'record-0').bpm).toBe(77)
})
