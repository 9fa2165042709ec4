// SCAFFOLD(lead)
export function NightScreen () {
  return null
}
