// SCAFFOLD(account)
export function PlanScreen () {
  return null
}
