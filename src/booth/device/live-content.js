// What the Live Activity, the watch and Android's ongoing notification show. They get finished text, because the
// widget extension has neither the app's translations nor its theme.

import escapeHtml from 'escape-html'

import { getCueTitle } from '#shared/queue/cue-text.js'
import { formatClockTime, formatDetails } from '#shared/text/format.js'

// ActivityKit refuses more than 4 KB of content. A code point is at most 4 bytes, where a grapheme has no such bound.
const MAX_CODE_POINT_COUNT = 100

function truncateCodePoints (text) {
  return [...text].slice(0, MAX_CODE_POINT_COUNT).join('')
}

export function getLiveContent ({ t, colors, boothName, playingCue, waitingCount, isOnline, updatedAtMs }) {
  return {
    heading: playingCue ? t('cue.nowPlaying') : truncateCodePoints(boothName),
    title: playingCue ? truncateCodePoints(getCueTitle(playingCue)) : t('cue.nothingPlaying'),
    artist: truncateCodePoints(playingCue?.artist ?? ''),
    waitingCount,
    waitingLabel: t('device.live.waiting'),
    waitingText: t('device.live.waitingCount', { waitingCount }),
    updatedText: t('device.live.updated', { time: formatClockTime({ timeMs: updatedAtMs }) }),
    isOffline: !isOnline,
    channelName: t('device.live.channelName'),
    backgroundColor: colors.liveBackgroundEnd,
    textColor: colors.liveText,
    mutedColor: colors.liveTextMuted
  }
}

/** Returns the `{ title, body }` of Android's notification, both of which notifee parses as HTML. */
export function getOngoingNotificationText (content) {
  return {
    title: escapeHtml(formatDetails([content.title, content.artist])),
    body: formatDetails([content.waitingText, content.isOffline && content.updatedText])
  }
}
