// SCAFFOLD(lead)
export function NeverCuedScreen () {
  return null
}
