// Which tickets are due, and the thunks that print them.

import { createSelector } from '@reduxjs/toolkit'

import { encodeTicket } from '#booth/printer/encode-ticket.js'
import { sendToPrinter } from '#booth/printer/send-to-printer.js'
import { getTestTicketSections, getTicketSections } from '#booth/printer/ticket-sections.js'
import { hasVenueFeatures } from '#shared/plans/plans.js'

import { selectBooth } from './account.js'
import { selectRecordById } from './crate.js'
import {
  printerPaired, printerTestFailed, selectIsPrinterFailing, selectPrinter, selectTicketStatuses, ticketFailed,
  ticketPrinted, ticketStarted
} from './printer.js'
import { selectWaitingCues } from './queue.js'
import { showError } from './show-error.js'

export function selectPrinterStatus (state) {
  const booth = selectBooth(state)
  if (booth?.type !== 'venue') return 'needsVenue'
  if (!hasVenueFeatures(booth)) return 'needsPro'
  if (!selectPrinter(state)) return 'unpaired'
  return selectIsPrinterFailing(state) ? 'failing' : 'ready'
}

export function selectCanPrint (state) {
  return ['ready', 'failing'].includes(selectPrinterStatus(state))
}

/** The waiting cues that get a ticket. The operator's own cues need none. */
export const selectTicketCues = createSelector(
  [selectCanPrint, selectWaitingCues],
  (canPrint, waitingCues) => waitingCues.filter((cue) => canPrint && cue.guestId)
)

export const selectUnprintedCueIds = createSelector(
  [selectTicketCues, selectTicketStatuses],
  (cues, ticketStatuses) => cues.map((cue) => cue.id).filter((cueId) => ticketStatuses[cueId] === 'unprinted')
)

/** A printer accepts one connection at a time, so this is null while a ticket is printing. */
export const selectNextTicketCue = createSelector([selectTicketCues, selectTicketStatuses], (cues, ticketStatuses) => {
  if (Object.values(ticketStatuses).includes('printing')) return null
  return cues.find((cue) => ticketStatuses[cue.id] === 'queued') ?? null
})

function printSections ({ adapters, printer, sections }) {
  const bytes = encodeTicket({ sections, paperWidthMm: printer.paperWidthMm })
  return sendToPrinter({ printerSocket: adapters.printerSocket, printer, bytes })
}

export function printNextTicket () {
  return async (dispatch, getState, { adapters, i18n }) => {
    const state = getState()
    const cue = selectNextTicketCue(state)
    if (!cue) return

    dispatch(ticketStarted(cue.id))
    try {
      const shelfLocation = selectRecordById(state, cue.recordId)?.shelfLocation
      const sections = getTicketSections({ t: i18n.t, boothName: selectBooth(state).name, cue, shelfLocation })
      await printSections({ adapters, printer: selectPrinter(state), sections })
      dispatch(ticketPrinted(cue.id))
    } catch (error) {
      dispatch(ticketFailed())
      dispatch(showError(error))
    }
  }
}

/** Prints a test ticket, and keeps the printer only if it accepts the ticket. */
export function pairPrinter ({ host, port, paperWidthMm, hasStatusReplies = null }) {
  return async (dispatch, getState, { adapters, i18n }) => {
    const printer = { host, port, paperWidthMm, hasStatusReplies }
    const sections = getTestTicketSections({ t: i18n.t, boothName: selectBooth(getState()).name, nowMs: Date.now() })
    const capabilities = await printSections({ adapters, printer, sections })
    dispatch(printerPaired({ printer: { ...printer, ...capabilities }, waitingCues: selectWaitingCues(getState()) }))
  }
}

export function testPairedPrinter () {
  return (dispatch, getState) => dispatch(pairPrinter(selectPrinter(getState()))).catch((error) => {
    dispatch(printerTestFailed())
    throw error
  })
}
