// SCAFFOLD(crate)
export function FilteredRecordsScreen () {
  return null
}
