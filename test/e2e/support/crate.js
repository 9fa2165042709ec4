// A crate of the local catalog's albums, and the steps that its browser tests share.

import { expect } from '@playwright/test'

import { CATALOG_ALBUMS } from '#dev/catalog/albums.js'
import { createTestBooth } from '#test/support/booths.js'

/** Takes the options of createTestBooth. The result also has getRecordId(title). */
export async function createCatalogBooth ({ extraRecords = [], ...options } = {}) {
  const catalogRecords = CATALOG_ALBUMS.map(({ artist, title, year, genre, bpm, barcode, aliases, tracks }, albumIndex) => ({
    artist,
    title,
    year,
    genre,
    bpm,
    barcode,
    aliases,
    shelfLocation: `${genre[0]}-${String(albumIndex % 12 + 1).padStart(2, '0')}`,
    tracks: tracks.map(({ position, title, durationSec }) => ({ position, title, durationSec }))
  }))
  const records = [...catalogRecords.toReversed(), ...extraRecords]
  const booth = await createTestBooth({ plan: 'pro', records, ...options })
  return { ...booth, getRecordId: (title) => booth.recordIds[records.findIndex((record) => record.title === title)] }
}

/** name is matched whole, unless it is a RegExp. */
export function getButton (page, name) {
  return page.getByRole('button', { name, exact: true })
}

export function expectVisibleText (page, text) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible()
}

export function setHasNetwork (page, hasNetwork) {
  return page.evaluate((value) => globalThis.cueslipPreview.adapters.network.setHasNetwork(value), hasNetwork)
}
