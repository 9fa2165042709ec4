// SCAFFOLD(shelf)
export function ShelfPhotoScreen () {
  return null
}
