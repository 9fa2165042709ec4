// SCAFFOLD(lead)
export function InboxScreen () {
  return null
}
