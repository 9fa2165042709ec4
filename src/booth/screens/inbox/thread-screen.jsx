// SCAFFOLD(lead)
export function ThreadScreen () {
  return null
}
