// SCAFFOLD(guest)
export async function buildDevGuestPage ({ ports }) {
  return null
}
