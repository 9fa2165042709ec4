// SCAFFOLD(lead)
export function ScheduleScreen () {
  return null
}
