// SCAFFOLD(crate)
export function SetsScreen () {
  return null
}
