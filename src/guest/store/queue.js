// The public state of the active session: the queue in order, now playing, and what has played.

import { createSelector, createSlice } from '@reduxjs/toolkit'

const IDLE_PLAYBACK = { nowPlaying: null, heartCount: 0, playedCues: [] }

export const queueSlice = createSlice({
  name: 'queue',
  initialState: { queueEntries: [], playback: IDLE_PLAYBACK },
  reducers: {
    queueEntriesReceived (state, { payload }) { state.queueEntries = payload },
    playbackReceived (state, { payload }) { state.playback = payload ?? IDLE_PLAYBACK },
    sessionEnded: () => queueSlice.getInitialState()
  },
  selectors: {
    selectQueueEntries: (state) => state.queueEntries,
    selectNowPlaying: (state) => state.playback.nowPlaying,
    selectPublicHeartCount: (state) => state.playback.heartCount,
    selectPlayedCues: (state) => state.playback.playedCues,
    /** Returns 0 when the record is not waiting. */
    selectRecordQueuePosition: (state, recordId) => state.queueEntries.findIndex((entry) => entry.recordId === recordId) + 1,
    selectIsRecordPlaying: (state, recordId) => state.playback.nowPlaying?.recordId === recordId,
    selectHasRecordPlayed: (state, recordId) => state.playback.playedCues.some((cue) => cue.recordId === recordId)
  }
})

export const { queueEntriesReceived, playbackReceived, sessionEnded } = queueSlice.actions
export const {
  selectQueueEntries, selectNowPlaying, selectPublicHeartCount, selectPlayedCues, selectRecordQueuePosition,
  selectIsRecordPlaying, selectHasRecordPlayed
} = queueSlice.selectors

/** Returns a Map from the id of each played, waiting or playing record to `{ status, position }`. */
export const selectRecordMarks = createSelector([selectPlayedCues, selectQueueEntries, selectNowPlaying], (playedCues, queueEntries, nowPlaying) => {
  const marks = new Map(playedCues.map((cue) => [cue.recordId, { status: 'played' }]))
  queueEntries.forEach((entry, entryIndex) => marks.set(entry.recordId, { status: 'waiting', position: entryIndex + 1 }))
  if (nowPlaying) marks.set(nowPlaying.recordId, { status: 'playing' })
  return marks
})
