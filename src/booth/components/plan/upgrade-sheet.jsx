// SCAFFOLD(account)
export function UpgradeSheet () {
  return null
}
