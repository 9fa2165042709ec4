// SCAFFOLD(lead)
export function TonightScreen () {
  return null
}
