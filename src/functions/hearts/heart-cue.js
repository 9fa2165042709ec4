// One heart per guest for the playing cue. It writes only its own document, so a whole room can heart at once.

import { fetchDocuments } from '#functions/common/documents.js'
import { assertCueExists, assertCueStatus } from '#functions/cues/cue-assertions.js'
import { runBoothTransaction } from '#functions/sessions/booth-transaction.js'

/** The read lock on the cue keeps a heart from committing after the final count, which is taken when the cue ends. */
export function heartCue ({ context, caller, input }) {
  const { boothId, cueId } = input
  return runBoothTransaction({ context, boothId }, async ({ transaction, refs, nowMs }) => {
    const heartRef = refs.getHearts(cueId).doc(caller.uid)
    const [cue, storedHeart] = await fetchDocuments(transaction, [refs.cues.doc(cueId), heartRef])
    if (storedHeart) return

    assertCueExists({ cue, cueId })
    assertCueStatus({ cue, expectedStatuses: ['playing'] })
    transaction.create(heartRef, { cueId, guestId: caller.uid, createdAt: new Date(nowMs) })
  })
}
