import { expect } from '@playwright/test'

import { expectVisibleText, getButton } from '#test/e2e/support/booth-page.js'
import { fetchBoothCollection, fetchBoothDocument } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'
import { createPlainImage } from '#test/support/images.js'

import { createCatalogBooth } from './support/crate.js'
import { openBooth, openBoothPath, PREVIEW_URL, test } from './support/pages.js'

async function openOnlyRecord (page) {
  const { boothId, ownerClient, recordIds: [recordId] } = await createTestBooth({ recordCount: 1 })
  await openBooth({ page, account: ownerClient, path: `/records/${recordId}` })
  return { fetchRecord: () => fetchBoothDocument(boothId, 'records', recordId) }
}

test('an edit made with the network cut survives a restart and is sent when it is restored', async ({ page }) => {
  const isBackendUrl = (url) => url.origin !== new URL(PREVIEW_URL).origin
  const { fetchRecord } = await openOnlyRecord(page)
  await getButton(page, 'Edit').click()
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.endsWith('/records/0')))
  await page.route(isBackendUrl, (route) => route.abort())
  await page.getByRole('textbox', { name: 'Shelf location' }).fill('J-04')
  await getButton(page, 'Save').click()
  await expectVisibleText(page, 'J-04')

  await page.reload()
  await expect(page.getByRole('tablist')).toBeVisible()
  await openBoothPath({ page, path: '/crate' })
  await expect(getButton(page, /^Album 1.*J-04/)).toBeVisible()
  await page.unroute(isBackendUrl)

  await expect.poll(fetchRecord, { timeout: 60_000 }).toMatchObject({ shelfLocation: 'J-04' })
})

test('the owner groups selected records into a set and opens it for tonight', async ({ page }) => {
  const { boothId, ownerClient, recordIds } = await createTestBooth({ recordCount: 3 })
  await openBooth({ page, account: ownerClient, path: '/crate' })

  await getButton(page, 'Select records').click()
  await page.getByRole('checkbox', { name: /^Album 2/ }).click()
  await getButton(page, 'Add to set').click()
  await getButton(page, 'New set').click()
  await page.getByRole('textbox', { name: 'Set name' }).fill('Late Jazz')
  await getButton(page, 'Create set').click()
  await getButton(page, 'Sets').click()
  await getButton(page, 'Open tonight: Late Jazz').click()

  await expect(getButton(page, 'Open tonight: Whole crate')).toBeVisible()
  const { activeSetId } = await fetchBoothDocument(boothId)
  expect(await fetchBoothCollection(boothId, 'sets')).toMatchObject([{ id: activeSetId, recordIds: [recordIds[1]] }])
})

test('the tracklist form saves a moved track and a new side', async ({ page }) => {
  const { fetchRecord } = await openOnlyRecord(page)

  await getButton(page, 'Edit tracklist').click()
  await getButton(page, /Track 1 A2/).click()
  await getButton(page, 'Move up').click()
  await getButton(page, 'Start side C').click()
  await page.getByRole('textbox', { name: 'Track title' }).fill('Encore')
  await page.getByRole('textbox', { name: 'Length' }).fill('3:05')
  await getButton(page, 'Save').click()

  await expect.poll(async () => (await fetchRecord()).tracks).toMatchObject([
    { position: 'A1', title: 'Track 1 A2' },
    { position: 'A2', title: 'Track 1 A1' },
    { position: 'B1', title: 'Track 1 B1' },
    { position: 'C1', title: 'Encore', durationSec: 185 }
  ])
})

test('a photo becomes the cover', async ({ page }) => {
  const { fetchRecord } = await openOnlyRecord(page)
  const photo = await createPlainImage().toBuffer()
  await page.evaluate((base64) => globalThis.cueslipPreview.adapters.imagePicker.setNextImage(base64), photo.toString('base64'))

  await getButton(page, 'Change cover').click()
  await getButton(page, 'Take a photo').click()

  await expect.poll(fetchRecord).toMatchObject({ coverUrl: expect.stringMatching(/^\/images\//) })
})

test('the end of the index scrubber jumps to the last section', async ({ page }) => {
  const { ownerClient } = await createCatalogBooth({ extraRecords: [{ artist: '10cc', title: 'Sheet Music' }] })
  await openBooth({ page, account: ownerClient, path: '/crate?sort=artist' })
  const scrubber = page.getByRole('slider', { name: 'Section index' })
  await scrubber.hover()
  const { x, y, width, height } = await scrubber.boundingBox()

  await page.mouse.down()
  await page.mouse.move(x + width / 2, y + height, { steps: 4 })

  await expect(getButton(page, /^Sheet Music/)).toBeInViewport()
})
