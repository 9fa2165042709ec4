// SCAFFOLD(imports)
export function createFakeDocumentPicker () {
  return {}
}
