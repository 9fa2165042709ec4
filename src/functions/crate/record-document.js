// The stored form of a record, and of a deleted record or set.

import { FieldValue } from 'firebase-admin/firestore'

import { getCompleteRecordFields } from '#shared/crate/record-defaults.js'

/** The enrichment worker queries for a null `nextLookup`, and Firestore cannot match an absent field. */
export function createRecordDocument ({ boothId, fields, nowMs }) {
  return { ...getCompleteRecordFields(fields), boothId, nextLookup: null, addedAt: new Date(nowMs), updatedAt: FieldValue.serverTimestamp() }
}

/** A tombstone replaces a deleted document, so that a delta query reports the deletion. */
export function createTombstone () {
  return { isDeleted: true, updatedAt: FieldValue.serverTimestamp() }
}

export function isLiveDocument (document) {
  return document?.isDeleted === false
}
