// What the result of a lookup changes in a record. A record's `nextLookup` is null, or `{ dueAtMs, failureCount }` while
// the worker owes it another lookup. On a matched record it also has hashes, which reveal the owner's later edits.

import { createHash } from 'node:crypto'

import { MAX_ALIAS_COUNT } from '#shared/crate/crate-limits.js'
import { isEmptyField, serializeField } from '#shared/crate/match-changes.js'

import { mergeStoredTracks } from './merge-tracks.js'

const MINUTE_MS = 60_000
// The delay after each lookup in which a provider failed. After the last, the record stays as it is.
const RETRY_DELAYS_MS = [1, 10, 60, 6 * 60].map((minutes) => minutes * MINUTE_MS)
const HASH_LENGTH = 10
const ID_FIELDS = ['appleAlbumId', 'appleStorefront', 'deezerAlbumId', 'discogsId']

// How a value from an earlier lookup combines with a newly found one. Neither is empty.
const MERGERS_BY_FIELD = {
  coverUrl: (stored) => stored,
  bpm: (stored) => stored,
  genre: (stored, found) => found,
  year: (stored, found) => Math.min(stored, found),
  aliases: (stored, found) => [...new Set([...stored, ...found])].slice(0, MAX_ALIAS_COUNT),
  tracks: mergeStoredTracks
}

function getHash (value) {
  return createHash('sha256').update(serializeField(value)).digest('base64url').slice(0, HASH_LENGTH)
}

function getMatchHash (record) {
  return getHash(ID_FIELDS.map((field) => record[field]))
}

/** Due since the record was added, which is the order of the worker's later passes. */
export function getImmediateLookup (record) {
  return { dueAtMs: record.addedAt, failureCount: 0 }
}

/** Returns the lookup that follows failureCount earlier failures and a new one, or null when no retry is left. */
export function getRetryLookup ({ failureCount = 0, nowMs }) {
  return failureCount < RETRY_DELAYS_MS.length ? { dueAtMs: nowMs + RETRY_DELAYS_MS[failureCount], failureCount: failureCount + 1 } : null
}

/** Merges album into writableFields, and stores their hashes for nextLookup. */
function getAlbumChanges ({ record, album, writableFields, nextLookup }) {
  const changes = Object.fromEntries(ID_FIELDS.map((field) => [field, record[field] ?? album[field] ?? null]))
  for (const field of writableFields.filter((name) => !isEmptyField(album[name] ?? null))) {
    changes[field] = isEmptyField(record[field]) ? album[field] : MERGERS_BY_FIELD[field](record[field], album[field])
  }
  if (!nextLookup) return { ...changes, nextLookup: null }

  const changedRecord = { ...record, ...changes }
  const fieldHashes = Object.fromEntries(writableFields.map((field) => [field, getHash(changedRecord[field])]))
  return { ...changes, nextLookup: { ...nextLookup, matchHash: getMatchHash(changedRecord), fieldHashes } }
}

/** For a pending record: album fills its empty fields. */
export function getFirstMatchChanges ({ record, album, nextLookup }) {
  const writableFields = Object.keys(MERGERS_BY_FIELD).filter((field) => isEmptyField(record[field]))
  return { ...getAlbumChanges({ record, album, writableFields, nextLookup }), sourceLinks: album.sourceLinks ?? [], enrichmentStatus: 'matched' }
}

/** For a matched record: album, which may be null, completes the fields that the owner neither gave nor has edited. */
export function getDetailChanges ({ record, album, nextLookup }) {
  const { matchHash, fieldHashes } = record.nextLookup
  const hasOwnerChosenMatch = matchHash !== getMatchHash(record)
  if (hasOwnerChosenMatch) return { nextLookup: null }

  const writableFields = Object.keys(fieldHashes).filter((field) => fieldHashes[field] === getHash(record[field]))
  const linksByProvider = new Map([...album?.sourceLinks ?? [], ...record.sourceLinks].map((link) => [link.provider, link]))
  return { ...getAlbumChanges({ record, album: album ?? {}, writableFields, nextLookup }), sourceLinks: [...linksByProvider.values()] }
}
