// The running list of a scanning session, newest first. A scan is `{ barcode, status, recordId? }`, and its status is
// 'queued' until addRecordByBarcode settles it.

import { useCallback, useEffect, useRef, useState } from 'react'
import { useDispatch, useSelector, useStore } from 'react-redux'

import { addRecordByBarcode, selectRecordByBarcode } from '#booth/store/barcode-records.js'
import { selectIsOnline } from '#booth/store/connection.js'
import { parseBarcode } from '#shared/crate/barcode.js'

import { useServices } from './use-services.js'

// The camera reports a barcode on every frame. It counts again only after it has been out of view for this long.
const RESCAN_DELAY_MS = 3000

export function useBarcodeScans () {
  const dispatch = useDispatch()
  const store = useStore()
  const { haptics } = useServices().adapters
  const isOnline = useSelector(selectIsOnline)
  const [scans, setScans] = useState([])
  const detectionTimesRef = useRef(new Map())

  // One lookup at a time, oldest first. Offline, scans wait in the list.
  const nextBarcode = isOnline ? scans.filter((scan) => scan.status === 'queued').at(-1)?.barcode : undefined
  useEffect(() => {
    if (!nextBarcode) return
    dispatch(addRecordByBarcode(nextBarcode)).then((result) => {
      if (result.status !== 'added') haptics.playHaptic('warning')
      setScans((current) => current.map((scan) => scan.barcode === nextBarcode && scan.status === 'queued' ? { ...scan, ...result } : scan))
    })
  }, [dispatch, haptics, nextBarcode])

  const removeScan = useCallback((barcode) => setScans((current) => current.filter((scan) => scan.barcode !== barcode)), [])

  const addScan = useCallback((barcode) => {
    const record = selectRecordByBarcode(store.getState(), barcode)
    haptics.playHaptic(record ? 'warning' : 'success')
    setScans((current) => {
      // A sleeve that passes the camera twice keeps its "added" row, and with it the Undo.
      const addedScan = current.find((scan) => scan.status === 'added' && scan.recordId === record?.id)
      const scan = addedScan ?? { barcode, status: record ? 'duplicate' : 'queued', recordId: record?.id }
      return [scan, ...current.filter((other) => other.barcode !== scan.barcode)]
    })
  }, [store, haptics])

  function handleDetection (text) {
    const barcode = parseBarcode(text)
    if (!barcode) return
    const elapsedMs = Date.now() - (detectionTimesRef.current.get(barcode) ?? 0)
    detectionTimesRef.current.set(barcode, Date.now())
    if (elapsedMs > RESCAN_DELAY_MS) addScan(barcode)
  }

  return { scans, addScan, removeScan, handleDetection }
}
