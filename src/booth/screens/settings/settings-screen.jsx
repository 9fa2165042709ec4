// SCAFFOLD(account)
export function SettingsScreen () {
  return null
}
