// SCAFFOLD(lead)
export function createFakeMicrophone () {
  return {}
}
