// SCAFFOLD(account)
export function AccountFlow () {
  return null
}
