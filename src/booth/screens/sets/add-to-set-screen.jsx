// SCAFFOLD(crate)
export function AddToSetScreen () {
  return null
}
