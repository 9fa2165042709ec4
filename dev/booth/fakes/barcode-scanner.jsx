// SCAFFOLD(providers)
export function createFakeBarcodeScanner () {
  return {}
}
