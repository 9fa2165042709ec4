// SCAFFOLD(crate)
export function RecordScreen () {
  return null
}
