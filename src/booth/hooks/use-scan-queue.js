// Keeps scanned barcodes on disk, and looks them up one at a time whenever the app is online, on any screen.

import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { getBoothStorageKey } from '#booth/storage/stored-values.js'
import { selectBoothId } from '#booth/store/account.js'
import { lookUpScan } from '#booth/store/barcode-records.js'
import { selectIsOnline } from '#booth/store/connection.js'
import { selectIsCrateLoaded } from '#booth/store/crate.js'
import { failedScansRequeued, scansRestored, scansSlice, selectAreScansLoaded, selectOldestQueuedBarcode } from '#booth/store/scans.js'

import { useStoredSlice } from './use-stored-slice.js'

// The duplicate check and the plan limit read the crate.
function selectCanLookUp (state) {
  return selectIsOnline(state) && selectAreScansLoaded(state) && selectIsCrateLoaded(state)
}

export function useScanQueue () {
  const dispatch = useDispatch()
  const boothId = useSelector(selectBoothId)
  const canLookUp = useSelector(selectCanLookUp)
  const barcode = useSelector(selectOldestQueuedBarcode)

  useStoredSlice({ key: getBoothStorageKey({ boothId, name: 'scans' }), slice: scansSlice, createRestoredAction: scansRestored })

  // A lookup also fails when the connection drops before the app has noticed.
  useEffect(() => {
    if (canLookUp) dispatch(failedScansRequeued())
  }, [dispatch, canLookUp])

  useEffect(() => {
    if (canLookUp && barcode) dispatch(lookUpScan(barcode))
  }, [dispatch, canLookUp, barcode])
}
