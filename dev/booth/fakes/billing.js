// SCAFFOLD(account)
export function createFakeBilling () {
  return {}
}
