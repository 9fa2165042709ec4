// Prints each new cue on the printer that this device paired.

import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { getBoothStorageKey } from '#booth/storage/stored-values.js'
import { selectBoothId } from '#booth/store/account.js'
import { selectIsCrateLoaded } from '#booth/store/crate.js'
import { cuesArrived, printerRestored, printerSlice } from '#booth/store/printer.js'
import { printNextTicket, selectNextTicketCue, selectTicketCues } from '#booth/store/tickets.js'

import { useStoredSlice } from './use-stored-slice.js'

export function useTicketPrinting () {
  const dispatch = useDispatch()
  const boothId = useSelector(selectBoothId)
  const cues = useSelector(selectTicketCues)
  const nextCue = useSelector(selectNextTicketCue)
  const isCrateLoaded = useSelector(selectIsCrateLoaded)

  useStoredSlice({ key: getBoothStorageKey({ boothId, name: 'printer' }), slice: printerSlice, createRestoredAction: printerRestored })

  useEffect(() => {
    if (cues.length > 0) dispatch(cuesArrived({ cues, nowMs: Date.now() }))
  }, [dispatch, cues])

  // The shelf location comes from the crate.
  useEffect(() => {
    if (nextCue && isCrateLoaded) dispatch(printNextTicket())
  }, [dispatch, nextCue, isCrateLoaded])
}
