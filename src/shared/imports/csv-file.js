// What the app and the server both know about a crate CSV file.

import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

export const MAX_CSV_BYTES = 5 * 1024 * 1024
export const MAX_CSV_ROW_COUNT = 20_000
export const MAX_CSV_COLUMN_COUNT = 100

export const REQUIRED_CSV_FIELDS = ['artist', 'title']
export const CSV_FIELDS = [...REQUIRED_CSV_FIELDS, 'year', 'genre', 'bpm', 'shelfLocation', 'barcode', 'discogsId']

/** The encodings that the owner can choose when the detected one is wrong. */
export const CSV_ENCODINGS = ['UTF-8', 'CP949', 'Shift_JIS', 'EUC-JP', 'Windows-1252', 'Macintosh', 'UTF-16']

export function assertFileSize (byteCount) {
  if (byteCount === 0) throw createCodedError({ code: ERROR_CODES.FILE_EMPTY, message: 'file has byteCount=0' })
  if (byteCount > MAX_CSV_BYTES) {
    throw createCodedError({ code: ERROR_CODES.FILE_TOO_LARGE, message: `byteCount=${byteCount} exceeds MAX_CSV_BYTES=${MAX_CSV_BYTES}` })
  }
}

/** columnMapping maps a name in CSV_FIELDS to a 0-based column index, and omits the fields that are not imported. */
export function hasRequiredColumns (columnMapping) {
  return REQUIRED_CSV_FIELDS.every((field) => field in columnMapping)
}

/** Returns columnMapping with field read from columnIndex, or unmapped for null. A column feeds one field. */
export function assignColumn ({ columnMapping, field, columnIndex }) {
  const otherEntries = Object.entries(columnMapping).filter(([otherField, otherIndex]) => otherField !== field && otherIndex !== columnIndex)
  return Object.fromEntries(columnIndex === null ? otherEntries : [...otherEntries, [field, columnIndex]])
}
