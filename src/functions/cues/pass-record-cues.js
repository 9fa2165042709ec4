import { passWaitingCues } from './pass-waiting-cues.js'

/** Passes the waiting cues of deleted records. Call it after their tombstones commit, when no new cue can name them. */
export function passWaitingRecordCues ({ context, boothId, recordIds }) {
  const deletedRecordIds = new Set(recordIds)
  return passWaitingCues({ context, boothId, passReason: 'recordDeleted', shouldPassCue: (cue) => deletedRecordIds.has(cue.recordId) })
}
