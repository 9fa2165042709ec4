// Sessions and cues in a known state.

import { randomUUID } from 'node:crypto'

import { sortQueueEntries } from '#shared/queue/queue-order.js'

import { createGuestClient, fetchBoothCollection, fetchBoothDocument } from './backend.js'
import { createOpenBooth } from './booths.js'

/** Cues recordId as guestClient, or as a new guest. Other options are createCue's. Returns `{ cueId, guestClient }`. */
export async function cueRecord ({ guestClient = createGuestClient(), cueId = randomUUID(), ...input }) {
  await guestClient.createCue({ cueId, nickname: 'Mina', ...input })
  return { cueId, guestClient }
}

/**
 * Creates an open booth in which cueCount guests have cued the first cueCount records, one each. Returns the result of
 * createOpenBooth with `sessionId` and `cues`, the results of cueRecord.
 */
export async function createBoothWithCues ({ cueCount = 0, recordCount = cueCount + 2, ...boothOptions } = {}) {
  const booth = await createOpenBooth({ recordCount, ...boothOptions })
  const { boothId, recordIds } = booth
  const cues = []
  for (const recordId of recordIds.slice(0, cueCount)) cues.push(await cueRecord({ boothId, recordId }))

  const { activeSessionId } = await fetchBoothDocument(boothId)
  return { ...booth, sessionId: activeSessionId, cues }
}

/** Returns the session's queue entries in the order that guests see. */
export async function fetchQueueEntries ({ boothId, sessionId }) {
  return sortQueueEntries(await fetchBoothCollection(boothId, 'sessions', sessionId, 'queueEntries'))
}
