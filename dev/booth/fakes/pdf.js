// SCAFFOLD(lead)
export function createFakePdf () {
  return {}
}
