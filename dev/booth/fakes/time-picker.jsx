// SCAFFOLD(lead)
export function createFakeTimePicker () {
  return {}
}
