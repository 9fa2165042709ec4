import { getErrorCode } from '#shared/error-codes.js'

/** Returns what the operator reads for error. An error's own message is for developers and is never shown. */
export function getErrorText ({ t, error }) {
  return t(`errors.${getErrorCode(error)}`)
}
