// SCAFFOLD(lead)
export function QrCodeScreen () {
  return null
}
