// Crate edits that the server has not accepted yet, oldest first. An edit is
// `{ operationId, type, input, subject, queuedAtMs, status, errorCode }`: type is the name of its callable, subject
// names its record or set for the owner, and status is 'storing' (not yet on disk), 'queued' or 'refused'.

import { createSelector, createSlice } from '@reduxjs/toolkit'

const selectEditsOfSlice = (state) => state.edits

export const editQueueSlice = createSlice({
  name: 'editQueue',
  initialState: { edits: [] },
  reducers: {
    editsUpserted (state, { payload: edits }) {
      const operationIds = new Set(edits.map((edit) => edit.operationId))
      state.edits = [...state.edits.filter((edit) => !operationIds.has(edit.operationId)), ...edits]
        .sort((first, second) => first.queuedAtMs - second.queuedAtMs)
    },
    editRemoved (state, { payload: operationId }) {
      state.edits = state.edits.filter((edit) => edit.operationId !== operationId)
    }
  },
  selectors: {
    selectEdits: selectEditsOfSlice,
    selectUnsentEditCount: (state) => state.edits.length,
    selectPendingEdits: createSelector(selectEditsOfSlice, (edits) => edits.filter((edit) => edit.status !== 'refused')),
    selectRefusedEdits: createSelector(selectEditsOfSlice, (edits) => edits.filter((edit) => edit.status === 'refused'))
  }
})

export const { editsUpserted, editRemoved } = editQueueSlice.actions
export const { selectEdits, selectUnsentEditCount, selectPendingEdits, selectRefusedEdits } = editQueueSlice.selectors
