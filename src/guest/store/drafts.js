// What the guest has typed and not sent. A draft gets its id on the first attempt and keeps it until the server has
// the document, so that a retry, also after a reload, makes one cue or message.

import { createSlice } from '@reduxjs/toolkit'

import { cueAccepted, cuesReceived, messagesReceived } from './guest.js'

// trackPosition is undefined until the guest chooses, and null when they leave the choice to the booth.
const EMPTY_CUE_DRAFT = { cueId: null, trackPosition: undefined, note: '' }
const EMPTY_MESSAGE_DRAFT = { messageId: null, text: '' }

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: { cuesByRecordId: {}, message: EMPTY_MESSAGE_DRAFT },
  reducers: {
    cueDraftChanged (state, { payload: { recordId, ...fields } }) {
      state.cuesByRecordId[recordId] = { ...EMPTY_CUE_DRAFT, ...state.cuesByRecordId[recordId], ...fields }
    },
    messageDraftChanged (state, { payload }) { state.message = { ...EMPTY_MESSAGE_DRAFT, ...payload } },
    messageAccepted (state, { payload: { messageId } }) {
      if (state.message.messageId === messageId) state.message = EMPTY_MESSAGE_DRAFT
    }
  },
  extraReducers: (builder) => builder
    .addCase(cueAccepted, (state, { payload }) => { delete state.cuesByRecordId[payload.recordId] })
    .addCase(cuesReceived, (state, { payload: cues }) => {
      for (const { id, recordId } of cues) {
        if (state.cuesByRecordId[recordId]?.cueId === id) delete state.cuesByRecordId[recordId]
      }
    })
    .addCase(messagesReceived, (state, { payload: messages }) => {
      if (messages.some(({ id }) => id === state.message.messageId)) state.message = EMPTY_MESSAGE_DRAFT
    }),
  selectors: {
    selectCueDraft: (state, recordId) => state.cuesByRecordId[recordId] ?? EMPTY_CUE_DRAFT,
    selectMessageDraft: (state) => state.message
  }
})

export const { cueDraftChanged, messageDraftChanged, messageAccepted } = draftsSlice.actions
export const { selectCueDraft, selectMessageDraft } = draftsSlice.selectors
