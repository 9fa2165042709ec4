// Finds one provider's album for a query: by its id, else by barcode, else by artist and title.

import { getRankedMatches, isContradictedByNames } from './match-score.js'
import { getBarcodeStorefront, INTERNATIONAL_STOREFRONT, searchStorefronts } from './storefronts.js'

const ID_FIELDS_BY_PROVIDER = { apple: 'appleAlbumId', deezer: 'deezerAlbumId', discogs: 'discogsId' }

function findById ({ client, provider, query }) {
  if (!query[ID_FIELDS_BY_PROVIDER[provider]]) return null
  return client.fetchAlbum({ ...query, appleStorefront: query.appleStorefront ?? INTERNATIONAL_STOREFRONT })
}

async function findByBarcode ({ client, query }) {
  if (!query.barcode) return null
  const album = await client.fetchAlbumByBarcode({ barcode: query.barcode, storefront: getBarcodeStorefront(query.barcode) })
  return album && !isContradictedByNames({ query, album }) ? album : null
}

async function findByName ({ client, provider, booth, query }) {
  if (!query.artist || !query.title) return null
  const [match] = await searchStorefronts({
    provider,
    booth,
    text: `${query.artist} ${query.title}`,
    fetchResults: async (search) => getRankedMatches({ query, candidates: (await client.searchAlbums(search)).albums })
  })
  return match ? client.fetchAlbum(match.ids) : null
}

export async function findProviderAlbum ({ context, provider, booth, query }) {
  const lookup = { client: context.providers[provider], provider, booth, query }
  return await findById(lookup) ?? await findByBarcode(lookup) ?? await findByName(lookup)
}
