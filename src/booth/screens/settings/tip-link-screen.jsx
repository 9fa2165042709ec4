// SCAFFOLD(account)
export function TipLinkScreen () {
  return null
}
