// A night's set list, and its two shared forms: story cards and text.

import { getCueTitle } from '#shared/queue/cue-text.js'
import { formatClockTime, formatDate, formatDetails } from '#shared/text/format.js'

// The first card also shows covers, so it holds fewer rows.
const MAX_SINGLE_CARD_ROW_COUNT = 7
const FIRST_CARD_ROW_COUNT = 4
const MAX_CONTINUATION_ROW_COUNT = 11

/** Returns the cues that have played or are playing, in the order that they started. */
export function getSetList (cues) {
  return cues.filter((cue) => cue.status === 'played' || cue.status === 'playing').sort((first, second) => first.playedAt - second.playedAt)
}

/** Splits setList into `[{ startIndex, cues }]`, one entry per story card. Later cards share their rows evenly. */
export function getStoryCards (setList) {
  if (setList.length <= MAX_SINGLE_CARD_ROW_COUNT) return [{ startIndex: 0, cues: setList }]

  const remainingCount = setList.length - FIRST_CARD_ROW_COUNT
  const continuationCount = Math.ceil(remainingCount / MAX_CONTINUATION_ROW_COUNT)
  const continuationIndexes = Array.from({ length: continuationCount }, (_, cardIndex) => (
    FIRST_CARD_ROW_COUNT + Math.ceil(cardIndex * remainingCount / continuationCount)
  ))
  return [0, ...continuationIndexes].map((startIndex, cardIndex) => (
    { startIndex, cues: setList.slice(startIndex, continuationIndexes[cardIndex]) }
  ))
}

/** A night that crosses midnight has the date of its first cue. */
export function formatSessionDate ({ cues, language }) {
  return formatDate({ timeMs: Math.min(...cues.map((cue) => cue.createdAt)), language })
}

export function formatSetList ({ setList, boothName, dateText, timeZone }) {
  const lines = setList.map((cue) => `${formatClockTime({ timeMs: cue.playedAt, timeZone })}  ${cue.artist} – ${getCueTitle(cue)}`)
  return [formatDetails([boothName, dateText]), '', ...lines].join('\n')
}
