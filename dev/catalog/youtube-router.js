// The playlist endpoints of the YouTube Data API v3, in its wire format.

import express from 'express'

import { FAKE_YOUTUBE_ACCESS_TOKEN } from '#dev/booth/fakes/youtube-auth.js'

import { YOUTUBE_PLAYLISTS } from './youtube-playlists.js'

const API_KEY = 'local-youtube-key'
const CHANNEL_TITLE = 'Side B'
const DEFAULT_PAGE_SIZE = 5
const MAX_PAGE_SIZE = 50

function sendError ({ response, status, reason, details }) {
  response.status(status).json({ error: { code: status, message: reason, errors: [{ message: reason, domain: 'global', reason }], details } })
}

function sendPage ({ request: { query }, response, kind, items, isEndless = false }) {
  const resultsPerPage = Math.min(Number(query.maxResults ?? DEFAULT_PAGE_SIZE), MAX_PAGE_SIZE)
  const startIndex = isEndless ? 0 : Number(atob(query.pageToken ?? ''))
  const endIndex = startIndex + resultsPerPage
  response.json({
    kind: `${kind}ListResponse`,
    nextPageToken: isEndless || endIndex < items.length ? btoa(endIndex) : undefined,
    pageInfo: { totalResults: items.length, resultsPerPage },
    items: items.slice(startIndex, endIndex).map((item) => ({ kind, ...item }))
  })
}

function authenticateRequest (request, response, next) {
  const authorization = request.get('Authorization')
  response.locals.isSignedIn = authorization === `Bearer ${FAKE_YOUTUBE_ACCESS_TOKEN}`
  if (authorization && !response.locals.isSignedIn) return sendError({ response, status: 401, reason: 'authError' })
  if (!authorization && request.query.key !== API_KEY) {
    return sendError({ response, status: 400, reason: 'badRequest', details: [{ reason: 'API_KEY_INVALID' }] })
  }
  next()
}

function sendPlaylists (request, response) {
  const { isSignedIn } = response.locals
  const isMine = request.query.mine === 'true'
  if (isMine && !isSignedIn) return sendError({ response, status: 401, reason: 'authorizationRequired' })

  const items = YOUTUBE_PLAYLISTS
    .filter((playlist) => isMine ? playlist.isOwn : playlist.id === request.query.id && (isSignedIn || !playlist.isPrivate))
    .map(({ id, title, videos }) => ({ id, snippet: { title, channelTitle: CHANNEL_TITLE, thumbnails: {} }, contentDetails: { itemCount: videos.length } }))
  sendPage({ request, response, kind: 'youtube#playlist', items })
}

function sendPlaylistItems (request, response) {
  const playlist = YOUTUBE_PLAYLISTS.find(({ id }) => id === request.query.playlistId)
  if (!playlist) return sendError({ response, status: 404, reason: 'playlistNotFound' })
  if (playlist.isPrivate && !response.locals.isSignedIn) return sendError({ response, status: 403, reason: 'playlistItemsNotAccessible' })

  const items = playlist.videos.map((video, position) => ({
    id: `${playlist.id}.${position}`,
    snippet: { ...video, channelTitle: CHANNEL_TITLE, playlistId: playlist.id, position, resourceId: { kind: 'youtube#video', videoId: `video-${position}` } }
  }))
  sendPage({ request, response, kind: 'youtube#playlistItem', items, isEndless: playlist.isEndless })
}

export function createYoutubeRouter () {
  return express.Router().use(authenticateRequest).get('/playlists', sendPlaylists).get('/playlistItems', sendPlaylistItems)
}
