import { getRecordKey } from './record-key.js'

/** Keeps one search result for an album's editions, pressings and providers. Self-titled albums differ only by their year. */
export function getUniqueAlbums (albums) {
  const uniqueAlbums = new Map()
  for (const album of albums) {
    const recordKey = getRecordKey(album)
    const firstYear = uniqueAlbums.get(recordKey)?.year
    const isOtherSelfTitled = album.artist === album.title && album.year && firstYear && album.year !== firstYear
    const key = isOtherSelfTitled ? `${recordKey}\n${album.year}` : recordKey
    if (!uniqueAlbums.has(key)) uniqueAlbums.set(key, album)
  }
  return [...uniqueAlbums.values()]
}
