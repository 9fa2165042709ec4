// The fields of a guest's document that the booth sets.

import { fetchDocument } from '#functions/common/documents.js'
import { passWaitingCues } from '#functions/cues/pass-waiting-cues.js'
import { getBoothRefs } from '#functions/sessions/booth-transaction.js'

import { assertGuestExists } from './guest-document.js'

async function updateGuest ({ context, boothId, guestId, changes }) {
  const guestRef = getBoothRefs({ context, boothId }).guests.doc(guestId)
  assertGuestExists({ guest: await fetchDocument(context.firestore, guestRef), guestId })
  await guestRef.update(changes)
}

export function markThreadRead ({ context, caller, input }) {
  return updateGuest({ context, boothId: caller.boothId, guestId: input.guestId, changes: { boothUnreadCount: 0 } })
}

/** The mute commits first, so the guest cannot add a cue after their waiting ones are passed. */
export async function setGuestMuted ({ context, caller, input }) {
  const { boothId } = caller
  const { guestId, isMuted, shouldPassCues } = input
  await updateGuest({ context, boothId, guestId, changes: { isMuted } })
  if (isMuted && shouldPassCues) {
    await passWaitingCues({ context, boothId, passReason: 'operator', shouldPassCue: (cue) => cue.guestId === guestId })
  }
}
