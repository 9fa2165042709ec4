// SCAFFOLD(lead)
export function OperatorCueActions () {
  return null
}
