// A camera without a lens. In the preview, each tap on it scans the next sample barcode.

import { useEffect } from 'react'
import { Pressable, StyleSheet } from 'react-native'

import { Icon } from '#booth/components/common/icon.jsx'

// Three albums of the local catalog (one on every provider, one only on Deezer, one only on Discogs), then no album.
const SAMPLE_BARCODES = ['0400000010755', '0400000010595', '4900000010763', '4006381333931']

export function createFakeBarcodeScanner () {
  let permission = { status: 'undetermined', statusAfterRequest: 'granted' }
  let camera = { hasTorch: true }
  let activeViewProps = null
  let tapCount = 0

  function scanBarcode (text) {
    activeViewProps?.onScan(text)
  }

  function scanNextSample () {
    scanBarcode(SAMPLE_BARCODES[tapCount++ % SAMPLE_BARCODES.length])
  }

  function attachView (viewProps) {
    activeViewProps = viewProps.isActive ? viewProps : null
    return () => { activeViewProps = null }
  }

  function ScannerView (props) {
    useEffect(() => attachView(props), [props])
    return (
      <Pressable role='button' aria-label='Scan a sample barcode' style={[props.style, styles.view]} onPress={scanNextSample}>
        <Icon name='barcode' size={96} color={props.isTorchOn ? 'text' : 'outline'} />
      </Pressable>
    )
  }

  return {
    ScannerView,
    getPermissionStatus: () => permission.status,
    requestPermission: async () => { permission.status = permission.statusAfterRequest },
    fetchCamera: async () => camera,

    scanBarcode,
    failCamera: () => activeViewProps?.onError(new Error('fake camera session failed')),
    isTorchOn: () => activeViewProps?.isTorchOn ?? false,
    setPermission: (fields) => { permission = { ...permission, ...fields } },
    setCamera: (value) => { camera = value }
  }
}

const styles = StyleSheet.create({
  view: { alignItems: 'center', justifyContent: 'center' }
})
