import { expect } from '@playwright/test'

import { createCredentials, fillCredentials } from '#test/e2e/support/account.js'
import { PREVIEW_URL, test } from '#test/e2e/support/pages.js'
import { context, fetchBoothDocument } from '#test/support/backend.js'

test('a connection lost between sign-up and createBooth keeps the form, and a retry creates the booth', async ({ page }) => {
  const credentials = createCredentials()
  await page.route('**/createBooth', (route) => route.abort(), { times: 1 })
  await page.goto(PREVIEW_URL)
  await page.getByRole('button', { name: 'Create a booth' }).click()
  await fillCredentials({ page, ...credentials })
  await page.getByLabel('Booth name').fill('Side B')
  await page.getByRole('radio', { name: 'DJ' }).click()
  await page.getByRole('button', { name: 'Create booth' }).click()
  await expect(page.getByRole('alert')).toContainText('No connection.')

  await page.getByRole('button', { name: 'Create booth' }).click()

  await expect(page.getByRole('tablist')).toBeVisible()
  const { customClaims } = await context.auth.getUserByEmail(credentials.email)
  expect(await fetchBoothDocument(customClaims.boothId)).toMatchObject({ name: 'Side B', type: 'dj' })
})
