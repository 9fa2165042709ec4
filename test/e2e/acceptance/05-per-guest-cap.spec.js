import { expect } from '@playwright/test'

import { cueFromGuestPage, getCueButton, openGuestPage, openRecord } from '#test/e2e/support/guest-page.js'
import { test } from '#test/e2e/support/pages.js'
import { fetchBoothCollection } from '#test/support/backend.js'
import { createOpenBooth } from '#test/support/booths.js'

test('a third cue is refused when the cap is 2', async ({ guestPage }) => {
  const booth = await createOpenBooth({ recordCount: 3, capPerGuest: 2 })
  await openGuestPage({ guestPage, booth })
  await cueFromGuestPage({ guestPage, title: 'Album 1' })
  await cueFromGuestPage({ guestPage, title: 'Album 2', hasNickname: true })

  await openRecord({ guestPage, title: 'Album 3' })
  await getCueButton(guestPage).click()

  await expect(guestPage.getByRole('alert')).toHaveText("You've used your cues for tonight.")
  expect(await fetchBoothCollection(booth.boothId, 'cues')).toHaveLength(2)
})
