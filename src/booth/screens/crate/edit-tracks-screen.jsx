// SCAFFOLD(crate)
export function EditTracksScreen () {
  return null
}
