// SCAFFOLD(account)
export function DeleteAccountScreen () {
  return null
}
