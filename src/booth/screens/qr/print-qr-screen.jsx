// SCAFFOLD(lead)
export function PrintQrScreen () {
  return null
}
