// The inputs of the catalog lookups.

import { z } from 'zod'

import { TEXT_LIMITS } from '#shared/text/text-limits.js'

import { createTextSchema } from './fields.js'
import { recordFieldsSchema } from './record.js'

export const MAX_SEARCH_PAGE_COUNT = 20

const searchCursorSchema = z.object({
  provider: z.enum(['apple', 'deezer', 'discogs']),
  pageIndex: z.int().min(0).lt(MAX_SEARCH_PAGE_COUNT),
  storefront: recordFieldsSchema.shape.appleStorefront
})

/** cursors is null for the first page, and then the previous page's nextCursors. */
export const catalogSearchSchema = z.object({
  text: createTextSchema(TEXT_LIMITS.recordText),
  isDiscogsOnly: z.boolean().default(false),
  cursors: z.array(searchCursorSchema).min(1).max(2).nullable().default(null)
})

/** Identifies an album by its barcode or by a provider's id. */
export const albumQuerySchema = recordFieldsSchema
  .pick({ barcode: true, appleAlbumId: true, appleStorefront: true, deezerAlbumId: true, discogsId: true })
  .refine((query) => query.barcode ?? query.appleAlbumId ?? query.deezerAlbumId ?? query.discogsId, 'query has no barcode and no album id')
