// SCAFFOLD(lead)
export function LinerNotesScreen () {
  return null
}
