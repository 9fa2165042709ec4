// Parses Deezer API bodies.

import { z } from 'zod'

import { createRowsSchema, optionalTextSchema, yearSchema } from './body-fields.js'

const namedObjectSchema = z.object({ name: z.string() })

function createPageSchema (rowSchema) {
  return z.object({ data: createRowsSchema(rowSchema), next: z.url().optional() })
}

/** A search row is an album without upc, release_date and genres. */
export const albumSchema = z.object({
  id: z.number(),
  title: z.string(),
  artist: namedObjectSchema,
  link: optionalTextSchema,
  cover_big: optionalTextSchema,
  record_type: optionalTextSchema,
  upc: optionalTextSchema,
  release_date: yearSchema,
  genres: z.object({ data: createRowsSchema(namedObjectSchema) }).optional()
}).transform((album) => ({
  provider: 'deezer',
  ids: { deezerAlbumId: album.id },
  artist: album.artist.name,
  title: album.title,
  year: album.release_date,
  genre: album.genres?.data[0]?.name ?? null,
  coverUrl: album.cover_big,
  url: album.link,
  isSingle: album.record_type === 'single',
  isCompilation: album.record_type === 'compile',
  barcode: album.upc
}))

export const albumPageSchema = createPageSchema(albumSchema)

export const trackPageSchema = createPageSchema(z.object({
  id: z.number(),
  title: z.string(),
  duration: z.number().optional(),
  track_position: z.number().optional(),
  disk_number: z.number().optional(),
  preview: optionalTextSchema
}).transform((track) => ({
  id: track.id,
  title: track.title,
  durationSec: track.duration || null,
  discNumber: track.disk_number,
  trackNumber: track.track_position,
  // A preview URL is signed and expires, so a record stores the id that resolves it.
  deezerTrackId: track.preview ? track.id : null
})))

export const songPageSchema = createPageSchema(z.object({
  title: z.string(),
  artist: namedObjectSchema,
  album: z.object({ id: z.number(), title: z.string() })
}).transform((song) => (
  { title: song.title, artist: song.artist.name, albumTitle: song.album.title, albumIds: { deezerAlbumId: song.album.id } }
)))

/** A bpm of 0 means that Deezer has not measured the track. */
export const trackDetailsSchema = z.object({ id: z.number(), bpm: z.number().nullish(), preview: optionalTextSchema })
  .transform((track) => ({ bpm: Math.round(track.bpm) || null, previewUrl: track.preview }))
