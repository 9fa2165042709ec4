// The guest's own documents. cues and messages are newest first, and null until they load.

import { createSlice } from '@reduxjs/toolkit'

import { selectReceipts } from './receipts.js'

export const guestSlice = createSlice({
  name: 'guest',
  // acceptedCueId is the latest cue that createCue accepted. The listener may deliver it later than that response.
  initialState: { profile: null, cues: null, messages: null, acceptedCueId: null },
  reducers: {
    profileReceived (state, { payload }) { state.profile = payload },
    cuesReceived (state, { payload }) { state.cues = payload },
    messagesReceived (state, { payload }) { state.messages = payload },
    cueAccepted (state, { payload }) { state.acceptedCueId = payload.cueId }
  },
  selectors: {
    selectProfile: (state) => state.profile,
    selectGuestCues: (state) => state.cues,
    selectMessages: (state) => state.messages,
    selectIsAwaitingCues: ({ cues, acceptedCueId }) => !cues || (acceptedCueId !== null && !cues.some((cue) => cue.id === acceptedCueId))
  }
})

export const { profileReceived, cuesReceived, messagesReceived, cueAccepted } = guestSlice.actions
export const { selectProfile, selectGuestCues, selectMessages, selectIsAwaitingCues } = guestSlice.selectors

export function selectUnreadMessageCount (state) {
  const { lastReadMessageMs } = selectReceipts(state)
  return selectMessages(state)?.filter((message) => message.from === 'booth' && message.createdAt > lastReadMessageMs).length ?? 0
}
