// SCAFFOLD(phone)
export function createFakeLiveActivity () {
  return {}
}
