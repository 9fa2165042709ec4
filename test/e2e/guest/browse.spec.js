import { expect } from '@playwright/test'

import { getCueButton, getRecordTiles, openGuestPage } from '#test/e2e/support/guest-page.js'
import { getGuestPageUrl, test } from '#test/e2e/support/pages.js'
import { context } from '#test/support/backend.js'
import { createOpenBooth, createRecordFields, createTestBooth, insertRecords } from '#test/support/booths.js'
import { uploadTestImage } from '#test/support/images.js'
import { openNewSet } from '#test/support/open-set.js'

test('text typed before the scripts load is searched after a hydration without errors', async ({ guestPage }) => {
  const pageErrors = []
  guestPage.on('pageerror', (error) => pageErrors.push(error))
  const scriptRoutePromise = new Promise((resolve) => guestPage.route('**/assets/main-*.js', resolve))
  await guestPage.goto(getGuestPageUrl(await createOpenBooth({ recordCount: 9 })), { waitUntil: 'commit' })
  await guestPage.getByRole('searchbox').fill('album 7')

  await (await scriptRoutePromise).continue()

  await expect(getRecordTiles(guestPage)).toHaveText([/Album 7/])
  expect(pageErrors).toEqual([])
})

test('a tile shows an uploaded cover', async ({ guestPage }) => {
  const booth = await createOpenBooth()
  const { url: coverUrl } = await uploadTestImage(booth)
  await insertRecords({ boothId: booth.boothId, records: [{ artist: 'Sade', title: 'Promise', coverUrl }] })

  await openGuestPage({ guestPage, booth })

  await expect(getRecordTiles(guestPage).locator('img')).toHaveJSProperty('naturalWidth', 64)
})

test('a search result from beyond the first screen shows its cover', async ({ guestPage }) => {
  const booth = await createOpenBooth()
  const { url: coverUrl } = await uploadTestImage(booth)
  const newerRecords = Array.from({ length: 20 }, (_, recordIndex) => createRecordFields(recordIndex))
  await insertRecords({ boothId: booth.boothId, records: [{ artist: 'Sade', title: 'Promise', coverUrl }, ...newerRecords] })
  await openGuestPage({ guestPage, booth })
  await expect(getRecordTiles(guestPage).filter({ hasText: 'Promise' })).toHaveCount(0)

  await guestPage.getByRole('searchbox').pressSequentially('sade')

  await expect(getRecordTiles(guestPage).locator('img')).toHaveJSProperty('naturalWidth', 64)
})

test('Back restores the search and the scroll offset', async ({ guestPage }) => {
  await openGuestPage({ guestPage, booth: await createOpenBooth({ recordCount: 60 }) })
  await guestPage.getByRole('searchbox').fill('album')
  await expect(guestPage.getByRole('main').getByRole('status')).toHaveText('60 records')
  await guestPage.evaluate(() => window.scrollTo(0, 3400))
  const recordTile = getRecordTiles(guestPage).filter({ hasText: 'Album 28' })
  await recordTile.hover()
  const expectedScrollY = await guestPage.evaluate(() => window.scrollY)
  await recordTile.click()
  await expect(getCueButton(guestPage)).toBeVisible()

  await guestPage.goBack()

  await expect(guestPage.getByRole('searchbox')).toHaveValue('album')
  await expect(recordTile).toBeInViewport()
  expect(await guestPage.evaluate(() => window.scrollY)).toBe(expectedScrollY)
})

test('a track title composed with a Korean input method opens its record with that track selected', async ({ guestPage }) => {
  const records = [{ artist: 'Sade', title: 'Promise' }, { artist: '유재하', title: '사랑하기 때문에', tracks: [{ position: 'B2', title: '지난 날' }] }]
  await openGuestPage({ guestPage, booth: await createOpenBooth({ records }) })
  const session = await guestPage.context().newCDPSession(guestPage)
  await guestPage.getByRole('searchbox').focus()

  for (const compositionSteps of [['ㅈ', '지'], ['ㄴ', '나', '난']]) {
    for (const text of compositionSteps) await session.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 })
    await session.send('Input.insertText', { text: compositionSteps.at(-1) })
  }
  await expect(guestPage.getByRole('searchbox')).toHaveValue('지난')
  await getRecordTiles(guestPage).filter({ hasText: '♪ 지난 날' }).click()

  await expect(guestPage.getByRole('radio', { name: '지난 날' })).toBeChecked()
})

test('the grid follows a change of the open set', async ({ guestPage }) => {
  const booth = await createOpenBooth({ recordCount: 3 })
  await openGuestPage({ guestPage, booth })
  await expect(getRecordTiles(guestPage)).toHaveCount(3)

  await openNewSet({ booth, recordIds: [booth.recordIds[1]] })

  await expect(getRecordTiles(guestPage)).toHaveText([/Album 2/])
})

test('a record that was added while the page was open appears when the window opens', async ({ guestPage }) => {
  const booth = await createTestBooth()
  await openGuestPage({ guestPage, booth })
  await expect(guestPage.getByText('No records out yet')).toBeVisible()
  await insertRecords({ boothId: booth.boothId, records: [{ artist: 'Sade', title: 'Promise' }] })

  await booth.ownerClient.setWindowState({ windowState: 'open' })

  await expect(getRecordTiles(guestPage)).toHaveText([/Promise/])
})

test('a genre that the open records lack does not filter them', async ({ guestPage }) => {
  await openGuestPage({ guestPage, booth: await createOpenBooth({ recordCount: 2 }), path: '?genre=Rock' })

  await expect(getRecordTiles(guestPage)).toHaveCount(2)
})

test('the chosen language outlasts a reload', async ({ guestPage }) => {
  await openGuestPage({ guestPage, booth: await createOpenBooth() })
  await guestPage.getByRole('combobox', { name: 'Language' }).selectOption('ja')

  await guestPage.reload()

  await expect(guestPage.getByRole('banner')).toContainText('受付中')
  await expect(guestPage.locator('html')).toHaveAttribute('lang', 'ja')
})

test('an open page says so when its booth is deleted', async ({ guestPage }) => {
  const booth = await createOpenBooth()
  await openGuestPage({ guestPage, booth })

  await context.firestore.doc(`booths/${booth.boothId}`).delete()

  await expect(guestPage.getByRole('heading', { name: 'No booth here' })).toBeVisible()
})
