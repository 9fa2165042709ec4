// The fixture is a phone's storage at schemaVersion 1. Never regenerate it: every later release must open it.

import { readFileSync } from 'node:fs'

import { expect, onTestFinished, test } from 'vitest'

import { selectIsCrateLoaded, selectRecords, selectSets } from '#booth/store/crate.js'
import { selectPendingEdits, selectRefusedEdits } from '#booth/store/edit-queue.js'
import { createFakeStorage } from '#dev/booth/fakes/storage.js'
import { startCratePhone } from '#test/support/crate-phone.js'

async function openFixture () {
  const valuesByKey = JSON.parse(readFileSync(new URL('phone-storage-v1.json', import.meta.url)))
  const storage = createFakeStorage(Object.entries(valuesByKey).map(([key, value]) => [key, JSON.stringify(value)]))
  const phone = startCratePhone({ boothId: 'side-b', storage })
  onTestFinished(phone.stopSync)
  await phone.waitUntil(selectIsCrateLoaded)
  return phone
}

test('the stored records open with their queued edits applied', async () => {
  const phone = await openFixture()

  expect(phone.select(selectRecords)).toMatchObject([
    { artist: '山下達郎', title: 'For You', shelfLocation: 'C-11', tracks: [{ position: 'A1', title: 'Sparkle', durationSec: 254 }] },
    { artist: '유재하', title: '사랑하기 때문에' }
  ])
})

test('the stored sets open with their queued edits applied', async () => {
  const phone = await openFixture()

  expect(phone.select(selectSets)).toMatchObject([{ name: 'Tokyo Nights', recordIds: [] }])
})

test('every type of stored edit is ready to replay, in its order', async () => {
  const phone = await openFixture()

  expect(phone.select(selectPendingEdits).map((edit) => edit.type)).toEqual([
    'addRecord', 'updateRecords', 'deleteRecords', 'createSet', 'addSetRecords', 'renameSet', 'removeSetRecords', 'deleteSet'
  ])
})

test('a stored refusal keeps its reason', async () => {
  const phone = await openFixture()

  expect(phone.select(selectRefusedEdits)).toMatchObject([{ subject: 'Diamond Life', errorCode: 'RECORD_LIMIT_REACHED' }])
})
