// Parses Discogs API bodies.

import { z } from 'zod'

import { createRowsSchema, optionalTextSchema, yearSchema } from './body-fields.js'

const SITE_URL = 'https://www.discogs.com'
const TRANSLATION_SEPARATOR = ' = '
// "Wool (4)" is the fourth artist of that name, and "Beatles*" is a name variation.
const ARTIST_MARKER_PATTERN = / \(\d+\)|\*(?=$|[ ,])/g
const DURATION_PATTERN = /^\d+(:\d\d){1,2}$/
// A search row without an image has a 1-pixel placeholder.
const PLACEHOLDER_IMAGE_NAME = 'spacer.gif'

const textListSchema = z.array(z.string()).default([])

/** Splits texts such as "山下達郎* = Tatsuro Yamashita" into a first name and its aliases. */
function parseNames ({ artistTexts, titleText }) {
  const [artist, ...artistAliases] = new Set(artistTexts.flatMap((text) => text.replace(ARTIST_MARKER_PATTERN, '').split(TRANSLATION_SEPARATOR)))
  const [title, ...titleAliases] = titleText.split(TRANSLATION_SEPARATOR)
  return { artist: artist === 'Various' ? 'Various Artists' : artist, title, artistAliases, titleAliases }
}

function formatArtistCredit (artists) {
  return artists.map(({ name, join }, artistIndex) => {
    if (artistIndex === artists.length - 1) return name
    return join && join !== ',' ? `${name} ${join} ` : `${name}, `
  }).join('')
}

/** Returns the credit as the sleeve prints it (`anv` is a name variation), then as Discogs files it. */
function getArtistCredits (artists) {
  const printedArtists = artists.map(({ name, anv, join }) => ({ name: anv ?? name, join }))
  return [printedArtists, artists].map(formatArtistCredit)
}

function parseDurationSec (text) {
  if (!DURATION_PATTERN.test(text)) return null
  return text.split(':').reduce((total, part) => total * 60 + Number(part), 0) || null
}

const trackPartSchema = z.object({ position: z.string(), title: z.string(), duration: z.string().default('') })
const tracklistRowSchema = trackPartSchema.extend({ type_: z.string(), sub_tracks: z.array(trackPartSchema).default([]) })

/** A heading is not a track, and an index row is a work whose parts are the tracks. */
function getRowTracks (row) {
  if (row.type_ === 'heading') return []
  const parts = row.type_ === 'index' ? row.sub_tracks.map((part) => ({ ...part, title: `${row.title}: ${part.title}` })) : [row]
  return parts.map((part) => {
    const [title, ...titleAliases] = part.title.split(TRANSLATION_SEPARATOR)
    return { position: part.position, title, titleAliases, durationSec: parseDurationSec(part.duration) }
  })
}

export const releaseSchema = z.object({
  id: z.number(),
  title: z.string(),
  artists: z.array(z.object({ name: z.string(), anv: optionalTextSchema, join: optionalTextSchema })).min(1),
  year: yearSchema,
  genres: textListSchema,
  images: z.array(z.object({ type: z.string(), uri: optionalTextSchema })).default([]),
  tracklist: createRowsSchema(tracklistRowSchema).default([]),
  master_id: z.number().nullish(),
  uri: optionalTextSchema
}).transform((release) => ({
  provider: 'discogs',
  ids: { discogsId: release.id },
  ...parseNames({ artistTexts: getArtistCredits(release.artists), titleText: release.title }),
  year: release.year,
  genre: release.genres[0] ?? null,
  coverUrl: (release.images.find((image) => image.type === 'primary') ?? release.images[0])?.uri ?? null,
  url: release.uri,
  masterId: release.master_id || null,
  tracks: release.tracklist.flatMap(getRowTracks)
}))

const searchRowSchema = z.object({
  id: z.number(),
  type: z.literal('release'),
  title: z.string().includes(' - '),
  year: yearSchema,
  format: textListSchema,
  barcode: textListSchema,
  cover_image: optionalTextSchema,
  uri: optionalTextSchema
}).transform((row) => {
  const [artistText, ...titleParts] = row.title.split(' - ')
  return {
    provider: 'discogs',
    ids: { discogsId: row.id },
    ...parseNames({ artistTexts: [artistText], titleText: titleParts.join(' - ') }),
    year: row.year,
    coverUrl: row.cover_image?.endsWith(PLACEHOLDER_IMAGE_NAME) ? null : row.cover_image,
    url: row.uri && `${SITE_URL}${row.uri}`,
    isSingle: row.format.includes('Single') || row.format.includes('7"'),
    isVinyl: row.format.includes('Vinyl'),
    barcodes: row.barcode
  }
})

export const searchSchema = z.object({
  results: createRowsSchema(searchRowSchema),
  pagination: z.object({ urls: z.object({ next: optionalTextSchema }).optional() }).optional()
})

export const masterSchema = z.object({ year: yearSchema })
