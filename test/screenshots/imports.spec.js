import { readFileSync } from 'node:fs'

import { expect } from '@playwright/test'

import { CATALOG_ALBUMS } from '#dev/catalog/albums.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { openBooth, openBoothPath, test } from '#test/e2e/support/pages.js'
import { context, fetchBoothCollection } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'
import { APPLE_PLAYLIST_LINK, formatNumberedCsv, startCsvImport, startYoutubeImport, triggerImportJobs } from '#test/support/imports.js'

import { captureState } from './capture-state.js'

const LONG_FILE_NAME = 'Side B listening bar, the whole wall and the back room (final, January).csv'
const COLLECTION_CSV = [
  'Artist,Album,Year,Genre,BPM,Shelf,Barcode',
  ...CATALOG_ALBUMS.slice(0, 12).map(({ artist, title, year, genre, bpm }, index) => `${artist},${title},${year},${genre},${bpm},J-${index + 1},`),
  ',Diamond Life,1984,,,,',
  'Earth, Wind & Fire,I Am,1979,,,,',
  'The Orchestra of the Eighteenth Century and Friends,Music for a Very Long Evening in Four Parts,1981,,,,5.01696E+12'
].join('\n')

function getButton (page, name) {
  return page.getByRole('button', { name })
}

async function chooseFile ({ page, name, buffer }) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, /Choose (a|another) file/).click()])
  await fileChooser.setFiles({ name, mimeType: 'text/csv', buffer })
}

function waitUntilImportsEnd (boothId) {
  return expect.poll(() => triggerImportJobs(boothId).then(() => fetchBoothCollection(boothId, 'importJobs'))).toEqual([])
}

test('CSV file, preview and column mapping', async ({ page }) => {
  const { ownerClient } = await createTestBooth()
  await openBooth({ page, account: ownerClient, path: '/add/csv' })
  await captureState({ page, name: 'import-csv-empty', expectedText: 'Bring your collection' })

  await chooseFile({ page, name: 'font.otf', buffer: readFileSync('assets/fonts/DepartureMono-Regular.otf') })
  await captureState({ page, name: 'import-csv-refused', expectedText: 'That isn’t a CSV file' })

  const heldRoute = new Promise((resolve) => page.route('**/previewCsv', resolve, { times: 1 }))
  await chooseFile({ page, name: 'no-header.csv', buffer: readFileSync('test/fixtures/csv/no-header.csv') })
  await captureState({ page, name: 'import-csv-loading', expectedText: 'no-header.csv' })
  await (await heldRoute).continue()
  await captureState({ page, name: 'import-csv-unmapped', expectedText: 'Choose which columns' })
  await getButton(page, /^Artist/).click()
  await captureState({ page, name: 'import-csv-column-sheet', expectedText: 'Alice Coltrane' })
  await page.getByRole('radio', { name: /Alice Coltrane/ }).click()
  await getButton(page, /^Album title/).click()
  await page.getByRole('radio', { name: /Journey/ }).click()
  await expect(getButton(page, 'Import 2 records')).toBeEnabled()
  await page.getByRole('switch', { name: 'First row is a header' }).click()
  await expect(getButton(page, 'Import 1 record')).toBeEnabled()
  await getButton(page, /^Encoding/).click()
  await captureState({ page, name: 'import-csv-encoding-sheet', expectedText: 'Korean Excel' })
  await page.getByRole('radio', { name: /Windows-1252/ }).click()
  await expect(getButton(page, /^Encoding.*Windows-1252/)).toBeEnabled()

  await chooseFile({ page, name: 'sixty.csv', buffer: Buffer.from(formatNumberedCsv(60)) })
  await captureState({ page, name: 'import-csv-over-limit', expectedText: 'has room for 50 more' })

  await chooseFile({ page, name: LONG_FILE_NAME, buffer: Buffer.from(COLLECTION_CSV) })
  await captureState({ page, name: 'import-csv-preview', expectedText: 'Records · 13' })
  await page.getByText('the spreadsheet rounded it').scrollIntoViewIfNeeded()
  await captureState({ page, name: 'import-csv-preview-problems', expectedText: 'Will be skipped · 2' })

  await getButton(page, 'Import 13 records').click()
  await captureState({ page, name: 'import-csv-done', expectedText: 'Left out' })
  await getButton(page, 'Remove from history').scrollIntoViewIfNeeded()
  await captureState({ page, name: 'import-csv-done-end', expectedText: 'No cover or tracks · 1' })
  await getButton(page, 'Show all 13').click()
  await captureState({ page, name: 'import-added-list', expectedText: 'Time Out' })
})

