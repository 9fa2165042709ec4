// The cues of the active session, with this device's unconfirmed changes laid over them.

import { createSelector, createSlice, original } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'

import { sortQueueEntries } from '#shared/queue/queue-order.js'

/** A change is settled once the server's cue no longer has the values that the change started from. */
function isChangePending ({ change, cuesById }) {
  return Object.entries(change.baseFields).every(([name, value]) => cuesById[change.cueId]?.[name] === value)
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState: { isLoaded: false, cuesById: {}, pendingChanges: [] },
  reducers: {
    cuesReceived (state, { payload: cues }) {
      const { cuesById: previousCuesById, pendingChanges } = original(state)
      // An unchanged cue keeps its identity, so that its row does not render again.
      const cuesById = Object.fromEntries(cues.map((cue) => (
        [cue.id, shallowEqual(cue, previousCuesById[cue.id]) ? previousCuesById[cue.id] : cue]
      )))
      return { isLoaded: true, cuesById, pendingChanges: pendingChanges.filter((change) => isChangePending({ change, cuesById })) }
    },
    changeStarted (state, { payload: { actionId, cueId, fields } }) {
      const cue = state.cuesById[cueId]
      if (!cue) return
      const baseFields = Object.fromEntries(Object.keys(fields).map((name) => [name, cue[name]]))
      state.pendingChanges.push({ actionId, cueId, fields, baseFields })
    },
    actionEnded (state, { payload: actionId }) {
      state.pendingChanges = state.pendingChanges.filter((change) => change.actionId !== actionId)
    }
  }
})

export const { cuesReceived, changeStarted, actionEnded } = queueSlice.actions

export const selectIsQueueLoaded = (state) => state.queue.isLoaded

export const selectSessionCues = createSelector(
  [(state) => state.queue.cuesById, (state) => state.queue.pendingChanges],
  (serverCuesById, pendingChanges) => {
    const cuesById = { ...serverCuesById }
    for (const { cueId, fields } of pendingChanges) cuesById[cueId] = { ...cuesById[cueId], ...fields }
    return Object.values(cuesById)
  }
)

export const selectWaitingCues = createSelector([selectSessionCues], (cues) => {
  const queueEntries = cues.filter((cue) => cue.status === 'waiting').map((cue) => ({ cueId: cue.id, order: cue.order, cue }))
  return sortQueueEntries(queueEntries).map((entry) => entry.cue)
})

export const selectWaitingCount = (state) => selectWaitingCues(state).length

export const selectPlayingCue = createSelector([selectSessionCues], (cues) => cues.find((cue) => cue.status === 'playing') ?? null)
