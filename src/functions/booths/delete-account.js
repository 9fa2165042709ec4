// Deletes the caller's account. An owner's booth is deleted with it.

import { fetchDocument } from '#functions/common/documents.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

import { deleteUser, getAccountRef } from './accounts.js'
import { deleteBooth } from './booth-deletion.js'

export const MAX_SIGN_IN_AGE_MS = 5 * 60_000

function assertRecentSignIn ({ context, caller }) {
  const signInAgeMs = context.getNowMs() - caller.authTimeMs
  if (signInAgeMs <= MAX_SIGN_IN_AGE_MS) return
  throw createCodedError({
    code: ERROR_CODES.REAUTHENTICATION_REQUIRED,
    message: `signInAgeMs=${signInAgeMs} exceeds MAX_SIGN_IN_AGE_MS=${MAX_SIGN_IN_AGE_MS}`
  })
}

/** Also deletes the memberships that ended earlier, since each holds the user's email. */
async function deleteStaffAccount ({ context, uid }) {
  const memberships = await context.firestore.collectionGroup('staffMembers').where('userId', '==', uid).get()
  const batch = context.firestore.batch().delete(getAccountRef({ context, uid }))
  for (const membership of memberships.docs) batch.delete(membership.ref)
  await batch.commit()
  await deleteUser({ context, uid })
}

export async function deleteAccount ({ context, caller }) {
  assertRecentSignIn({ context, caller })
  const account = await fetchDocument(context.firestore, getAccountRef({ context, uid: caller.uid }))
  if (account?.role === 'owner') await deleteBooth({ context, boothId: account.boothId })
  else await deleteStaffAccount({ context, uid: caller.uid })
}
