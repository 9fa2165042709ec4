// SCAFFOLD(crate)
export function CrateScreen () {
  return null
}
