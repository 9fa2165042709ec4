// The scanned barcodes, newest first. A scan is `{ barcode, status, recordId? }`. Its status is 'queued' until a lookup
// makes it 'added', 'duplicate', 'unmatched' or 'failed'.

import { createSlice } from '@reduxjs/toolkit'

function isUnsettled (scan) {
  return scan.status === 'queued' || scan.status === 'failed'
}

export const scansSlice = createSlice({
  name: 'scans',
  initialState: { isLoaded: false, isScannerOpen: false, scans: [] },
  reducers: {
    scansRestored (state, { payload }) {
      const storedScans = Array.isArray(payload?.scans) ? payload.scans : []
      state.scans.push(...storedScans.filter((stored) => stored?.barcode && !state.scans.some((scan) => scan.barcode === stored.barcode)))
      state.isLoaded = true
    },
    barcodeScanned (state, { payload: { barcode, recordId } }) {
      // A sleeve that passes the camera twice keeps its "added" row, and with it the Undo.
      const addedScan = state.scans.find((scan) => scan.status === 'added' && scan.recordId === recordId)
      const scan = addedScan ?? { barcode, status: recordId ? 'duplicate' : 'queued', recordId }
      state.scans = [scan, ...state.scans.filter((other) => other.barcode !== scan.barcode)]
    },
    scanLookedUp (state, { payload }) {
      state.scans = state.scans.map((scan) => scan.barcode === payload.barcode && scan.status === 'queued' ? payload : scan)
    },
    scanRemoved (state, { payload: barcode }) {
      state.scans = state.scans.filter((scan) => scan.barcode !== barcode)
    },
    failedScansRequeued (state) {
      for (const scan of state.scans) {
        if (scan.status === 'failed') scan.status = 'queued'
      }
    },
    scannerOpened (state) { state.isScannerOpen = true },
    // A scan that settles after this stays listed, so that the owner sees its result on the next visit.
    scannerClosed (state) {
      state.isScannerOpen = false
      state.scans = state.scans.filter(isUnsettled)
    }
  },
  selectors: {
    selectScans: (state) => state.scans,
    selectAreScansLoaded: (state) => state.isLoaded,
    selectIsScannerOpen: (state) => state.isScannerOpen,
    selectIsScanQueued: (state, barcode) => state.scans.some((scan) => scan.barcode === barcode && scan.status === 'queued'),
    selectOldestQueuedBarcode: (state) => state.scans.filter((scan) => scan.status === 'queued').at(-1)?.barcode,
    selectUnsettledScanCount: (state) => state.scans.filter(isUnsettled).length
  }
})

export const { scansRestored, barcodeScanned, scanLookedUp, scanRemoved, failedScansRequeued, scannerOpened, scannerClosed } = scansSlice.actions
export const {
  selectScans, selectAreScansLoaded, selectIsScannerOpen, selectIsScanQueued, selectOldestQueuedBarcode, selectUnsettledScanCount
} = scansSlice.selectors
