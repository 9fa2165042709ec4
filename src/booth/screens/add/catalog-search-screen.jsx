// SCAFFOLD(providers)
export function CatalogSearchScreen () {
  return null
}
