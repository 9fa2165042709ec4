// The fields of a matched album that each need requests of their own.

import { INTERNATIONAL_STOREFRONT, STOREFRONTS } from './storefronts.js'

const MAX_BPM_REQUEST_COUNT = 3

/** The other storefronts give the names in the other scripts, and a genre name that charts can group by. */
async function fetchAppleDetails ({ providers, album }) {
  const { appleAlbumId, appleStorefront } = album.ids
  const otherStorefronts = STOREFRONTS.filter((storefront) => storefront !== appleStorefront)
  const results = await Promise.all(otherStorefronts.map((storefront) => providers.apple.fetchEquivalentAlbum({ storefront, appleAlbumId })))
  const equivalents = results.filter(Boolean)
  const { artist, title, genre } = equivalents.find(({ ids }) => ids.appleStorefront === INTERNATIONAL_STOREFRONT) ?? album
  return {
    genre,
    internationalNames: { artist, title },
    artistAliases: equivalents.map((equivalent) => equivalent.artist),
    titleAliases: equivalents.map((equivalent) => equivalent.title)
  }
}

/** A record's BPM is that of its first measured track. */
async function fetchDeezerDetails ({ providers, album }) {
  for (const track of album.tracks.slice(0, MAX_BPM_REQUEST_COUNT)) {
    const bpm = await providers.deezer.fetchBpm({ trackId: track.id })
    if (bpm) return { bpm }
  }
  return {}
}

/** A pressing's year can be that of a reissue. Discogs has the smallest quota, so a year that Apple confirms is kept. */
async function fetchDiscogsDetails ({ providers, album, albums }) {
  const isYearConfirmed = album.year && albums.some(({ provider, year }) => provider === 'apple' && year === album.year)
  if (!album.masterId || isYearConfirmed) return {}
  return { year: await providers.discogs.fetchOriginalYear(album) ?? album.year }
}

const DETAIL_FETCHERS = { apple: fetchAppleDetails, deezer: fetchDeezerDetails, discogs: fetchDiscogsDetails }

/** albums holds every provider's match, album included. */
export function fetchAlbumDetails ({ context, album, albums }) {
  return DETAIL_FETCHERS[album.provider]({ providers: context.providers, album, albums })
}
