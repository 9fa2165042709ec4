// The printer that this device paired, and the ticket status of each cue of one session. Both are stored on the
// device, so no reconnection or restart prints a cue twice.

import { createSlice } from '@reduxjs/toolkit'

// A cue older than this arrived while the app was away. Its ticket is offered instead of printed.
const MAX_AUTOMATIC_PRINT_AGE_MS = 2 * 60_000

function markPendingTicketsUnprinted (state) {
  for (const [cueId, status] of Object.entries(state.ticketStatuses)) {
    if (status === 'queued' || status === 'printing') state.ticketStatuses[cueId] = 'unprinted'
  }
}

function addTicket ({ state, cue, status }) {
  if (cue.sessionId !== state.sessionId) {
    state.sessionId = cue.sessionId
    state.ticketStatuses = {}
  }
  state.ticketStatuses[cue.id] ??= status
}

export const printerSlice = createSlice({
  name: 'printer',
  // printer is `{ host, port, paperWidthMm, hasStatusReplies }`.
  // A ticket's status is 'queued', 'printing', 'printed', 'unprinted' or 'skipped'.
  initialState: { isLoaded: false, printer: null, isFailing: false, sessionId: null, ticketStatuses: {} },
  reducers: {
    /** A ticket that was being sent when the app stopped may have printed, so only the operator sends it again. */
    printerRestored (state, { payload: storedState }) {
      Object.assign(state, storedState, { isLoaded: true, ticketStatuses: { ...storedState?.ticketStatuses } })
      markPendingTicketsUnprinted(state)
    },
    printerPaired (state, { payload: { printer, waitingCues } }) {
      state.printer = printer
      state.isFailing = false
      for (const cue of waitingCues) addTicket({ state, cue, status: 'skipped' })
    },
    printerUnpaired (state) {
      state.printer = null
      state.ticketStatuses = {}
    },
    printerTestFailed (state) { state.isFailing = true },
    cuesArrived (state, { payload: { cues, nowMs } }) {
      for (const cue of cues) addTicket({ state, cue, status: nowMs - cue.createdAt > MAX_AUTOMATIC_PRINT_AGE_MS ? 'unprinted' : 'queued' })
    },
    ticketsQueued (state, { payload: cueIds }) {
      for (const cueId of cueIds) state.ticketStatuses[cueId] = 'queued'
    },
    ticketsSkipped (state, { payload: cueIds }) {
      for (const cueId of cueIds) state.ticketStatuses[cueId] = 'skipped'
    },
    ticketStarted (state, { payload: cueId }) { state.ticketStatuses[cueId] = 'printing' },
    ticketPrinted (state, { payload: cueId }) {
      state.ticketStatuses[cueId] = 'printed'
      state.isFailing = false
    },
    /** The queued tickets fail with it, instead of each waiting for its own timeout. */
    ticketFailed (state) {
      markPendingTicketsUnprinted(state)
      state.isFailing = true
    }
  },
  selectors: {
    selectPrinter: (state) => state.printer,
    selectIsPrinterFailing: (state) => state.isFailing,
    selectTicketStatuses: (state) => state.ticketStatuses
  }
})

export const {
  printerRestored, printerPaired, printerUnpaired, printerTestFailed, cuesArrived, ticketsQueued, ticketsSkipped,
  ticketStarted, ticketPrinted, ticketFailed
} = printerSlice.actions
export const { selectPrinter, selectIsPrinterFailing, selectTicketStatuses } = printerSlice.selectors
