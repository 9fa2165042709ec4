// SCAFFOLD(providers)
export function BarcodeScreen () {
  return null
}
