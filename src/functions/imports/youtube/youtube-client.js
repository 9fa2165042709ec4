// The playlist calls of the YouTube Data API v3. A request uses the operator's accessToken, or else the API key.

import { z } from 'zod'

import { createProviderError, fetchProviderResponse } from '#functions/providers/provider-request.js'
import { ERROR_CODES } from '#shared/error-codes.js'

const PROVIDER = 'youtube'
const PAGE_SIZE = 50
// A playlist holds at most 5,000 videos. A generated mix never ends, and each page costs quota.
const MAX_PAGE_COUNT = 100
const MAX_MIX_PAGE_COUNT = 2
const MAX_LISTING_PAGE_COUNT = 10
const MIX_ID_PATTERN = /^RD(?!CLAK5uy_)/

const CODES_BY_REASON = new Map([
  ['playlistNotFound', ERROR_CODES.PLAYLIST_NOT_FOUND],
  ['invalid', ERROR_CODES.PLAYLIST_NOT_FOUND],
  ['playlistItemsNotAccessible', ERROR_CODES.PLAYLIST_PRIVATE],
  ['playlistForbidden', ERROR_CODES.PLAYLIST_PRIVATE],
  ['playlistOperationUnsupported', ERROR_CODES.UNSUPPORTED_PLAYLIST],
  ['quotaExceeded', ERROR_CODES.PROVIDER_QUOTA_REACHED],
  ['dailyLimitExceeded', ERROR_CODES.PROVIDER_QUOTA_REACHED],
  ['authError', ERROR_CODES.PROVIDER_AUTHORIZATION_FAILED],
  ['insufficientPermissions', ERROR_CODES.PROVIDER_AUTHORIZATION_FAILED],
  ['API_KEY_INVALID', ERROR_CODES.PROVIDER_NOT_CONFIGURED],
  ['accessNotConfigured', ERROR_CODES.PROVIDER_NOT_CONFIGURED]
])

const reasonsSchema = z.array(z.object({ reason: z.string().optional() })).default([])
const errorBodySchema = z.object({ error: z.object({ errors: reasonsSchema, details: reasonsSchema }) })

const videoSchema = z.object({
  snippet: z.object({ title: z.string(), description: z.string().default(''), videoOwnerChannelTitle: z.string().default('') })
})

const playlistSchema = z.object({
  id: z.string(),
  snippet: z.object({ title: z.string(), thumbnails: z.object({ medium: z.object({ url: z.string() }).optional() }).optional() }),
  contentDetails: z.object({ itemCount: z.number() }).optional()
})

function getErrorReasons (body) {
  const { errors = [], details = [] } = errorBodySchema.safeParse(body).data?.error ?? {}
  return [...errors, ...details].flatMap(({ reason }) => reason ?? [])
}

async function fetchPage ({ settings, accessToken, resource, searchParams, itemSchema }) {
  const { isEnabled, baseUrl, apiKey } = settings.youtube
  if (!isEnabled) throw createProviderError({ provider: PROVIDER, code: ERROR_CODES.PROVIDER_NOT_CONFIGURED, message: 'is disabled' })

  const { status, body } = await fetchProviderResponse({
    provider: PROVIDER,
    url: `${baseUrl}/${resource}`,
    searchParams: { ...searchParams, maxResults: PAGE_SIZE, ...(!accessToken && { key: apiKey }) },
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
    timeoutMs: settings.timeoutMs
  })
  const { data: page } = z.object({ items: z.array(itemSchema), nextPageToken: z.string().optional() }).safeParse(body)
  if (page) return page

  const reasons = getErrorReasons(body)
  // A Google account that never created a YouTube channel has no playlists.
  if (reasons.includes('channelNotFound')) return { items: [] }
  const code = reasons.map((reason) => CODES_BY_REASON.get(reason)).find(Boolean)
  throw createProviderError({ provider: PROVIDER, code, message: `resource=${resource} returned status=${status} reasons=${reasons}` })
}

async function fetchAllItems ({ maxPageCount, searchParams, ...request }) {
  const items = []
  let pageToken
  for (let pageIndex = 0; pageIndex < maxPageCount; pageIndex++) {
    const page = await fetchPage({ ...request, searchParams: { ...searchParams, ...(pageToken && { pageToken }) } })
    items.push(...page.items)
    pageToken = page.nextPageToken
    if (!pageToken) break
  }
  return items
}

/** Returns `{ name, videos: [{ title, description, videoOwnerChannelTitle }] }`. A generated list may have no name. */
export async function fetchYoutubePlaylist ({ settings, playlistId, accessToken }) {
  const items = await fetchAllItems({
    settings,
    accessToken,
    resource: 'playlistItems',
    searchParams: { part: 'snippet', playlistId },
    itemSchema: videoSchema,
    maxPageCount: MIX_ID_PATTERN.test(playlistId) ? MAX_MIX_PAGE_COUNT : MAX_PAGE_COUNT
  })
  const { items: [playlist] } = await fetchPage({
    settings, accessToken, resource: 'playlists', searchParams: { part: 'snippet', id: playlistId }, itemSchema: playlistSchema
  })
  return { name: playlist?.snippet.title ?? null, videos: items.map((item) => item.snippet) }
}

/** Returns the signed-in user's playlists as `[{ playlistId, name, songCount, coverUrl }]`. */
export async function fetchOwnPlaylists ({ settings, accessToken }) {
  const playlists = await fetchAllItems({
    settings,
    accessToken,
    resource: 'playlists',
    searchParams: { part: 'snippet,contentDetails', mine: true },
    itemSchema: playlistSchema,
    maxPageCount: MAX_LISTING_PAGE_COUNT
  })
  return playlists.map(({ id, snippet, contentDetails }) => (
    { playlistId: id, name: snippet.title, songCount: contentDetails?.itemCount ?? 0, coverUrl: snippet.thumbnails?.medium?.url ?? null }
  ))
}
