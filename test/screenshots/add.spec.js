import { expect } from '@playwright/test'

import { CATALOG_ALBUMS } from '#dev/catalog/albums.js'
import { openBooth, openBoothPath, test } from '#test/e2e/support/pages.js'
import { createTestBooth } from '#test/support/booths.js'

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

/** Waits until text is shown, then captures the screen. */
async function captureState ({ page, name, text }) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible()
  await captureBoothScreen({ page, name: `add-${name}` })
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

function callAdapter ({ page, adapterName = 'barcodeScanner', methodName, value }) {
  return page.evaluate((call) => globalThis.cueslipPreview.adapters[call.adapterName][call.methodName](call.value), { adapterName, methodName, value })
}

function setHasNetwork ({ page, value }) {
  return callAdapter({ page, adapterName: 'network', methodName: 'setHasNetwork', value })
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
  await captureState({ page, name: 'type-in-empty', text: 'We look up the cover' })

  const releaseCall = await holdCallable({ page, functionName: 'addRecord' })
  await typeRecord({ page, artist: 'Miles Davis', title: 'Kind of Blue' })
  await captureState({ page, name: 'type-in-searching', text: 'Looking it up' })
  releaseCall()
  await captureState({ page, name: 'type-in-matched', text: 'Flamenco Sketches' })

  await typeRecord({ page, ...LONG_NAMES })
  await captureState({ page, name: 'type-in-unmatched', text: 'as you typed it' })

  await setHasNetwork({ page, value: false })
  await typeRecord({ page, artist: '山下達郎', title: 'For You' })
  await captureState({ page, name: 'type-in-offline', text: 'Saved offline' })
  await setHasNetwork({ page, value: true })
  await expect(page.getByText('Sparkle')).toBeVisible()

  await typeRecord({ page, artist: 'miles davis', title: 'kind of blue' })
  await captureState({ page, name: 'type-in-duplicate', text: 'already in your crate' })
})

test('catalog search', async ({ page }) => {
  const { ownerClient } = await createTestBooth()
  await openBooth({ page, account: ownerClient, path: '/add/search' })
  await captureState({ page, name: 'search-start', text: 'Find a record' })

  const releaseCall = await holdCallable({ page, functionName: 'searchCatalog' })
  await page.getByRole('searchbox').fill('in')
  await expect(page.getByRole('progressbar')).toBeVisible()
  await captureBoothScreen({ page, name: 'add-search-loading' })
  releaseCall()
  await page.getByRole('button', { name: 'Add Blue Train by John Coltrane' }).click()
  await captureState({ page, name: 'search-results', text: 'In crate' })

  await failCallable({ page, functionName: 'searchCatalog' })
  await page.getByRole('searchbox').fill('zxqv')
  await captureState({ page, name: 'search-error', text: 'Search failed' })
  await page.getByRole('button', { name: 'Try again' }).click()
  await captureState({ page, name: 'search-no-results', text: 'No albums found' })

  await setHasNetwork({ page, value: false })
  await captureState({ page, name: 'search-offline', text: 'Search needs a connection' })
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
  const scanBarcode = (value) => callAdapter({ page, methodName: 'scanBarcode', value })
  const { ownerClient } = await createTestBooth({ records: [{ artist: 'Fleetwood Mac', title: 'Rumours', year: 1977 }] })
  await openBooth({ page, account: ownerClient, path: '/add/barcode' })
  await captureState({ page, name: 'barcode-empty', text: 'No scans yet' })

  await page.getByRole('switch', { name: 'Flashlight' }).click()
  for (const barcode of [getBarcode('Head Hunters'), getBarcode('Rumours'), UNKNOWN_BARCODE, getBarcode('사랑하기 때문에')]) await scanBarcode(barcode)
  await captureState({ page, name: 'barcode-list', text: '유재하 · 1987' })

  await failCallable({ page, functionName: 'lookUpAlbum' })
  await scanBarcode(getBarcode('Aja'))
  await expect(page.getByText('Not added')).toBeVisible()
  await setHasNetwork({ page, value: false })
  await scanBarcode(getBarcode('Dummy'))
  await callAdapter({ page, methodName: 'failCamera' })
  await captureState({ page, name: 'barcode-faults', text: 'Saved until you’re online' })
})

test('barcode without a camera', async ({ page }) => {
  const { ownerClient } = await createTestBooth()
  await openBooth({ page, account: ownerClient })
  await callAdapter({ page, methodName: 'setPermission', value: { statusAfterRequest: 'denied' } })
  await openBoothPath({ page, path: '/add/barcode' })
  await captureState({ page, name: 'barcode-refused', text: 'Open settings' })

  await page.getByRole('button', { name: 'Back' }).click()
  await callAdapter({ page, methodName: 'setPermission', value: { status: 'granted' } })
  await callAdapter({ page, methodName: 'setCamera', value: null })
  await openBoothPath({ page, path: '/add/barcode' })
  await page.getByRole('textbox', { name: 'Or type the barcode' }).fill('4006381333932')
  await page.getByRole('button', { name: 'Look up barcode' }).click()
  await captureState({ page, name: 'barcode-no-camera', text: 'Check the digits' })
})

test('choose a match', async ({ page }) => {
  const { ownerClient, recordIds } = await createTestBooth({ records: [{ artist: 'Coltrane', title: 'John', bpm: 96, enrichmentStatus: 'unmatched' }] })
  await openBooth({ page, account: ownerClient, path: `/records/${recordIds[0]}` })
  await page.getByRole('button', { name: 'Choose a different match' }).click()
  await captureState({ page, name: 'match-results', text: 'A Love Supreme' })

  await failCallable({ page, functionName: 'lookUpAlbum' })
  await page.getByRole('button', { name: /Blue Train/ }).click()
  await captureState({ page, name: 'match-error', text: 'isn’t answering' })
  await page.getByRole('button', { name: 'Try again' }).click()
  await captureState({ page, name: 'match-changes', text: '0 tracks → 5 tracks' })

  await page.getByRole('button', { name: 'Use this match' }).click()
  await expect(page.getByText('Lazy Bird')).toBeVisible()
})
