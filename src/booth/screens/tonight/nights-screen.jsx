// SCAFFOLD(lead)
export function NightsScreen () {
  return null
}
