import { expect } from '@playwright/test'

import { cueFromGuestPage, getCueSlip, openGuestPage } from '#test/e2e/support/guest-page.js'
import { openBooth, test } from '#test/e2e/support/pages.js'
import { createOpenBooth } from '#test/support/booths.js'

test('a guest sees that their cue was passed, with the reply', async ({ page, guestPage }) => {
  const booth = await createOpenBooth({ recordCount: 1 })
  await openGuestPage({ guestPage, booth })
  await cueFromGuestPage({ guestPage, title: 'Album 1' })
  await openBooth({ page, account: booth.ownerClient })

  await page.getByRole('button', { name: 'Reply', exact: true }).click()
  await page.getByRole('textbox', { name: 'Reply' }).fill('That copy skips, sorry.')
  await page.getByRole('button', { name: 'Send and pass' }).click()

  const cueSlip = getCueSlip({ guestPage, title: 'Album 1' })
  await expect(cueSlip).toContainText('The booth passed this one')
  await expect(cueSlip).toContainText('That copy skips, sorry.')
})
