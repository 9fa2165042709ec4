// The wire format of the guest catalog: one array per record, so that field names are not repeated.

export function createCatalogRow ({ id, artist, title, year, genre, coverUrl, aliases }) {
  return [id, artist, title, year, genre, coverUrl, aliases]
}

export function parseCatalogRow ([id, artist, title, year, genre, coverUrl, aliases]) {
  return { id, artist, title, year, genre, coverUrl, aliases }
}
