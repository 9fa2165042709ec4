// Booths in a known state.

import { randomUUID } from 'node:crypto'

import { createLocalBooth } from '#dev/functions/local-booth.js'
import { createRecordDocument } from '#functions/crate/record-document.js'
import { getBoothPath } from '#shared/documents/paths.js'

import { backend, context } from './backend.js'

export function createRecordFields (recordIndex) {
  const recordNumber = recordIndex + 1
  return {
    artist: `Artist ${recordNumber}`,
    title: `Album ${recordNumber}`,
    year: 1960 + recordIndex % 60,
    genre: 'Jazz',
    bpm: 90 + recordIndex % 60,
    tracks: ['A1', 'A2', 'B1'].map((position) => ({ position, title: `Track ${recordNumber} ${position}`, durationSec: 240 }))
  }
}

/** Writes records directly, without the plan limit or a lookup. Returns their ids. */
export async function insertRecords ({ boothId, records }) {
  const batch = context.firestore.batch()
  const firstAddedAtMs = context.getNowMs() - records.length
  const recordIds = records.map((fields, recordIndex) => {
    const recordRef = context.firestore.doc(getBoothPath(boothId, 'records', randomUUID()))
    batch.create(recordRef, createRecordDocument({ boothId, fields, nowMs: firstAddedAtMs + recordIndex }))
    return recordRef.id
  })
  await batch.commit()
  return recordIds
}

/**
 * Creates a booth whose window is closed, with `records` or with recordCount numbered ones. Other options are those
 * of createLocalBooth. Returns `{ boothId, qrSlug, ownerClient, recordIds }`.
 */
export async function createTestBooth ({ recordCount = 0, records, capPerGuest = null, settings, ...boothOptions } = {}) {
  const booth = await createLocalBooth({ backend, ...boothOptions })
  await context.firestore.doc(getBoothPath(booth.boothId)).update({ capPerGuest, ...settings })
  const recordIds = await insertRecords({
    boothId: booth.boothId,
    records: records ?? Array.from({ length: recordCount }, (_, recordIndex) => createRecordFields(recordIndex))
  })
  return { ...booth, recordIds }
}

export async function createOpenBooth (options) {
  const booth = await createTestBooth(options)
  await booth.ownerClient.setWindowState({ windowState: 'open' })
  return booth
}
