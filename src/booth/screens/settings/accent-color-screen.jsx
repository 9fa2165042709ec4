// SCAFFOLD(account)
export function AccentColorScreen () {
  return null
}
