import { getRecordKey } from './record-key.js'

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

/** Returns every field of a new record but its id and times. The server and the phone's optimistic copy both use it. */
export function getCompleteRecordFields (fields) {
  return { ...RECORD_DEFAULTS, ...fields, recordKey: getRecordKey(fields), isDeleted: false }
}
