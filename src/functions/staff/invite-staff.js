// Reserves a staff seat for an email address.

import { fetchDocument, fetchQueryDocuments } from '#functions/common/documents.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'
import { MAX_STAFF_COUNT } from '#shared/plans/plans.js'

import { assertStaffAvailable, getStaffMembersRef } from './staff-members.js'

/** members are the owner, the active staff and the open invites. */
function assertSeatAvailable ({ members, email }) {
  if (members.some((member) => member.invitedEmail === email)) {
    throw createCodedError({ code: ERROR_CODES.ALREADY_INVITED, message: 'email already has a membership or an open invite' })
  }
  const staffCount = members.filter((member) => member.role === 'staff').length
  if (staffCount >= MAX_STAFF_COUNT) {
    throw createCodedError({ code: ERROR_CODES.STAFF_LIMIT_REACHED, message: `staffCount=${staffCount} has reached MAX_STAFF_COUNT=${MAX_STAFF_COUNT}` })
  }
}

export async function inviteStaff ({ context, caller, input: { inviteId, email } }) {
  const { boothId } = caller
  const membersRef = getStaffMembersRef({ context, boothId })
  assertStaffAvailable(caller.booth)

  await context.firestore.runTransaction(async (transaction) => {
    const members = await fetchQueryDocuments(membersRef.where('status', 'in', ['invited', 'active']), transaction)
    const isRetry = members.some((member) => member.inviteId === inviteId && member.invitedEmail === email)
    if (isRetry) return

    assertSeatAvailable({ members, email })
    if (await fetchDocument(transaction, membersRef.doc(inviteId))) {
      throw createCodedError({ code: ERROR_CODES.ID_CONFLICT, message: `inviteId=${inviteId} is in use` })
    }
    transaction.create(membersRef.doc(inviteId), {
      boothId, inviteId, userId: null, role: 'staff', invitedEmail: email, status: 'invited', invitedAt: new Date(context.getNowMs())
    })
  })
}
