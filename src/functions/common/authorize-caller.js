// Decides who may run a callable.

import { getBoothPath } from '#shared/documents/paths.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'
import { hasVenueFeatures } from '#shared/plans/plans.js'

import { fetchDocuments } from './documents.js'

function createPermissionError (message) {
  return createCodedError({ code: ERROR_CODES.PERMISSION_DENIED, message })
}

// Claims alone do not prove membership: a removed staff member's token stays valid for up to an hour.
async function fetchMemberBooth ({ firestore, caller }) {
  const { uid, boothId, role } = caller
  const [booth, membership] = await fetchDocuments(firestore, [
    firestore.doc(getBoothPath(boothId)),
    firestore.doc(getBoothPath(boothId, 'staffMembers', uid))
  ])
  if (!booth || membership?.status !== 'active' || membership.role !== role) {
    throw createPermissionError(`uid=${uid} has no active membership in boothId=${boothId}`)
  }
  if (role === 'staff' && !hasVenueFeatures(booth)) {
    throw createPermissionError(`staff access to boothId=${boothId} is suspended on plan=${booth.plan}`)
  }
  return booth
}

/**
 * Returns the caller, or throws. access is 'guest' (any signed-in user), 'account' (not anonymous), 'member' or
 * 'owner'. For the last two, `caller.booth` is the booth document.
 */
export async function authorizeCaller ({ context, auth, access }) {
  if (!auth) throw createCodedError({ code: ERROR_CODES.UNAUTHENTICATED, message: 'request has no ID token' })

  const { uid, token } = auth
  const caller = {
    uid,
    email: token.email?.toLowerCase() ?? null,
    isEmailVerified: token.email_verified === true,
    authTimeMs: token.auth_time * 1000,
    boothId: token.boothId ?? null,
    role: token.role ?? null
  }
  if (access === 'guest') return caller

  if (!caller.email) throw createPermissionError(`access=${access} is denied to anonymous uid=${uid}`)
  if (access === 'account') return caller

  const allowedRoles = access === 'member' ? ['owner', 'staff'] : ['owner']
  if (!allowedRoles.includes(caller.role)) throw createPermissionError(`access=${access} is denied to role=${caller.role}`)
  return { ...caller, booth: await fetchMemberBooth({ firestore: context.firestore, caller }) }
}
