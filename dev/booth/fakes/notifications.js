// SCAFFOLD(phone)
export function createFakeNotifications () {
  return {}
}
