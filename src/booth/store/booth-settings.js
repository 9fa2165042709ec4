// Writes the free settings of the booth document, which the security rules open to its owner.

import { getBoothPath } from '#shared/documents/paths.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

import { selectBoothId } from './account.js'
import { selectIsOnline } from './connection.js'

export function updateBoothSettings (fields) {
  return async (dispatch, getState, { backend }) => {
    // Firestore would hold an offline write in memory without settling it, and lose it when the app closes.
    if (!selectIsOnline(getState())) throw createCodedError({ code: ERROR_CODES.NETWORK_UNAVAILABLE, message: 'isOnline=false' })
    await backend.updateDocument({ path: getBoothPath(selectBoothId(getState())), fields })
  }
}
