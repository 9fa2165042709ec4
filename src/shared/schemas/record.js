// The fields of a record that its owner may write.

import { z } from 'zod'

import { parseBarcode } from '#shared/crate/barcode.js'
import { BPM_RANGE, MAX_ALIAS_COUNT, MAX_TRACK_COUNT } from '#shared/crate/crate-limits.js'
import { TEXT_LIMITS } from '#shared/text/text-limits.js'

import { createNullableTextSchema, createTextSchema } from './fields.js'

const MAX_TRACK_DURATION_SEC = 6 * 60 * 60

const recordTextSchema = createTextSchema(TEXT_LIMITS.recordText)
const webUrlSchema = z.string().max(2000).regex(/^https?:\/\/\S+$/)
const uploadedCoverPathSchema = z.string().regex(/^\/images\/[\w-]{1,128}\/[\w-]{1,128}$/)
const providerIdSchema = z.int().positive()

export const trackSchema = z.object({
  position: createTextSchema(TEXT_LIMITS.trackPosition),
  title: recordTextSchema,
  durationSec: z.int().min(0).max(MAX_TRACK_DURATION_SEC).nullable().default(null),
  previewUrl: webUrlSchema.nullable().default(null),
  deezerTrackId: providerIdSchema.nullable().default(null)
})

const tracksSchema = z.array(trackSchema).max(MAX_TRACK_COUNT).superRefine((tracks, refinement) => {
  const positions = tracks.map((track) => track.position)
  positions.forEach((position, trackIndex) => {
    if (positions.indexOf(position) === trackIndex) return
    refinement.addIssue({ code: 'custom', path: [trackIndex, 'position'], message: `position=${position} is not unique` })
  })
})

const optionalFieldsSchema = z.object({
  year: z.int().min(1877).max(2100).nullable(),
  genre: createNullableTextSchema(TEXT_LIMITS.genre),
  coverUrl: z.union([webUrlSchema, uploadedCoverPathSchema]).nullable(),
  barcode: z.string().max(32).transform(parseBarcode).pipe(z.string('not a valid UPC-A or EAN-13')).nullable(),
  discogsId: providerIdSchema.nullable(),
  deezerAlbumId: providerIdSchema.nullable(),
  appleAlbumId: z.string().regex(/^\w[\w.-]{0,63}$/).nullable(),
  appleStorefront: z.string().regex(/^[a-z]{2}$/).nullable(),
  sourceLinks: z.array(z.object({ provider: z.enum(['apple', 'deezer', 'discogs']), url: webUrlSchema })).max(3),
  bpm: z.number().min(BPM_RANGE.min).max(BPM_RANGE.max).nullable(),
  tracks: tracksSchema,
  aliases: z.array(recordTextSchema).max(MAX_ALIAS_COUNT),
  shelfLocation: createNullableTextSchema(TEXT_LIMITS.shelfLocation),
  isAvailable: z.boolean(),
  source: z.enum(['barcode', 'search', 'photo', 'csv', 'manual', 'playlist']),
  enrichmentStatus: z.enum(['pending', 'matched', 'unmatched', 'skipped'])
}).partial()

export const recordFieldsSchema = optionalFieldsSchema.extend({ artist: recordTextSchema, title: recordTextSchema })
