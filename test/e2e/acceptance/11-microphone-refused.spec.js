import { expect } from '@playwright/test'

import { openBooth, test } from '#test/e2e/support/pages.js'
import { createTestBooth } from '#test/support/booths.js'

test('11. with the microphone refused, the BPM chip says to enable it', async ({ page }) => {
  const { ownerClient } = await createTestBooth()
  await openBooth({ page, account: ownerClient, path: '/settings' })
  await page.evaluate(() => { globalThis.cueslipPreview.adapters.microphone.permission = 'denied' })

  await page.getByRole('tab', { name: 'Cue' }).click()

  await expect(page.getByRole('button', { name: 'BPM off – enable microphone' })).toBeVisible()
})
