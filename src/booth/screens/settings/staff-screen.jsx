// SCAFFOLD(account)
export function StaffScreen () {
  return null
}
