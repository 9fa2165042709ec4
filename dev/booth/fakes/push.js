// SCAFFOLD(phone)
export function createFakePush () {
  return {}
}
