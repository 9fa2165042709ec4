// What a ticket says: sections of `{ text, isLarge }` lines. A rule is printed between sections.

import { formatClockTime } from '#shared/text/format.js'
import { normalizeUserText, truncateText } from '#shared/text/user-text.js'

// A title of the maximum length would take 20 cm of paper.
const MAX_RECORD_TEXT_LENGTH = 80

function createSections (sections) {
  return sections
    .map((lines) => lines
      .map(({ text, isLarge = false }) => ({ text: normalizeUserText(text ?? ''), isLarge }))
      .filter((line) => line.text !== ''))
    .filter((lines) => lines.length > 0)
}

function truncateRecordText (text) {
  return truncateText({ text, maxLength: MAX_RECORD_TEXT_LENGTH })
}

export function getTicketSections ({ t, boothName, cue, shelfLocation }) {
  return createSections([
    [{ text: boothName }, { text: `${formatClockTime({ timeMs: cue.createdAt })} ${cue.nickname}` }],
    [
      { text: truncateRecordText(cue.title), isLarge: true },
      { text: truncateRecordText(cue.artist) },
      { text: truncateRecordText([cue.trackPosition, cue.trackTitle].join(' ')) }
    ],
    [{ text: shelfLocation && t('device.ticket.shelf', { shelfLocation }), isLarge: true }],
    [{ text: cue.note }]
  ])
}

/** The note has all three languages, so the test also proves that the printer accepts raster images. */
export function getTestTicketSections ({ t, boothName, nowMs }) {
  return createSections([
    [{ text: boothName }, { text: formatClockTime({ timeMs: nowMs }) }],
    [{ text: t('device.ticket.testTitle'), isLarge: true }, { text: t('device.ticket.testText') }],
    [{ text: 'Hello 안녕하세요 こんにちは ♪' }]
  ])
}
