// The albums of the local catalog. Names, years and track titles follow real records; ids, barcodes, durations and
// tempos are made up.

import { readFileSync } from 'node:fs'

import { parseBarcode } from '#shared/crate/barcode.js'
import { normalizeName } from '#shared/crate/record-key.js'

const FIRST_ALBUM_ID = 1001
const TRACK_IDS_PER_ALBUM = 100
const SIDE_DURATION_SEC = 20 * 60
const ALL_PROVIDERS = ['apple', 'deezer', 'discogs']

/** Korean and Japanese albums get their country's EAN-13 prefix, and the others a UPC-A. */
function createBarcode ({ id, artist }) {
  const countryPrefix = /\p{Script=Hangul}/u.test(artist) ? '880' : '49'
  const prefix = /\p{Script=Latin}/u.test(artist) ? '04' : countryPrefix
  const digits = `${prefix.padEnd(8, '0')}${id}`
  return [...'0123456789'].map((checkDigit) => parseBarcode(digits + checkDigit)).find(Boolean)
}

function createTracks ({ id, sides }) {
  const tracks = sides.flatMap((titles, sideIndex) => titles.map((title, titleIndex) => ({
    position: `${'ABCD'[sideIndex]}${titleIndex + 1}`,
    title,
    durationSec: Math.round(SIDE_DURATION_SEC / titles.length) - 40 + (title.length * 37 + titleIndex * 11) % 80
  })))
  return tracks.map((track, trackIndex) => ({ ...track, id: id * TRACK_IDS_PER_ALBUM + trackIndex, trackNumber: trackIndex + 1 }))
}

function createAlbum ({ sides, digitalEdition, artistsByStorefront = {}, providers = ALL_PROVIDERS, ...fields }, albumIndex) {
  const id = FIRST_ALBUM_ID + albumIndex
  return {
    ...fields,
    id,
    providers,
    artistsByStorefront,
    digitalTitle: digitalEdition ? `${fields.title} (${digitalEdition})` : fields.title,
    aliases: Object.values(artistsByStorefront),
    barcode: createBarcode({ id, artist: fields.artist }),
    tracks: createTracks({ id, sides })
  }
}

export const CATALOG_ALBUMS = JSON.parse(readFileSync(new URL('./albums.json', import.meta.url))).map(createAlbum)

function hasEveryWord ({ names, text }) {
  const searchedText = names.map(normalizeName).join(' ')
  const words = normalizeName(text).match(/[\p{L}\p{N}]+/gu)
  return words?.every((word) => word === 'the' || searchedText.includes(word)) ?? false
}

/** Returns the queries over provider's albums, or over all albums. A song is `{ album, track }`. */
export function createAlbumIndex (provider) {
  const albums = CATALOG_ALBUMS.filter((album) => !provider || album.providers.includes(provider))
  const songs = albums.flatMap((album) => album.tracks.map((track) => ({ album, track })))
  return {
    getAlbum: (albumId) => albums.find((album) => album.id === Number(albumId)),
    getAlbumByBarcode: (text) => albums.find((album) => album.barcode === parseBarcode(text)),
    getSong: (trackId) => songs.find(({ track }) => track.id === Number(trackId)),
    searchAlbums: (text) => albums.filter((album) => hasEveryWord({ names: [album.artist, album.digitalTitle, ...album.aliases], text })),
    searchSongs: (text) => songs.filter(({ album, track }) => hasEveryWord({ names: [album.artist, track.title, ...album.aliases], text }))
  }
}
