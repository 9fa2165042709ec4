// SCAFFOLD(crate)
export function EditRecordScreen () {
  return null
}
