// The stored form of a record.

import { FieldValue } from 'firebase-admin/firestore'

const RECORD_DEFAULTS = {
  year: null,
  genre: null,
  coverUrl: null,
  barcode: null,
  discogsId: null,
  deezerAlbumId: null,
  appleAlbumId: null,
  appleStorefront: null,
  sourceLinks: [],
  bpm: null,
  tracks: [],
  aliases: [],
  shelfLocation: null,
  isAvailable: true,
  source: 'manual',
  enrichmentStatus: 'skipped',
  importId: null
}

export function createRecordDocument ({ boothId, fields, nowMs }) {
  return { ...RECORD_DEFAULTS, ...fields, boothId, isDeleted: false, addedAt: new Date(nowMs), updatedAt: FieldValue.serverTimestamp() }
}
