// SCAFFOLD(crate)
export function PendingEditsScreen () {
  return null
}
