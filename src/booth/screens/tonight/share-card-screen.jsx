// SCAFFOLD(lead)
export function ShareCardScreen () {
  return null
}
