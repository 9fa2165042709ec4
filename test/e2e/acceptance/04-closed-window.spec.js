import { expect } from '@playwright/test'

import { getCueButton, openGuestPage, openRecord, submitNickname } from '#test/e2e/support/guest-page.js'
import { openBooth, test } from '#test/e2e/support/pages.js'
import { fetchBoothCollection } from '#test/support/backend.js'
import { createOpenBooth } from '#test/support/booths.js'

test('a closed window refuses a cue and stores nothing', async ({ page, guestPage }) => {
  const booth = await createOpenBooth({ recordCount: 1 })
  await openGuestPage({ guestPage, booth })
  await openBooth({ page, account: booth.ownerClient })
  await page.getByRole('switch', { name: 'Cue window' }).click()
  await expect(guestPage.getByRole('banner')).toContainText('Cues closed')

  await openRecord({ guestPage, title: 'Album 1' })
  await getCueButton(guestPage).click()
  await submitNickname(guestPage)

  await expect(guestPage.getByRole('alert')).toHaveText('Cues are closed right now.')
  expect(await fetchBoothCollection(booth.boothId, 'cues')).toEqual([])
})
