// SCAFFOLD(imports)
export function PlaylistImportScreen () {
  return null
}
