// Parses Apple Music API bodies.

import { z } from 'zod'

import { createRowsSchema, optionalTextSchema, yearSchema } from './body-fields.js'

const COVER_SIZE = 600
// Every album is also in the root genre, whose name follows the storefront.
const ROOT_GENRE_NAMES = ['Music', '음악', 'ミュージック']
// A song's address holds its album's id: /album/{slug}/{id}?i=…, or id{id} in older responses.
const ALBUM_ID_PATTERN = /\/album\/(?:[^/?]+\/)?(?:id)?(\d+)(?:\?|$)/

const coverUrlSchema = z.object({ url: z.string() }).nullish()
  .transform((artwork) => artwork?.url.replace(/\{[wh]\}/g, COVER_SIZE) ?? null)

function createPageSchema (rowSchema) {
  // The developer token goes with the request for `next`, so only a path on the same host is accepted.
  return z.object({ data: createRowsSchema(rowSchema), next: z.string().startsWith('/v1/').optional() })
}

const songSchema = z.object({
  type: z.literal('songs'),
  attributes: z.object({
    name: z.string(),
    artistName: z.string(),
    albumName: optionalTextSchema,
    discNumber: z.number().optional(),
    trackNumber: z.number().optional(),
    durationInMillis: z.number().optional(),
    previews: z.array(z.object({ url: z.string() })).default([]),
    artwork: coverUrlSchema,
    url: optionalTextSchema
  })
}).transform(({ attributes }) => ({
  title: attributes.name,
  artist: attributes.artistName,
  albumTitle: attributes.albumName,
  appleAlbumId: attributes.url?.match(ALBUM_ID_PATTERN)?.[1] ?? null,
  coverUrl: attributes.artwork,
  discNumber: attributes.discNumber,
  trackNumber: attributes.trackNumber,
  durationSec: Math.round(attributes.durationInMillis / 1000) || null,
  previewUrl: attributes.previews[0]?.url ?? null
}))

// A music video, or a song that the storefront does not sell, which has no attributes.
const skippedTrackSchema = z.object({ id: z.string() }).transform(() => null)

export const songPageSchema = createPageSchema(songSchema.or(skippedTrackSchema))

const relationshipsSchema = z.object({ tracks: songPageSchema.prefault({ data: [] }) }).prefault({})

const albumSchema = z.object({
  id: z.string(),
  attributes: z.object({
    name: z.string(),
    artistName: z.string(),
    artwork: coverUrlSchema,
    genreNames: z.array(z.string()).default([]),
    releaseDate: yearSchema,
    isSingle: z.boolean().default(false),
    isCompilation: z.boolean().default(false),
    upc: optionalTextSchema,
    url: optionalTextSchema
  }),
  relationships: relationshipsSchema
}).transform(({ id, attributes, relationships }) => ({
  id,
  artist: attributes.artistName,
  title: attributes.name.replace(/ - (Single|EP)$/, ''),
  year: attributes.releaseDate,
  genre: attributes.genreNames.find((name) => !ROOT_GENRE_NAMES.includes(name)) ?? null,
  coverUrl: attributes.artwork,
  url: attributes.url,
  // isSingle is true only for an album of one song.
  isSingle: attributes.isSingle || attributes.name.endsWith(' - Single'),
  isCompilation: attributes.isCompilation,
  barcode: attributes.upc,
  songPage: relationships.tracks
}))

export const albumPageSchema = createPageSchema(albumSchema)

export const searchSchema = z.object({
  results: z.object({ albums: albumPageSchema.optional(), songs: songPageSchema.optional() })
})

export const playlistPageSchema = z.object({
  data: z.array(z.object({ attributes: z.object({ name: z.string() }), relationships: relationshipsSchema }))
})
