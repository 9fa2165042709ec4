// SCAFFOLD(lead)
export function GuestStatsScreen () {
  return null
}
