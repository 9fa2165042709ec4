import { getErrorCode } from '#shared/error-codes.js'

/** Resolves with 'OK' when request resolves, and with its error code when it rejects. */
export function getResultCode (request) {
  return request.then(() => 'OK', getErrorCode)
}
