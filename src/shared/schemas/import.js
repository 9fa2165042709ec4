// Inputs of the import callables.

import { z } from 'zod'

import { CSV_ENCODINGS, CSV_FIELDS, MAX_CSV_COLUMN_COUNT } from '#shared/imports/csv-file.js'

import { idSchema } from './fields.js'
import { recordFieldsSchema } from './record.js'

const MAX_SHELF_RECORD_COUNT = 300

// A record's id is its import's id and its item number, and must fit idSchema too.
const importIdSchema = idSchema.max(64)
// Printable ASCII, since the token goes into an HTTP header.
const accessTokenSchema = z.string().regex(/^[!-~]{1,4096}$/)

export const importReferenceSchema = z.object({ importId: importIdSchema })

export const previewCsvSchema = z.object({
  fileBase64: z.string(),
  columnMapping: z.partialRecord(z.enum(CSV_FIELDS), z.int().min(0).lt(MAX_CSV_COLUMN_COUNT)).nullish(),
  encoding: z.enum(CSV_ENCODINGS).nullish(),
  isFirstRowHeader: z.boolean().default(false)
})

export const importCsvSchema = previewCsvSchema.extend({ importId: importIdSchema, fileName: z.string().max(1000) })

export const playlistLinkSchema = z.object({ link: z.string().trim().min(1).max(2000) })

export const importPlaylistSchema = playlistLinkSchema.extend({
  importId: importIdSchema,
  kind: z.enum(['apple', 'youtube']),
  accessToken: accessTokenSchema.nullish()
})

export const fetchYoutubePlaylistsSchema = z.object({ accessToken: accessTokenSchema })

export const importShelfRecordsSchema = importReferenceSchema.extend({
  records: z.array(recordFieldsSchema).min(1).max(MAX_SHELF_RECORD_COUNT)
})

export const itemCorrectionSchema = recordFieldsSchema.pick({ artist: true, title: true })

export const fixImportItemSchema = itemCorrectionSchema.extend({
  importId: importIdSchema,
  chunkIndex: z.int().min(0),
  itemNumber: z.int().positive()
})
