// SCAFFOLD(lead)
export function CueScreen () {
  return null
}
