// The scanner screen's side of the scan queue: it lists scans and adds to them. use-scan-queue.js looks them up.

import { useCallback, useEffect, useRef } from 'react'
import { useDispatch, useSelector, useStore } from 'react-redux'

import { selectRecordByBarcode } from '#booth/store/barcode-records.js'
import { barcodeScanned, scannerClosed, scannerOpened, scanRemoved, selectScans } from '#booth/store/scans.js'
import { parseBarcode } from '#shared/crate/barcode.js'

import { useServices } from './use-services.js'

// The camera reports a barcode on every frame. It counts again only after it has been out of view for this long.
const RESCAN_DELAY_MS = 3000

export function useBarcodeScans () {
  const dispatch = useDispatch()
  const store = useStore()
  const { haptics } = useServices().adapters
  const scans = useSelector(selectScans)
  const detectionTimesRef = useRef(new Map())

  useEffect(() => {
    dispatch(scannerOpened())
    return () => { dispatch(scannerClosed()) }
  }, [dispatch])

  const removeScan = useCallback((barcode) => dispatch(scanRemoved(barcode)), [dispatch])

  const addScan = useCallback((barcode) => {
    const record = selectRecordByBarcode(store.getState(), barcode)
    haptics.playHaptic(record ? 'warning' : 'success')
    dispatch(barcodeScanned({ barcode, recordId: record?.id }))
  }, [dispatch, store, haptics])

  function handleDetection (text) {
    const barcode = parseBarcode(text)
    if (!barcode) return
    const elapsedMs = Date.now() - (detectionTimesRef.current.get(barcode) ?? 0)
    detectionTimesRef.current.set(barcode, Date.now())
    if (elapsedMs > RESCAN_DELAY_MS) addScan(barcode)
  }

  return { scans, addScan, removeScan, handleDetection }
}
