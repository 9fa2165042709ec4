import { expect } from '@playwright/test'

import { CATALOG_ALBUMS } from '#dev/catalog/albums.js'
import { setHasNetwork } from '#test/e2e/support/booth-page.js'
import { openBooth, openBoothPath, test } from '#test/e2e/support/pages.js'
import { createTestBooth } from '#test/support/booths.js'

import { captureState } from './capture-state.js'
import { captureBoothScreen } from './capture.js'

const LIST_RENDER_DELAY_MS = 300
const UNKNOWN_BARCODE = '4006381333931'
const LONG_NAMES = {
  artist: 'The Presidents of the Late Night Listening Society Big Band',
  title: 'When the Needle Hits the Groove He Thinks Like a King: A Private Pressing in Four Long Sides'
}

function getBarcode (title) {
  return CATALOG_ALBUMS.find((album) => album.title === title).barcode
}

/** The list renders more rows as it scrolls, which moves its end. */
async function captureListEnd ({ page, name, locator }) {
  await expect(async () => {
    await locator.scrollIntoViewIfNeeded()
    await page.waitForTimeout(LIST_RENDER_DELAY_MS)
    await expect(locator).toBeInViewport({ ratio: 1, timeout: LIST_RENDER_DELAY_MS })
  }).toPass()
  await captureBoothScreen({ page, name: `add-${name}` })
}

function repeatFirstPage (route) {
  return route.continue({ postData: { data: { ...route.request().postDataJSON().data, cursors: null } } })
}

function callScanner ({ page, methodName, value }) {
  return page.evaluate((call) => globalThis.cueslipPreview.adapters.barcodeScanner[call.methodName](call.value), { methodName, value })
}

function failCallable ({ page, functionName }) {
  const error = { status: 'FAILED_PRECONDITION', message: 'injected fault', details: { code: 'PROVIDER_UNAVAILABLE' } }
  return page.route(`**/${functionName}`, (route) => route.fulfill({ status: 400, json: { error } }), { times: 1 })
}

/** Holds the next call of functionName, and returns the function that releases it. */
async function holdCallable ({ page, functionName }) {
  let releaseCall
  const release = new Promise((resolve) => { releaseCall = resolve })
  await page.route(`**/${functionName}`, (route) => release.then(() => route.continue()), { times: 1 })
  return releaseCall
}

async function typeRecord ({ page, artist, title }) {
  for (const [name, text] of [['Artist', artist], ['Album title', title]]) {
    await expect(page.getByRole('textbox', { name })).toBeFocused()
    await page.keyboard.insertText(text)
    await page.keyboard.press('Enter')
  }
}

test('type-in', async ({ page }) => {
  const { ownerClient } = await createTestBooth()
  await openBooth({ page, account: ownerClient, path: '/add/type-in' })
  await captureState({ page, name: 'add-type-in-empty', expectedText: 'We look up the cover' })

  const releaseCall = await holdCallable({ page, functionName: 'addRecord' })
  await typeRecord({ page, artist: 'Miles Davis', title: 'Kind of Blue' })
  await captureState({ page, name: 'add-type-in-searching', expectedText: 'Looking it up' })
  releaseCall()
  await captureState({ page, name: 'add-type-in-matched', expectedText: 'Flamenco Sketches' })

  await typeRecord({ page, ...LONG_NAMES })
  await captureState({ page, name: 'add-type-in-unmatched', expectedText: 'as you typed it' })

  await setHasNetwork(page, false)
  await typeRecord({ page, artist: '山下達郎', title: 'For You' })
  await captureState({ page, name: 'add-type-in-offline', expectedText: 'Saved offline' })
  await setHasNetwork(page, true)
  await expect(page.getByText('Sparkle')).toBeVisible()

  await typeRecord({ page, artist: 'miles davis', title: 'kind of blue' })
  await captureState({ page, name: 'add-type-in-duplicate', expectedText: 'already in your crate' })
})

test('catalog search', async ({ page }) => {
  const { ownerClient } = await createTestBooth()
  await openBooth({ page, account: ownerClient, path: '/add/search' })
  await captureState({ page, name: 'add-search-start', expectedText: 'Find a record' })

  const releaseCall = await holdCallable({ page, functionName: 'searchCatalog' })
  await page.getByRole('searchbox').fill('in')
  await expect(page.getByRole('progressbar')).toBeVisible()
  await captureBoothScreen({ page, name: 'add-search-loading' })
  releaseCall()
  await page.getByRole('button', { name: 'Add Blue Train by John Coltrane' }).click()
  await captureState({ page, name: 'add-search-results', expectedText: 'In crate' })

  await failCallable({ page, functionName: 'searchCatalog' })
  await page.getByRole('searchbox').fill('zxqv')
  await captureState({ page, name: 'add-search-error', expectedText: 'Search failed' })
  await page.getByRole('button', { name: 'Try again' }).click()
  await captureState({ page, name: 'add-search-no-results', expectedText: 'No albums found' })

  await setHasNetwork(page, false)
  await captureState({ page, name: 'add-search-offline', expectedText: 'Search needs a connection' })
})

