// Firestore paths. Everything that belongs to a booth is under its document.

export const BOOTH_SCHEMA_VERSION = 1

export function getBoothPath (boothId, ...segments) {
  return ['booths', boothId, ...segments].join('/')
}

export function getPlaybackPath (boothId) {
  return getBoothPath(boothId, 'playback', 'current')
}

export function getQueueEntriesPath ({ boothId, sessionId }) {
  return getBoothPath(boothId, 'sessions', sessionId, 'queueEntries')
}

export function getAllTimeAggregatePath (boothId) {
  return getBoothPath(boothId, 'aggregates', 'allTime')
}
