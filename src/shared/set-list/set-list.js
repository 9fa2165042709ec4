// A night's set list, and its two shared forms: story cards and text.

import { getCueTitle } from '#shared/queue/cue-text.js'
import { formatClockTime, formatDate, formatDetails } from '#shared/text/format.js'

// The first card also shows covers, so it holds fewer rows.
const FIRST_CARD_ROW_COUNT = 5
const CONTINUATION_CARD_ROW_COUNT = 11

/** Returns the cues that have played or are playing, in the order that they started. */
export function getSetList (cues) {
  return cues.filter((cue) => cue.status === 'played' || cue.status === 'playing').sort((first, second) => first.playedAt - second.playedAt)
}

/** Splits setList into `[{ startIndex, cues }]`, one entry per story card. */
export function getStoryCards (setList) {
  const cards = []
  for (let startIndex = 0; startIndex < setList.length;) {
    const rowCount = startIndex === 0 ? FIRST_CARD_ROW_COUNT : CONTINUATION_CARD_ROW_COUNT
    cards.push({ startIndex, cues: setList.slice(startIndex, startIndex + rowCount) })
    startIndex += rowCount
  }
  return cards
}

/** A night that crosses midnight has the date of its first cue. */
export function formatSessionDate ({ cues, language }) {
  return formatDate({ timeMs: Math.min(...cues.map((cue) => cue.createdAt)), language })
}

export function formatSetList ({ setList, boothName, dateText, timeZone }) {
  const lines = setList.map((cue) => `${formatClockTime({ timeMs: cue.playedAt, timeZone })}  ${cue.artist} – ${getCueTitle(cue)}`)
  return [formatDetails([boothName, dateText]), '', ...lines].join('\n')
}