test('more catalog results', async ({ page }) => {
  const { ownerClient } = await createTestBooth()
  await openBooth({ page, account: ownerClient, path: '/add/search' })
  const showMoreButton = page.getByRole('button', { name: 'Show more' })
  await page.getByRole('searchbox').fill('a')
  await captureListEnd({ page, name: 'search-more', locator: showMoreButton })

  await failCallable({ page, functionName: 'searchCatalog' })
  await showMoreButton.click()
  await captureListEnd({ page, name: 'search-more-error', locator: page.getByRole('button', { name: 'Try again' }) })

  await page.route('**/searchCatalog', repeatFirstPage, { times: 1 })
  await page.getByRole('button', { name: 'Try again' }).click()
  await expect(page.getByText('No new albums')).toBeVisible()
  await captureListEnd({ page, name: 'search-more-repeated', locator: showMoreButton })
})

test('barcode', async ({ page }) => {
  const scanBarcode = (value) => callScanner({ page, methodName: 'scanBarcode', value })
  const { ownerClient } = await createTestBooth({ records: [{ artist: 'Fleetwood Mac', title: 'Rumours', year: 1977 }] })
  await openBooth({ page, account: ownerClient, path: '/add/barcode' })
  await captureState({ page, name: 'add-barcode-empty', expectedText: 'No scans yet' })

  await page.getByRole('switch', { name: 'Flashlight' }).click()
  for (const barcode of [getBarcode('Head Hunters'), getBarcode('Rumours'), UNKNOWN_BARCODE, getBarcode('사랑하기 때문에')]) await scanBarcode(barcode)
  await captureState({ page, name: 'add-barcode-list', expectedText: '유재하 · 1987' })

  await failCallable({ page, functionName: 'lookUpAlbum' })
  await scanBarcode(getBarcode('Aja'))
  await expect(page.getByText('Not added')).toBeVisible()
  await setHasNetwork(page, false)
  await scanBarcode(getBarcode('Dummy'))
  await callScanner({ page, methodName: 'failCamera' })
  await captureState({ page, name: 'add-barcode-faults', expectedText: 'Saved until you’re online' })
})

test('barcode without a camera', async ({ page }) => {
  const { ownerClient } = await createTestBooth()
  await openBooth({ page, account: ownerClient })
  await callScanner({ page, methodName: 'setPermission', value: { statusAfterRequest: 'denied' } })
  await openBoothPath({ page, path: '/add/barcode' })
  await captureState({ page, name: 'add-barcode-refused', expectedText: 'Open settings' })

  await page.getByRole('button', { name: 'Back' }).click()
  await callScanner({ page, methodName: 'setPermission', value: { status: 'granted' } })
  await callScanner({ page, methodName: 'setCamera', value: null })
  await openBoothPath({ page, path: '/add/barcode' })
  await page.getByRole('textbox', { name: 'Or type the barcode' }).fill('4006381333932')
  await page.getByRole('button', { name: 'Look up barcode' }).click()
  await captureState({ page, name: 'add-barcode-no-camera', expectedText: 'Check the digits' })
})

test('choose a match', async ({ page }) => {
  const { ownerClient, recordIds } = await createTestBooth({
    records: [{
      artist: 'Coltrane',
      title: 'John',
      bpm: 96,
      enrichmentStatus: 'unmatched'
    }]
  })
  await openBooth({ page, account: ownerClient, path: `/records/${recordIds[0]}` })
  await page.getByRole('button', { name: 'Choose a different match' }).click()
  await captureState({ page, name: 'add-match-results', expectedText: 'A Love Supreme' })

  await failCallable({ page, functionName: 'lookUpAlbum' })
  await page.getByRole('button', { name: /Blue Train/ }).click()
  await captureState({ page, name: 'add-match-error', expectedText: 'isn’t answering' })
  await page.getByRole('button', { name: 'Try again' }).click()
  await captureState({ page, name: 'add-match-changes', expectedText: '0 tracks → 5 tracks' })

  await page.getByRole('button', { name: 'Use this match' }).click()
  await expect(page.getByText('Lazy Bird')).toBeVisible()
})
