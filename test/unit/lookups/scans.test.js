import { expect, test } from 'vitest'

import { barcodeScanned, failedScansRequeued, scannerClosed, scansRestored, scansSlice } from '#booth/store/scans.js'

const SCANS_OF_EVERY_STATUS = [
  'queued',
  'failed',
  'added',
  'duplicate',
  'unmatched'
].map((status, index) => ({ barcode: `barcode-${index}`, status }))

function reduceScans (...actions) {
  return actions.reduce(scansSlice.reducer, undefined).scans
}

test('closing the scanner keeps only the scans that still need a lookup', () => {
  const scans = reduceScans(scansRestored({ scans: SCANS_OF_EVERY_STATUS }), scannerClosed())

  expect(scans.map((scan) => scan.status)).toEqual(['queued', 'failed'])
})

test('failedScansRequeued queues only the failed scans', () => {
  const scans = reduceScans(scansRestored({ scans: SCANS_OF_EVERY_STATUS }), failedScansRequeued())

  expect(scans.map((scan) => scan.status)).toEqual(['queued', 'queued', 'added', 'duplicate', 'unmatched'])
})

test('a barcode scanned again before the stored scans load is listed once', () => {
  const scans = reduceScans(barcodeScanned({ barcode: 'barcode-1' }), scansRestored({ scans: SCANS_OF_EVERY_STATUS }))

  expect(scans).toHaveLength(SCANS_OF_EVERY_STATUS.length)
})

test.each([null, { scans: 'text' }, { scans: [null] }])('the stored value %j restores no scans', (value) => {
  expect(reduceScans(scansRestored(value))).toEqual([])
})
