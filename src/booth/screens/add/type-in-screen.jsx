// SCAFFOLD(providers)
export function TypeInScreen () {
  return null
}
