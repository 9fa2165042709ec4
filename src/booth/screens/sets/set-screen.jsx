// SCAFFOLD(crate)
export function SetScreen () {
  return null
}
