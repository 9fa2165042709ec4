// Fills demo booths with albums of the local catalog.

import { randomUUID } from 'node:crypto'

import pLimit from 'p-limit'

import { CATALOG_ALBUMS } from '#dev/catalog/albums.js'
import { addRecords } from '#functions/crate/add-records.js'
import { addRecordsToSet } from '#functions/crate/save-set.js'
import { findAlbum } from '#functions/lookups/find-album.js'

const LOOKUP_CONCURRENCY = 6

/** Left out of every demo crate, so that there is an album to try Type-in with. */
export const TYPE_IN_ALBUM = { artist: 'Miles Davis', title: 'Kind of Blue' }

/** Looks up about 60 albums, across all of the catalog's genres, and returns their record fields. */
export function fetchDemoAlbums (context) {
  const albums = CATALOG_ALBUMS.filter((album, index) => album.title !== TYPE_IN_ALBUM.title && index % 6 !== 4)
  const limitConcurrency = pLimit(LOOKUP_CONCURRENCY)
  return Promise.all(albums.map(({ artist, title, year, genre, bpm, aliases }, index) => limitConcurrency(async () => {
    const match = await findAlbum({ context, booth: { language: 'en' }, query: { artist, title } })
    const shelfLocation = `${genre[0]}-${String(index % 12 + 1).padStart(2, '0')}`
    return { ...match, artist, title, year, genre, bpm, aliases, shelfLocation, enrichmentStatus: match ? 'matched' : 'unmatched' }
  })))
}

/** Adds albums and two sets. Returns `[{ recordId, fields }]`. */
export async function seedCrate ({ context, boothId, albums }) {
  const records = albums.map((fields) => ({ recordId: randomUUID(), fields }))
  await addRecords({ context, boothId, records })

  for (const [name, genre] of [['Late jazz', 'Jazz'], ['Sunday soul', 'Soul']]) {
    const recordIds = records.filter(({ fields }) => fields.genre === genre).map(({ recordId }) => recordId)
    await addRecordsToSet({ context, boothId, setId: randomUUID(), name, origin: 'manual', recordIds })
  }
  return records
}
