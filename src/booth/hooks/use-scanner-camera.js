import { useCallback, useEffect, useRef, useState } from 'react'
import { useSelector } from 'react-redux'

import { selectIsForeground } from '#booth/store/connection.js'

import { useServices } from './use-services.js'

async function fetchCameraAccess ({ adapters: { barcodeScanner, crashReporter }, shouldRequest }) {
  try {
    if (shouldRequest && barcodeScanner.getPermissionStatus() === 'undetermined') await barcodeScanner.requestPermission()
    const status = barcodeScanner.getPermissionStatus()
    if (status !== 'granted') return { status }

    const camera = await barcodeScanner.fetchCamera()
    return { status: camera ? 'granted' : 'unavailable', camera }
  } catch (error) {
    crashReporter.captureError(error)
    return { status: 'unavailable' }
  }
}

/**
 * Asks for the camera when the screen opens, and checks again on each return from the system settings. Returns
 * `{ status, camera, requestAccess }`, where status is 'loading', 'granted', 'undetermined', 'denied' or 'unavailable'.
 */
export function useScannerCamera () {
  const { adapters } = useServices()
  const isForeground = useSelector(selectIsForeground)
  const [access, setAccess] = useState({ status: 'loading' })
  const hasRequestedRef = useRef(false)
  const isGranted = access.status === 'granted'

  useEffect(() => {
    if (!isForeground || isGranted) return
    // Android's prompt sends the app to the background, so asking on every return would repeat a refused prompt.
    fetchCameraAccess({ adapters, shouldRequest: !hasRequestedRef.current }).then(setAccess)
    hasRequestedRef.current = true
  }, [adapters, isForeground, isGranted])

  const requestAccess = useCallback(() => fetchCameraAccess({ adapters, shouldRequest: true }).then(setAccess), [adapters])
  return { ...access, requestAccess }
}
