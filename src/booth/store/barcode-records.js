// Adds the record of a scanned barcode.

import { ERROR_CODES, getErrorCode } from '#shared/error-codes.js'

import { addRecord } from './crate-edits.js'
import { selectRecords } from './crate.js'
import { scanLookedUp, selectIsScannerOpen, selectIsScanQueued } from './scans.js'
import { showError } from './show-error.js'

// For a match that lacks a provider's answer. The server looks the record up again, and replaces only what it filled in.
const INCOMPLETE_MATCH_FIELDS = { year: null, tracks: [], aliases: [], enrichmentStatus: 'pending' }

export function selectRecordByBarcode (state, barcode) {
  return selectRecords(state).find((record) => record.barcode === barcode)
}

/** Away from the scanner, a haptic or an error would interrupt other work with no visible cause. */
function reportScanResult ({ error, ...scan }) {
  return (dispatch, getState, { adapters }) => {
    dispatch(scanLookedUp(scan))
    if (scan.status === 'added' || !selectIsScannerOpen(getState())) return
    adapters.haptics.playHaptic('warning')
    if (error) dispatch(showError(error))
  }
}

export function lookUpScan (barcode) {
  return async (dispatch, getState, { backend }) => {
    const reportResult = (result) => dispatch(reportScanResult({ barcode, ...result }))
    try {
      const { album, isComplete } = await backend.callFunction('lookUpAlbum', { barcode })
      // The owner can remove the scan or sign out during the lookup.
      if (!selectIsScanQueued(getState(), barcode)) return
      if (!album) return reportResult({ status: 'unmatched' })

      const fields = { ...album, source: 'barcode', ...(isComplete ? { enrichmentStatus: 'matched' } : INCOMPLETE_MATCH_FIELDS) }
      reportResult({ status: 'added', recordId: await dispatch(addRecord({ fields })) })
    } catch (error) {
      const isDuplicate = getErrorCode(error) === ERROR_CODES.DUPLICATE_RECORD
      reportResult(isDuplicate ? { status: 'duplicate', recordId: error.details.recordId } : { status: 'failed', error })
    }
  }
}
