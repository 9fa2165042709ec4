// Builds the items of an import. An item is one row, song or spine:
// `{ number, status, artist, title, fields?, song?, reason?, warnings?, recordId? }`.
// fields holds the rest of a known record. song holds the hints for a song whose album is still to be found.

import { TEXT_LIMITS } from '#shared/text/text-limits.js'
import { normalizeUserText, truncateText } from '#shared/text/user-text.js'

// Grapheme limits alone do not bound the size of text from a file, so it is first cut to this many UTF-16 units.
const MAX_EXCERPT_UNIT_COUNT = 1000

/** Returns unvalidated text, or its absence, as a bounded line that is safe to store and show. */
export function getExcerpt (text, maxLength = TEXT_LIMITS.recordText) {
  const boundedText = (text ?? '').slice(0, MAX_EXCERPT_UNIT_COUNT).toWellFormed()
  return truncateText({ text: normalizeUserText(boundedText), maxLength })
}

export function createRecordItem ({ number, record: { artist, title, ...fields } }) {
  return { number, status: 'pending', artist, title, fields }
}

export function createSongItem ({ number, song: { artist, title, ...song } }) {
  return { number, status: 'pending', artist, title, song }
}

export function createSkippedItem ({ number, reason, artist = '', title = '', fields = {} }) {
  return { number, status: 'skipped', reason, artist, title, fields }
}
