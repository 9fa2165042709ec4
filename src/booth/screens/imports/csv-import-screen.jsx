// SCAFFOLD(imports)
export function CsvImportScreen () {
  return null
}
