// SCAFFOLD(imports)
export function RunningImportStrip () {
  return null
}
