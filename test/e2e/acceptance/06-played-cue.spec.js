import { expect } from '@playwright/test'

import { cueFromGuestPage, getCueSlip, openGuestPage, spyOnChimes } from '#test/e2e/support/guest-page.js'
import { openBooth, test } from '#test/e2e/support/pages.js'
import { createOpenBooth } from '#test/support/booths.js'
import { cueRecord } from '#test/support/cues.js'

test('a played cue chimes for its guest, earns First Spin and is listed in Tonight', async ({ page, guestPage }) => {
  const booth = await createOpenBooth({ recordCount: 2 })
  const fetchChimeCount = await spyOnChimes(guestPage)
  await openGuestPage({ guestPage, booth })
  await cueFromGuestPage({ guestPage, title: 'Album 1' })
  await cueRecord({ boothId: booth.boothId, recordId: booth.recordIds[1] })
  await openBooth({ page, account: booth.ownerClient })

  await page.getByRole('button', { name: 'Play', exact: true }).click()
  await expect(guestPage.getByRole('alert')).toContainText('Your record is on!')
  await page.getByRole('button', { name: 'Play', exact: true }).click()

  await expect(getCueSlip({ guestPage, title: 'Album 1' })).toContainText('Played')
  expect(await fetchChimeCount()).toBe(1)
  await expect(guestPage.getByRole('listitem').filter({ hasText: 'First Spin' })).toContainText('Badge earned')
  await page.getByRole('tab', { name: 'Tonight' }).click()
  await expect(page.getByText('Album 1', { exact: true }).filter({ visible: true })).toBeVisible()
})
