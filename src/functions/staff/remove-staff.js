// Frees a staff seat: cancels its invite, or ends the membership that the invite became.

import { clearClaims, getAccountRef } from '#functions/booths/accounts.js'
import { fetchQueryDocuments } from '#functions/common/documents.js'

import { getStaffMembersRef } from './staff-members.js'

/** Works on every plan, so that the owner of a downgraded booth can remove suspended staff. */
export async function removeStaff ({ context, caller, input: { inviteId } }) {
  const membersRef = getStaffMembersRef({ context, boothId: caller.boothId })
  await context.firestore.runTransaction(async (transaction) => {
    const [member] = await fetchQueryDocuments(membersRef.where('inviteId', '==', inviteId), transaction)
    if (member?.status === 'invited') {
      transaction.delete(membersRef.doc(member.id))
    } else if (member?.status === 'active') {
      // Cleared before the commit: after it the user may join another booth, whose claims must not be overwritten.
      await clearClaims({ context, uid: member.userId })
      transaction.update(membersRef.doc(member.id), { status: 'removed' })
      transaction.delete(getAccountRef({ context, uid: member.userId }))
    }
  })
}
