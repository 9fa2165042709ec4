// Cues in a known state.

import { randomUUID } from 'node:crypto'

import { createGuestClient } from './backend.js'

/** Cues recordId as guestClient, or as a new guest. Other options are createCue's. Returns `{ cueId, guestClient }`. */
export async function cueRecord ({ guestClient = createGuestClient(), cueId = randomUUID(), ...input }) {
  await guestClient.createCue({ cueId, nickname: 'Mina', ...input })
  return { cueId, guestClient }
}
