// Gives the errors of the Firebase client SDK the codes of error-codes.js.

import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

const CODES_BY_FIREBASE_CODE = {
  'auth/invalid-credential': ERROR_CODES.INVALID_CREDENTIALS,
  'auth/invalid-email': ERROR_CODES.INVALID_CREDENTIALS,
  'auth/user-not-found': ERROR_CODES.INVALID_CREDENTIALS,
  'auth/user-disabled': ERROR_CODES.INVALID_CREDENTIALS,
  'auth/wrong-password': ERROR_CODES.INVALID_CREDENTIALS,
  'auth/email-already-in-use': ERROR_CODES.EMAIL_IN_USE,
  'auth/weak-password': ERROR_CODES.WEAK_PASSWORD,
  'auth/too-many-requests': ERROR_CODES.SIGN_IN_QUOTA_REACHED,
  'auth/requires-recent-login': ERROR_CODES.REAUTHENTICATION_REQUIRED,
  'auth/network-request-failed': ERROR_CODES.NETWORK_UNAVAILABLE,
  // The SDK reports a failed fetch as "internal". A fault on our server has details.code, so it never gets here.
  'functions/internal': ERROR_CODES.NETWORK_UNAVAILABLE,
  'functions/unavailable': ERROR_CODES.NETWORK_UNAVAILABLE,
  'functions/deadline-exceeded': ERROR_CODES.NETWORK_UNAVAILABLE,
  'functions/resource-exhausted': ERROR_CODES.RATE_LIMITED,
  'functions/unauthenticated': ERROR_CODES.UNAUTHENTICATED,
  'permission-denied': ERROR_CODES.PERMISSION_DENIED,
  unavailable: ERROR_CODES.NETWORK_UNAVAILABLE
}

export function convertFirebaseError (error) {
  const code = error.details?.code ?? CODES_BY_FIREBASE_CODE[error.code] ?? ERROR_CODES.UNKNOWN
  return createCodedError({ code, message: error.message, details: error.details })
}

/** A rejection handler: `promise.catch(rethrowCodedError)`. */
export function rethrowCodedError (error) {
  throw convertFirebaseError(error)
}
