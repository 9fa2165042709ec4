// A crate of the local catalog's albums.

import { CATALOG_ALBUMS } from '#dev/catalog/albums.js'
import { createTestBooth } from '#test/support/booths.js'

/** Takes the options of createTestBooth. The result also has getRecordId(title). */
export async function createCatalogBooth ({ extraRecords = [], ...options } = {}) {
  const catalogRecords = CATALOG_ALBUMS.map(({ artist, title, year, genre, bpm, barcode, aliases, tracks }, albumIndex) => ({
    artist,
    title,
    year,
    genre,
    bpm,
    barcode,
    aliases,
    shelfLocation: `${genre[0]}-${String(albumIndex % 12 + 1).padStart(2, '0')}`,
    tracks: tracks.map(({ position, title, durationSec }) => ({ position, title, durationSec }))
  }))
  const records = [...catalogRecords.toReversed(), ...extraRecords]
  const booth = await createTestBooth({ plan: 'pro', records, ...options })
  return { ...booth, getRecordId: (title) => booth.recordIds[records.findIndex((record) => record.title === title)] }
}
