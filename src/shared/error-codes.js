// Every refusal carries one of these codes. An error's message is for developers; each app translates the code.

const CODE_NAMES = [
  // Any call
  'UNKNOWN', 'NETWORK_UNAVAILABLE', 'UNAUTHENTICATED', 'PERMISSION_DENIED', 'INVALID_INPUT', 'PAYLOAD_TOO_LARGE',
  'RATE_LIMITED', 'ID_CONFLICT', 'STORAGE_FULL',
  // Accounts and booths
  'INVALID_CREDENTIALS', 'EMAIL_IN_USE', 'WEAK_PASSWORD', 'SIGN_IN_QUOTA_REACHED', 'REAUTHENTICATION_REQUIRED',
  'BOOTH_NOT_FOUND', 'ACCOUNT_HAS_BOOTH',
  // Cues
  'WINDOW_CLOSED', 'CAP_REACHED', 'DUPLICATE_CUE', 'ALREADY_PLAYED', 'GUEST_MUTED', 'GUEST_NOT_FOUND', 'QUEUE_FULL',
  'RECORD_NOT_OPEN', 'TRACK_NOT_FOUND', 'CUE_NOT_FOUND', 'CUE_STATUS_CHANGED', 'SESSION_ENDED',
  // Crate
  'RECORD_NOT_FOUND', 'DUPLICATE_RECORD', 'SET_NOT_FOUND', 'SET_TOO_LARGE', 'INVALID_BARCODE', 'PROVIDER_UNAVAILABLE',
  // Imports and images
  'IMPORT_NOT_FOUND', 'FILE_TOO_LARGE', 'TOO_MANY_ROWS', 'NOT_A_TEXT_FILE', 'FILE_EMPTY', 'COLUMN_MAPPING_REQUIRED',
  'INVALID_PLAYLIST_LINK', 'UNSUPPORTED_PLAYLIST', 'PLAYLIST_NOT_FOUND', 'PLAYLIST_PRIVATE', 'PLAYLIST_EMPTY',
  'PROVIDER_NOT_CONFIGURED', 'PROVIDER_QUOTA_REACHED', 'PROVIDER_AUTHORIZATION_FAILED', 'INVALID_IMAGE',
  'IMAGE_TOO_LARGE', 'IMAGE_NOT_FOUND',
  // Plans and staff
  'RECORD_LIMIT_REACHED', 'SET_LIMIT_REACHED', 'APPLE_IMPORT_LIMIT_REACHED', 'READ_ONLY_ON_FREE', 'PRO_REQUIRED',
  'PRODUCT_NOT_ALLOWED', 'PURCHASE_FAILED', 'STAFF_UNAVAILABLE', 'STAFF_LIMIT_REACHED', 'ALREADY_INVITED',
  'INVITE_NOT_FOUND', 'EMAIL_NOT_VERIFIED',
  // Hardware
  'PRINTER_UNREACHABLE', 'PRINTER_NOT_READY', 'MICROPHONE_UNAVAILABLE'
]

export const ERROR_CODES = Object.freeze(Object.fromEntries(CODE_NAMES.map((name) => [name, name])))

/** Builds an Error in the shape that a refused callable has on the client: `error.details.code`. */
export function createCodedError ({ code, message, details }) {
  return Object.assign(new Error(message), { details: { ...details, code } })
}

/** Returns the code of a coded error, or UNKNOWN for any other error. */
export function getErrorCode (error) {
  return ERROR_CODES[error?.details?.code] ?? ERROR_CODES.UNKNOWN
}
