// Decides whether two records are the same album, on the phone and on the server.

import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

import { parseBarcode } from './barcode.js'
import { getRecordKey } from './record-key.js'

export const PROVIDER_ID_FIELDS = ['appleAlbumId', 'deezerAlbumId', 'discogsId']

/**
 * Returns the one of records that fields duplicate, or undefined: a record with the same barcode or provider id, else
 * one with the same artist and title. Two known years that differ tell self-titled albums apart.
 */
export function getDuplicateRecord ({ records, fields }) {
  const barcode = parseBarcode(fields.barcode ?? '')
  const recordKey = fields.recordKey ?? getRecordKey(fields)
  const hasOtherYear = (record) => Boolean(record.year && fields.year) && record.year !== fields.year
  const knownIdFields = PROVIDER_ID_FIELDS.filter((field) => fields[field])
  const hasSameProviderId = (record) => knownIdFields.some((field) => record[field] === fields[field])

  return records.find((record) => barcode !== null && record.barcode === barcode) ??
    records.find(hasSameProviderId) ??
    records.find((record) => record.recordKey === recordKey && !hasOtherYear(record))
}

export function createDuplicateError (recordId) {
  return createCodedError({ code: ERROR_CODES.DUPLICATE_RECORD, message: `fields duplicate recordId=${recordId}`, details: { recordId } })
}
