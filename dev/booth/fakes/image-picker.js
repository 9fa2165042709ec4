// SCAFFOLD(shelf)
export function createFakeImagePicker () {
  return {}
}
