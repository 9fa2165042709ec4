// Scans sleeve barcodes with VisionCamera and ML Kit.

import { useState } from 'react'
import { Camera, getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera'
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner'

// One constant array: the library reconfigures the camera whenever the array's identity changes.
const BARCODE_FORMATS = ['ean-13', 'upc-a']
// Large sensors cannot focus nearer than about 20 cm, where an unzoomed barcode is too small to decode.
const INITIAL_ZOOM = 2

const STATUSES_BY_NATIVE_STATUS = { authorized: 'granted', 'not-determined': 'undetermined', denied: 'denied', restricted: 'denied' }

/** onScan(text) runs for every frame that shows a barcode. */
function ScannerView ({ camera, isActive, isTorchOn, style, onScan, onError }) {
  const [isRunning, setIsRunning] = useState(false)
  const torchMode = isTorchOn ? 'on' : 'off'
  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned (barcodes) {
      for (const { rawValue } of barcodes) {
        if (rawValue) onScan(rawValue)
      }
    },
    onError
  })

  return (
    <Camera
      device={camera}
      outputs={[scannerOutput]}
      isActive={isActive}
      // The library sets the torch only when this prop changes, and a stopped session cannot hold it on.
      torchMode={isRunning && camera.hasTorch ? torchMode : undefined}
      getInitialZoom={() => Math.min(INITIAL_ZOOM, camera.maxZoom)}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      allowHapticsAndSystemSoundsPlayback
      // Android's default preview surface does not support the views that are layered over it.
      implementationMode='compatible'
      style={style}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  )
}

export const barcodeScanner = {
  ScannerView,
  /** Returns 'granted', 'denied' or 'undetermined'. Android stays 'undetermined' until the second refusal. */
  getPermissionStatus: () => STATUSES_BY_NATIVE_STATUS[VisionCamera.cameraPermissionStatus],
  requestPermission: () => VisionCamera.requestCameraPermission(),
  /** Resolves to the back camera, `{ hasTorch }`, or to null on a device without one. */
  fetchCamera: async () => await getDefaultCameraDevice('back') ?? null
}
