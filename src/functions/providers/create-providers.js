// The catalog clients. Each has searchAlbums({ text, storefront, pageIndex }), which returns `{ albums, hasMore }`,
// fetchAlbumByBarcode({ barcode, storefront }) and fetchAlbum(ids); only Apple Music reads storefront. An album is
// `{ provider, ids, artist, title, artistAliases?, titleAliases?, year, genre, coverUrl, url, isSingle?, tracks }`,
// without tracks in a search result.

import { createAppleClient } from './apple-client.js'
import { createDeezerClient } from './deezer-client.js'
import { createDiscogsClient } from './discogs-client.js'

function createClients (options) {
  return {
    getSettings: options.getSettings,
    apple: createAppleClient(options),
    deezer: createDeezerClient(options),
    discogs: createDiscogsClient(options)
  }
}

/**
 * getSettings is called on each request, since secrets are unreadable while a function loads. `background` holds the
 * same clients for the enrichment worker: they use part of each quota, and wait for it instead of failing.
 */
export function createProviders ({ getSettings }) {
  return {
    ...createClients({ getSettings, isBackground: false }),
    background: createClients({ getSettings, isBackground: true })
  }
}
