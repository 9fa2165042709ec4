import { expect } from '@playwright/test'

import { createCredentials, fillCredentials } from '#test/e2e/support/account.js'
import { PREVIEW_URL, test } from '#test/e2e/support/pages.js'

test('a new booth shows the add prompt in the Crate, and an empty Cue with its QR', async ({ page }) => {
  await page.goto(PREVIEW_URL)
  await page.getByRole('button', { name: 'Create a booth' }).click()
  await fillCredentials({ page, ...createCredentials() })
  await page.getByLabel('Booth name').fill('Side B')

  await page.getByRole('button', { name: 'Create booth' }).click()

  await expect(page.getByRole('heading', { name: 'Add your first record' })).toBeVisible()
  await page.getByRole('tab', { name: 'Cue' }).click()
  await expect(page.getByText('No cues yet')).toBeVisible()
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible()
})
