// The only forms in which a record reaches a guest. Both list their fields, so that shelfLocation and any field added
// later stay private.

import { isLiveDocument } from '#functions/crate/record-document.js'

export function isAvailableRecord (record) {
  return isLiveDocument(record) && record.isAvailable
}

export function getCatalogRecord ({ id, artist, title, year, genre, coverUrl, aliases, addedAt, updatedAt, tracks }) {
  return { id, artist, title, year, genre, coverUrl, aliases, addedAt, updatedAt, trackTitles: tracks.map((track) => track.title) }
}

export function getRecordDetails ({ id, artist, title, year, genre, coverUrl, sourceLinks, tracks }) {
  return {
    id,
    artist,
    title,
    year,
    genre,
    coverUrl,
    sourceLinks: sourceLinks.filter(({ url }) => url.startsWith('https://')),
    tracks: tracks.map((track) => ({
      position: track.position,
      previousPosition: track.previousPosition,
      title: track.title,
      durationSec: track.durationSec ?? null,
      hasPreview: Boolean(track.previewUrl ?? track.deezerTrackId)
    }))
  }
}
