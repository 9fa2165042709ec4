// A night in a known state.

import { cueRecord } from './cues.js'

/** Cues each of recordIds as a new guest, in order. Returns the cue ids. */
export async function cueRecords ({ boothId, recordIds }) {
  const cueIds = []
  for (const recordId of recordIds) cueIds.push((await cueRecord({ boothId, recordId })).cueId)
  return cueIds
}

/** Cues and plays each of recordIds in order, leaving the last one playing. */
export async function playRecords ({ boothId, ownerClient, recordIds }) {
  for (const cueId of await cueRecords({ boothId, recordIds })) await ownerClient.playCue({ cueId })
}
