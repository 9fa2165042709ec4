// A booth's `staffMembers`. A document's id is its inviteId while it is an open invite, and the uid once accepted.

import { getBoothPath } from '#shared/documents/paths.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'
import { hasVenueFeatures } from '#shared/plans/plans.js'

export function getStaffMembersRef ({ context, boothId }) {
  return context.firestore.collection(getBoothPath(boothId, 'staffMembers'))
}

export function assertStaffAvailable (booth) {
  if (hasVenueFeatures(booth)) return
  throw createCodedError({ code: ERROR_CODES.STAFF_UNAVAILABLE, message: `type=${booth.type} on plan=${booth.plan} has no staff accounts` })
}
