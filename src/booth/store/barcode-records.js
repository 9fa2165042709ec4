// Adds a record from its barcode.

import { ERROR_CODES, getErrorCode } from '#shared/error-codes.js'

import { addRecord } from './crate-edits.js'
import { selectRecords } from './crate.js'
import { scanLookedUp } from './scans.js'
import { showError } from './show-error.js'

export function selectRecordByBarcode (state, barcode) {
  return selectRecords(state).find((record) => record.barcode === barcode)
}

/** Resolves to `{ status, recordId? }`, where status is 'added', 'duplicate', 'unmatched' or 'failed'. */
export function addRecordByBarcode (barcode) {
  return async (dispatch, getState, { backend }) => {
    try {
      const { album } = await backend.callFunction('lookUpAlbum', { barcode })
      if (!album) return { status: 'unmatched' }
      const recordId = await dispatch(addRecord({ fields: { ...album, source: 'barcode', enrichmentStatus: 'matched' } }))
      return { status: 'added', recordId }
    } catch (error) {
      if (getErrorCode(error) === ERROR_CODES.DUPLICATE_RECORD) return { status: 'duplicate', recordId: error.details.recordId }
      dispatch(showError(error))
      return { status: 'failed' }
    }
  }
}

export function lookUpScan (barcode) {
  return async (dispatch) => dispatch(scanLookedUp({ barcode, ...await dispatch(addRecordByBarcode(barcode)) }))
}
