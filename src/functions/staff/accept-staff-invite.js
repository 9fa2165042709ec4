// The invitee's side: finding the invites to their email, and accepting one.

import { assertUserExists, createAccountHasBoothError, getAccountRef } from '#functions/booths/accounts.js'
import { fetchDocuments, fetchQueryDocuments } from '#functions/common/documents.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

import { assertStaffAvailable, getStaffMembersRef } from './staff-members.js'

const MAX_LISTED_INVITE_COUNT = 50

/** Anyone can sign up with any address, so only a verified one proves that the invite is the caller's. */
function assertEmailVerified (caller) {
  if (caller.isEmailVerified) return
  throw createCodedError({ code: ERROR_CODES.EMAIL_NOT_VERIFIED, message: `uid=${caller.uid} has email_verified=false` })
}

/**
 * Returns `{ invites: [{ boothId, inviteId, boothName }] }`. An accepted invite stays listed until the caller's token
 * has its claims, so that an acceptance interrupted before that step can be repeated.
 */
export async function fetchStaffInvites ({ context, caller }) {
  const { firestore } = context
  assertEmailVerified(caller)

  const members = await fetchQueryDocuments(
    firestore.collectionGroup('staffMembers').where('invitedEmail', '==', caller.email).limit(MAX_LISTED_INVITE_COUNT)
  )
  const seats = members.filter(({ role, status, boothId }) => role === 'staff' && status !== 'removed' && boothId !== caller.boothId)
  const booths = await fetchDocuments(firestore, seats.map(({ boothId }) => firestore.doc(getBoothPath(boothId))))
  const invites = seats.map(({ boothId, inviteId }, index) => ({ boothId, inviteId, boothName: booths[index]?.name }))
  return { invites: invites.filter((invite) => invite.boothName) }
}

export async function acceptStaffInvite ({ context, caller, input: { boothId, inviteId } }) {
  const { firestore, auth } = context
  const { uid, email } = caller
  const accountRef = getAccountRef({ context, uid })
  const membersRef = getStaffMembersRef({ context, boothId })
  assertEmailVerified(caller)
  await assertUserExists({ context, uid })

  await firestore.runTransaction(async (transaction) => {
    const [account, booth, invite] = await fetchDocuments(transaction, [accountRef, firestore.doc(getBoothPath(boothId)), membersRef.doc(inviteId)])
    const isRetry = account?.boothId === boothId && account.role === 'staff'
    if (isRetry) return

    if (account) throw createAccountHasBoothError(account)
    if (!booth || invite?.status !== 'invited' || invite.invitedEmail !== email) {
      throw createCodedError({ code: ERROR_CODES.INVITE_NOT_FOUND, message: `inviteId=${inviteId} is not an open invite for uid=${uid}` })
    }
    assertStaffAvailable(booth)

    transaction.delete(membersRef.doc(inviteId))
    transaction.set(membersRef.doc(uid), {
      boothId, inviteId, userId: uid, role: 'staff', invitedEmail: email, status: 'active', invitedAt: new Date(invite.invitedAt)
    })
    transaction.create(accountRef, { boothId, role: 'staff' })
  })

  await auth.setCustomUserClaims(uid, { boothId, role: 'staff' })
}
