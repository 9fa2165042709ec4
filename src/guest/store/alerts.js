// The alerts that wait to be shown, oldest first. An alert is `{ id, kind, ... }`: see alert-card.jsx.

import { createSlice, nanoid } from '@reduxjs/toolkit'

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState: [],
  reducers: {
    /** Replaces an earlier alert of the same kind, so that five cues passed at the end of a night make one alert. */
    alertAdded: {
      prepare: (alert) => ({ payload: { ...alert, id: nanoid() } }),
      reducer: (state, { payload }) => [...state.filter((alert) => alert.kind !== payload.kind), payload]
    },
    alertDismissed: (state, { payload: alertId }) => state.filter((alert) => alert.id !== alertId),
    cueAlertsDismissed: (state, { payload: cueId }) => state.filter((alert) => alert.cue?.id !== cueId)
  },
  selectors: {
    selectAlerts: (state) => state
  }
})

export const { alertAdded, alertDismissed, cueAlertsDismissed } = alertsSlice.actions
export const { selectAlerts } = alertsSlice.selectors
