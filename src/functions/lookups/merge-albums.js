// Turns the providers' albums into the fields of one record.

import { MAX_ALIAS_COUNT, MAX_TRACK_COUNT } from '#shared/crate/crate-limits.js'
import { recordFieldsSchema, trackSchema } from '#shared/schemas/record.js'

import { mergeTracks } from './merge-tracks.js'
import { getTitleSimilarity, removeEditionNotes } from './name-similarity.js'

/** Returns each name in albums that differs from recordNames and from the names before it. */
function getAliases ({ albums, recordNames }) {
  const names = albums.flatMap(({ artist, title, artistAliases = [], titleAliases = [] }) => (
    [artist, ...artistAliases, ...[title, ...titleAliases].map(removeEditionNotes)]
  ))
  const aliases = []
  for (const name of names) {
    if ([...recordNames, ...aliases].every((knownName) => getTitleSimilarity(knownName, name) < 1)) aliases.push(name)
  }
  return aliases.slice(0, MAX_ALIAS_COUNT)
}

/** Drops each field that a record may not hold. Returns null when that is the artist or the title. */
export function parseRecordFields (fields) {
  const issues = recordFieldsSchema.safeParse(fields).error?.issues ?? []
  const validEntries = Object.entries(fields).filter(([name]) => !issues.some((issue) => issue.path[0] === name))
  return recordFieldsSchema.safeParse(Object.fromEntries(validEntries)).data ?? null
}

/** albums is in order of preference. query's artist and title are the record's own names, so they are not aliases. */
export function mergeAlbums ({ albums, query }) {
  const getFirstValue = (field) => albums.find((album) => album[field])?.[field] ?? null
  const artist = albums[0].artist
  const title = removeEditionNotes(albums[0].title)
  const years = albums.map((album) => album.year).filter(Boolean)
  const tracks = mergeTracks(albums.map((album) => album.tracks.slice(0, MAX_TRACK_COUNT)))

  return parseRecordFields({
    ...Object.assign({}, ...albums.map((album) => album.ids)),
    artist,
    title,
    year: years.length > 0 ? Math.min(...years) : null,
    genre: getFirstValue('genre'),
    coverUrl: getFirstValue('coverUrl'),
    bpm: getFirstValue('bpm'),
    barcode: query.barcode ?? null,
    tracks: tracks.filter((track) => trackSchema.safeParse(track).success),
    aliases: getAliases({ albums, recordNames: [query.artist ?? artist, query.title ?? title] }),
    sourceLinks: albums.filter((album) => album.url).map(({ provider, url }) => ({ provider, url }))
  })
}
