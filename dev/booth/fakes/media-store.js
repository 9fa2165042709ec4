// SCAFFOLD(shelf)
export function createFakeMediaStore () {
  return {}
}
