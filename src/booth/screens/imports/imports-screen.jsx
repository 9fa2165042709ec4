// SCAFFOLD(imports)
export function ImportsScreen () {
  return null
}