test('YouTube link, account and unmatched songs', async ({ page }) => {
  const setSignInOutcome = (outcome) => page.evaluate((value) => { globalThis.cueslipPreview.adapters.youtubeAuth.outcome = value }, outcome)
  const { ownerClient } = await createTestBooth()
  await openBooth({ page, account: ownerClient, path: '/add/playlist/youtube' })
  await captureState({ page, name: 'import-youtube-empty', expectedText: 'Connect YouTube' })

  await page.getByLabel('Playlist link').fill('https://music.youtube.com/playlist?list=PLcity-pop-drive')
  await getButton(page, 'Import playlist').click()
  await expect(page.getByText('That playlist is private')).toBeVisible()
  await setSignInOutcome('denied')
  await getButton(page, 'Connect YouTube').click()
  await captureState({ page, name: 'import-youtube-refused', expectedText: 'Google didn’t allow access' })

  await setSignInOutcome('granted')
  await getButton(page, 'Connect YouTube').click()
  await page.getByRole('radio', { name: /Friday Warm-Up/ }).click()
  await captureState({ page, name: 'import-youtube-account', expectedText: 'Disconnect this account' })

  await getButton(page, 'Import playlist').click()
  await captureState({ page, name: 'import-youtube-done', expectedText: 'Left out' })
  await getButton(page, /Demo No. 4/).click()
  await captureState({ page, name: 'import-fix-sheet', expectedText: 'Which album is' })
  await page.getByLabel('Album title').fill('Basement Demos')
  await getButton(page, 'Add to crate').click()
  await expect(page.getByText('Unmatched songs · 1')).toBeVisible()
})

test('Apple Music on the free plan, online and offline', async ({ page }) => {
  const { ownerClient } = await createTestBooth({ recordCount: 47 })
  await openBooth({ page, account: ownerClient, path: '/add/playlist/apple' })
  await captureState({ page, name: 'import-apple-free', expectedText: 'includes one Apple Music import' })

  await page.getByLabel('Playlist link').fill(APPLE_PLAYLIST_LINK)
  await getButton(page, 'Import playlist').click()
  await captureState({ page, name: 'import-over-limit', expectedText: 'didn’t fit' })
  await getButton(page, /^Show all/).click()
  await captureState({ page, name: 'import-over-limit-list', expectedText: 'Blue Train' })

  await openBoothPath({ page, path: '/add/playlist/apple' })
  await captureState({ page, name: 'import-apple-locked', expectedText: 'You have used the free Apple Music import' })
  await page.context().setOffline(true)
  await captureState({ page, name: 'import-offline', expectedText: 'Importing needs a connection' })
})

test('progress, stop, failure and history', async ({ page }) => {
  const { boothId, ownerClient } = await createTestBooth({ plan: 'pro' })
  const updateImport = (importId, fields) => context.firestore.doc(getBoothPath(boothId, 'imports', importId)).update(fields)
  await openBooth({ page, account: ownerClient, path: '/imports' })
  await captureState({ page, name: 'import-history-empty', expectedText: 'No imports yet' })

  const failedId = await startCsvImport({ ownerClient, fileName: LONG_FILE_NAME, text: formatNumberedCsv(2) })
  const cancelledId = await startYoutubeImport({ ownerClient })
  const runningId = await startCsvImport({ ownerClient, text: COLLECTION_CSV })
  await waitUntilImportsEnd(boothId)
  // The local catalog answers too quickly to photograph an import midway, so finished ones are set back.
  await updateImport(failedId, { status: 'failed' })
  await updateImport(cancelledId, { status: 'cancelled' })
  await updateImport(runningId, { status: 'running', 'itemCounts.added': 480, matchedLookupCount: 311 })
  await captureState({ page, name: 'import-history', expectedText: '312 / 480' })

  await openBoothPath({ page, path: `/imports/${failedId}` })
  await captureState({ page, name: 'import-failed', expectedText: 'stopped before it finished' })
  await openBoothPath({ page, path: `/imports/${cancelledId}` })
  await captureState({ page, name: 'import-cancelled', expectedText: 'You stopped this import' })
  await getButton(page, 'Resume').click()
  await expect(page.getByText('You stopped this import')).toBeHidden()
  await openBoothPath({ page, path: '/imports/unknown' })
  await captureState({ page, name: 'import-missing', expectedText: 'No longer listed' })

  await openBoothPath({ page, path: '/crate' })
  await captureState({ page, name: 'import-strip', expectedText: '312 / 480' })
  await getButton(page, /Finding covers and tracks/).click()
  await captureState({ page, name: 'import-progress', expectedText: 'All 480 are in your crate already' })
  await getButton(page, 'Stop import').click()
  await captureState({ page, name: 'import-stop-sheet', expectedText: 'Stop this import?' })
})
