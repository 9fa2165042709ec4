// The kinds of lookup that a record can get. Each applies to records of one enrichmentStatus, calls findMatch, and
// turns `{ record, album, hasFailure, nowMs }` into the record's changes.

import { findAlbum, findFirstAlbum } from './find-album.js'
import { getDetailChanges, getFirstMatchChanges, getImmediateLookup, getRetryLookup } from './lookup-changes.js'

function getNextAttempt ({ record, hasFailure, nowMs }) {
  return hasFailure ? getRetryLookup({ failureCount: record.nextLookup?.failureCount, nowMs }) : null
}

/** "No match" is only known once every provider has answered, so a failure leaves the record pending. */
function getNoMatchChanges (result) {
  const nextLookup = getNextAttempt(result)
  return nextLookup ? { nextLookup } : { nextLookup, enrichmentStatus: 'unmatched' }
}

/** Asks every provider at once, for a record whose owner is waiting. */
export const FULL_LOOKUP = {
  enrichmentStatus: 'pending',
  findMatch: findAlbum,
  getChanges: (result) => result.album ? getFirstMatchChanges({ ...result, nextLookup: getNextAttempt(result) }) : getNoMatchChanges(result)
}

/** Takes the cover and tracks from Apple Music or else Deezer. DETAIL_LOOKUP follows a match, and FALLBACK_LOOKUP a miss. */
export const DIGITAL_LOOKUP = {
  enrichmentStatus: 'pending',
  findMatch: (lookup) => findFirstAlbum({ ...lookup, isDiscogsSkipped: true }),
  getChanges ({ record, album }) {
    const nextLookup = getImmediateLookup(record)
    return album ? getFirstMatchChanges({ record, album, nextLookup }) : { nextLookup }
  }
}

/** Goes on to Discogs. It asks the other two again first, since they may have failed or the record may be renamed. */
export const FALLBACK_LOOKUP = {
  enrichmentStatus: 'pending',
  findMatch: findFirstAlbum,
  getChanges: (result) => result.album ? getFirstMatchChanges({ ...result, nextLookup: getImmediateLookup(result.record) }) : getNoMatchChanges(result)
}

/** Adds what one provider's match lacks: side positions, BPM, aliases and the original year. */
export const DETAIL_LOOKUP = {
  enrichmentStatus: 'matched',
  findMatch: findAlbum,
  getChanges: (result) => getDetailChanges({ ...result, nextLookup: getNextAttempt(result) })
}
