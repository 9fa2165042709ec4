import { expect } from '@playwright/test'

import { cueFromGuestPage, GUEST_NICKNAME, openGuestPage } from '#test/e2e/support/guest-page.js'
import { openBooth, test } from '#test/e2e/support/pages.js'
import { createOpenBooth } from '#test/support/booths.js'

test('a guest cue appears on the booth within 2 seconds, and the guest sees position 1', async ({ page, guestPage }) => {
  const booth = await createOpenBooth({ recordCount: 1 })
  await openBooth({ page, account: booth.ownerClient })
  await expect(page.getByText('No cues yet')).toBeVisible()
  await openGuestPage({ guestPage, booth })

  await cueFromGuestPage({ guestPage, title: 'Album 1', note: 'Loud, please.' })

  const cueRow = page.getByTestId('cue-row')
  await expect(cueRow).toContainText('Loud, please.', { timeout: 2000 })
  await expect(cueRow).toContainText(GUEST_NICKNAME)
  await expect(cueRow.getByTestId('cue-cover')).toBeVisible()
  await expect(guestPage.getByTestId('cue-position')).toHaveText('1')
})
