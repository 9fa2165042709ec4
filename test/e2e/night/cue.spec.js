import { expect } from '@playwright/test'

import { getGuestPageUrl, openBooth, test } from '#test/e2e/support/pages.js'
import { decodeQrCode } from '#test/e2e/support/qr-code.js'
import { fetchBoothDocument } from '#test/support/backend.js'
import { createOpenBooth } from '#test/support/booths.js'
import { cueRecords } from '#test/support/nights.js'

async function openQueue ({ page, recordCount }) {
  const booth = await createOpenBooth({ recordCount })
  await cueRecords(booth)
  await openBooth({ page, account: booth.ownerClient })
  await expect(page.getByTestId('cue-row')).toHaveCount(recordCount)
  return booth
}

test('the QR code on the Cue screen holds the guest page’s address', async ({ page }) => {
  const booth = await openQueue({ page, recordCount: 0 })

  const imageBytes = await page.getByRole('img', { name: 'QR code' }).screenshot()

  expect(await decodeQrCode(imageBytes)).toBe(getGuestPageUrl(booth))
})

test('dragging a cue by its handle reorders the queue', async ({ page }) => {
  await openQueue({ page, recordCount: 3 })
  const handle = page.getByTestId('drag-handle').last()
  await handle.hover()
  const { x, y } = await handle.boundingBox()

  await page.mouse.down()
  await page.waitForTimeout(500)
  await page.mouse.move(x + 20, y - 260, { steps: 20 })
  await page.mouse.up()

  await expect(page.getByTestId('cue-row')).toContainText(['Album 3', 'Album 1', 'Album 2'])
})

test('an action that does not reach the server rolls back with a message', async ({ page }) => {
  await openQueue({ page, recordCount: 1 })
  await page.route('**/playCue', (route) => route.abort())

  await page.getByRole('button', { name: 'Play', exact: true }).click()

  await expect(page.getByText('No connection.')).toBeVisible()
  await expect(page.getByTestId('cue-row')).toContainText('Album 1')
})

test('a cue made while the booth was offline appears when its network returns', async ({ page }) => {
  const { boothId, ownerClient, recordIds } = await createOpenBooth({ recordCount: 1 })
  await openBooth({ page, account: ownerClient })
  await page.context().setOffline(true)
  await expect(page.getByText('You’re offline.')).toBeVisible()
  await cueRecords({ boothId, recordIds })

  await page.context().setOffline(false)

  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeEnabled()
})

test('a tablet shows the Cue and the Crate side by side', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 })

  await openQueue({ page, recordCount: 1 })

  await expect(page.getByRole('heading')).toContainText(['Cue', 'Crate 1'])
})

test('the schedule screen saves its hours with the booth’s time zone', async ({ page }) => {
  const { boothId, ownerClient } = await createOpenBooth({ timeZone: 'Asia/Seoul' })
  await openBooth({ page, account: ownerClient, path: '/settings/schedule' })

  await page.getByRole('radio', { name: 'Every day' }).click()
  await page.getByRole('textbox', { name: 'Opens' }).fill('20:30')
  await page.getByRole('button', { name: 'Save' }).click()

  await expect.poll(async () => (await fetchBoothDocument(boothId)).schedule).toEqual({ start: '20:30', end: '02:00', tz: 'Asia/Seoul' })
})
