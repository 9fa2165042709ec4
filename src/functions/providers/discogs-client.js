// The Discogs database. An album here is one pressing (a "release"); its "master" groups all pressings.

import { getBarcodeForms, isSameBarcode } from './body-fields.js'
import { masterSchema, releaseSchema, searchSchema } from './discogs-schemas.js'
import { createProviderTransport } from './provider-transport.js'

export function createDiscogsClient ({ getSettings, isBackground }) {
  const fetchBody = createProviderTransport({
    provider: 'discogs',
    getSettings,
    isBackground,
    getHeaders: ({ token, contactUrl }) => ({ authorization: `Discogs token=${token}`, 'user-agent': `Cueslip/1.0 +${contactUrl}` })
  })

  async function fetchSearchPage (searchParams) {
    const body = await fetchBody({ path: '/database/search', searchParams: { type: 'release', ...searchParams }, schema: searchSchema })
    return { albums: body?.results ?? [], hasMore: Boolean(body?.pagination?.urls?.next) }
  }

  function fetchAlbum ({ discogsId }) {
    return fetchBody({ path: `/releases/${encodeURIComponent(discogsId)}`, schema: releaseSchema })
  }

  return {
    fetchAlbum,

    searchAlbums: ({ text, pageIndex = 0 }) => fetchSearchPage({ q: text, format: 'Vinyl', page: pageIndex + 1 }),

    /** The search also matches matrix text and label codes, so each row's barcodes are compared. */
    async fetchAlbumByBarcode ({ barcode }) {
      for (const barcodeForm of getBarcodeForms(barcode)) {
        const { albums: rows } = await fetchSearchPage({ barcode: barcodeForm })
        const pressings = rows.filter((row) => row.barcodes.some((text) => isSameBarcode(text, barcode)))
        const pressing = pressings.find((row) => row.isVinyl) ?? pressings[0]
        if (pressing) return fetchAlbum(pressing.ids)
      }
      return null
    },

    async fetchOriginalYear ({ masterId }) {
      const master = await fetchBody({ path: `/masters/${masterId}`, schema: masterSchema })
      return master?.year ?? null
    }
  }
}
