// SCAFFOLD(providers)
export function createProviders ({ getSettings }) {
  return { getSettings }
}
