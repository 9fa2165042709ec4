// SCAFFOLD(imports)
export function ImportScreen () {
  return null
}
