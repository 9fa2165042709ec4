// SCAFFOLD(providers)
export async function startCatalogServer ({ host, port }) {
  return { providerSettings: {} }
}
