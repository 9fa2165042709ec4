import { expect } from '@playwright/test'

import { CATALOG_ALBUMS } from '#dev/catalog/albums.js'
import { openBooth, test } from '#test/e2e/support/pages.js'
import { createRecordFields, createTestBooth } from '#test/support/booths.js'
import { drawShelfPhoto } from '#test/support/shelf-photo.js'

import { captureBoothScreen } from './capture.js'

const RECOGNITION_TIMEOUT_MS = 150_000
const RECOGNITION_URL_PATTERN = '**/recognizeShelfPhoto'
const ALBUM_TEXTS = CATALOG_ALBUMS.slice(0, 13).map(({ artist, title }) => `${artist} - ${title}`.toUpperCase().replace('&', '&amp;'))
const SPINE_TEXTS = ALBUM_TEXTS.toSpliced(2, 0, 'SIDE B HOUSE BAND - LIVE IN THE BASEMENT')

test.describe.configure({ timeout: 2 * RECOGNITION_TIMEOUT_MS })

function clickButton (page, name) {
  return page.getByRole('button', { name }).click()
}

async function captureState ({ page, name, text }) {
  await expect(page.getByText(text).last()).toBeVisible({ timeout: RECOGNITION_TIMEOUT_MS })
  await captureBoothScreen({ page, name: `shelf-${name}` })
}

async function choosePhoto ({ page, texts }) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, 'Choose a photo')])
  await fileChooser.setFiles({ name: 'shelf.jpg', mimeType: 'image/jpeg', buffer: await drawShelfPhoto(texts).toBuffer() })
}

test('taking a shelf photo, and each way that it fails', async ({ page }) => {
  const { ownerClient } = await createTestBooth()
  await openBooth({ page, account: ownerClient, path: '/add/shelf-photo' })
  await captureState({ page, name: 'introduction', text: 'A shelf at a time' })

  await page.evaluate(() => globalThis.cueslipPreview.adapters.imagePicker.setPermissionDenied(true))
  await clickButton(page, 'Take a photo')
  await captureState({ page, name: 'camera-refused', text: 'The camera is off' })

  await page.evaluate(() => globalThis.cueslipPreview.adapters.mediaStore.setFailing(true))
  await choosePhoto({ page, texts: Array(14).fill('') })
  await captureState({ page, name: 'upload-failed', text: 'The photo wasn’t uploaded' })

  const heldRoute = new Promise((resolve) => page.route(RECOGNITION_URL_PATTERN, resolve))
  await page.evaluate(() => globalThis.cueslipPreview.adapters.mediaStore.setFailing(false))
  await clickButton(page, 'Try again')
  await captureState({ page, name: 'recognizing', text: 'Reading the spines' })

  await (await heldRoute).continue()
  await captureState({ page, name: 'nothing-found', text: 'No records found' })
})

test('reviewing and correcting candidates', async ({ page, context }) => {
  const records = [{ artist: 'John Coltrane', title: 'Blue Train' }, ...Array.from({ length: 44 }, (_, index) => createRecordFields(index))]
  const { ownerClient } = await createTestBooth({ records })
  await openBooth({ page, account: ownerClient, path: '/add/shelf-photo' })
  await choosePhoto({ page, texts: SPINE_TEXTS })
  await page.getByRole('checkbox', { name: /Kind of Blue/ }).click({ timeout: RECOGNITION_TIMEOUT_MS })
  await captureState({ page, name: 'candidates', text: 'Add 1 record' })

  await clickButton(page, /^Change record 1$/)
  await page.getByRole('searchbox').fill('coltrane')
  await expect(page.getByRole('button', { name: /Journey in Satchidananda/ })).toBeVisible()
  await captureState({ page, name: 'correction', text: 'Which record?' })
  await clickButton(page, 'Back')

  await clickButton(page, /SIDE B HOUSE BAND/)
  await clickButton(page, /^Type it in/)
  await captureState({ page, name: 'type-in', text: 'Confirm record' })
  await clickButton(page, 'Confirm record')

  await clickButton(page, /^Shelf$/)
  await page.getByRole('textbox', { name: 'Shelf location' }).fill('Back room, top left')
  await captureState({ page, name: 'location', text: 'Saved on every record' })
  await clickButton(page, 'Save')

  await clickButton(page, 'Confirm all')
  await captureState({ page, name: 'over-limit', text: 'Free has room for 5 more records' })

  await context.setOffline(true)
  await captureState({ page, name: 'offline', text: /offline/i })
})
