// `accounts/{uid}` is `{ boothId, role }`. It holds an account to one booth, and the account's claims mirror it.

import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

/** A rejection handler for an Auth call whose user may already be deleted. */
function ignoreMissingUser (error) {
  if (error.code !== 'auth/user-not-found') throw error
}

export function getAccountRef ({ context, uid }) {
  return context.firestore.doc(`accounts/${uid}`)
}

export function createAccountHasBoothError (account) {
  return createCodedError({ code: ERROR_CODES.ACCOUNT_HAS_BOOTH, message: `uid=${account.id} belongs to boothId=${account.boothId}` })
}

/** A deleted user's token stays valid for up to an hour, and must not leave documents that have no user. */
export async function assertUserExists ({ context, uid }) {
  const user = await context.auth.getUser(uid).catch(ignoreMissingUser)
  if (!user) throw createCodedError({ code: ERROR_CODES.UNAUTHENTICATED, message: `uid=${uid} is deleted` })
}

export async function clearClaims ({ context, uid }) {
  await context.auth.setCustomUserClaims(uid, null).catch(ignoreMissingUser)
}

export async function deleteUser ({ context, uid }) {
  await context.auth.deleteUser(uid).catch(ignoreMissingUser)
}
