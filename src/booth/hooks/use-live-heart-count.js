import { getPlaybackPath } from '#shared/documents/paths.js'

import { useLiveDocument } from './use-live-data.js'

/** A cue's own `hearts` is written when it ends. While it plays, the count is in the playback document. */
export function useLiveHeartCount (playingCue) {
  const { data: playback } = useLiveDocument(playingCue ? getPlaybackPath(playingCue.boothId) : null)
  return playingCue && playback?.nowPlaying?.cueId === playingCue.id ? playback.heartCount : 0
}
