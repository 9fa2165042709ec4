// Passes several cues at once.

import { fetchDocuments, fetchQueryDocuments } from '#functions/common/documents.js'
import { getBoothRefs, runBoothTransaction } from '#functions/sessions/booth-transaction.js'

import { cancelWaitingCue, getWaitingCuesQuery } from './queue.js'

/** Passes each waiting cue that shouldPassCue accepts. Idempotent. The transaction locks only those cues. */
export async function passWaitingCues ({ context, boothId, passReason, shouldPassCue }) {
  const refs = getBoothRefs({ context, boothId })
  const waitingCues = await fetchQueryDocuments(getWaitingCuesQuery(refs))
  const cueRefs = waitingCues.filter(shouldPassCue).map((cue) => refs.cues.doc(cue.id))
  if (cueRefs.length === 0) return

  await runBoothTransaction({ context, boothId }, async (scope) => {
    for (const cue of await fetchDocuments(scope.transaction, cueRefs)) {
      if (cue.status === 'waiting') cancelWaitingCue({ scope, cue, cueChanges: { status: 'passed', passReason } })
    }
  })
}
