// Booths and captures that the guest page's screenshots share.

import { CATALOG_ALBUMS } from '#dev/catalog/albums.js'
import { createOpenBooth } from '#test/support/booths.js'
import { cueRecord } from '#test/support/cues.js'

import { captureVariants } from './capture.js'

const FIRST_TITLES = ['For You', 'Rumours', 'Blue Train', '사랑하기 때문에', 'Head Hunters', 'Diamond Life', 'Aja', 'Scenery']

export const LONG_TITLE = 'The Rise and Fall of Ziggy Stardust and the Spiders from Mars (50th Anniversary Half-Speed Master)'

function getRecordFields ({ artist, title, year, genre, aliases = [], tracks }) {
  return {
    artist,
    title,
    year,
    genre,
    aliases,
    sourceLinks: [{ provider: 'deezer', url: 'https://deezer.test/album' }, { provider: 'discogs', url: 'https://discogs.test/release' }],
    tracks: tracks.map((track) => ({ position: track.position, title: track.title, durationSec: track.durationSec, deezerTrackId: track.id }))
  }
}

/** Returns an open Pro booth with the local catalog's albums, and `cueTitle(title)`, which cues one as another guest. */
export async function createShowcaseBooth ({ settings, extraRecords = [], ...options } = {}) {
  const firstAlbums = FIRST_TITLES.map((title) => CATALOG_ALBUMS.find((album) => album.title === title))
  const records = [...[...new Set([...firstAlbums, ...CATALOG_ALBUMS])].reverse().map(getRecordFields), ...extraRecords]
  const booth = await createOpenBooth({ plan: 'pro', capPerGuest: 3, records, settings: { tipUrl: 'https://tips.test/side-b', ...settings }, ...options })

  async function cueTitle (title) {
    const recordIndex = records.findIndex((record) => record.title === title)
    const { cueId } = await cueRecord({ boothId: booth.boothId, recordId: booth.recordIds[recordIndex], trackPosition: records[recordIndex].tracks?.[1].position })
    return { cueId }
  }
  return { ...booth, cueTitle }
}

export function captureGuestPage ({ guestPage, name }) {
  // Forced, because an open sheet makes the switch inert.
  const setLanguage = (language) => guestPage.locator('header select').selectOption(language, { force: true })
  return captureVariants({ page: guestPage, name: `guest-${name}`, setLanguage })
}

/** For a page with no language switch: reloads it with each Accept-Language, and waits for readyLocator. */
export function captureReloadedPage ({ guestPage, name, readyLocator }) {
  async function setLanguage (language) {
    await guestPage.route(guestPage.url(), (route) => route.continue({ headers: { 'accept-language': language } }), { times: 1 })
    await guestPage.reload()
    await readyLocator.waitFor()
  }
  return captureVariants({ page: guestPage, name: `guest-${name}`, setLanguage })
}
