// SCAFFOLD(account)
export function createDevFunctions ({ context }) {
  return {}
}
