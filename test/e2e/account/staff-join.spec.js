import { expect } from '@playwright/test'

import { addLocalStaff } from '#dev/functions/local-staff.js'
import { createCredentials, fetchEmailLink, fillCredentials } from '#test/e2e/support/account.js'
import { openBooth, PREVIEW_URL, test } from '#test/e2e/support/pages.js'
import { backend } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'

test('an invitee signs up, verifies their email and gets the staff tabs', async ({ page }) => {
  const { ownerClient } = await createTestBooth({ plan: 'pro', name: 'Side B' })
  const credentials = createCredentials()
  await ownerClient.inviteStaff({ inviteId: 'invite-1', email: credentials.email })
  await page.goto(PREVIEW_URL)

  await page.getByRole('button', { name: 'Join as staff' }).click()
  await fillCredentials({ page, ...credentials })
  await page.getByRole('button', { name: 'Create account' }).click()
  const verificationLink = await fetchEmailLink({ email: credentials.email, requestType: 'VERIFY_EMAIL' })
  await page.getByRole('button', { name: 'I’ve verified it' }).click()
  await expect(page.getByRole('alert')).toContainText('Verify your email first.')
  await fetch(verificationLink)
  await page.getByRole('button', { name: 'I’ve verified it' }).click()
  await page.getByRole('button', { name: 'Join Side B' }).click()

  await expect(page.getByRole('tab')).toHaveText([/Cue/, /Tonight/, /Settings/])
})

test('removed staff are told at once, and continue to an account with no booth', async ({ page }) => {
  const { ownerClient } = await createTestBooth({ plan: 'pro', name: 'Side B' })
  const staffClient = await addLocalStaff({ backend, ownerClient })
  await openBooth({ page, account: staffClient })

  await ownerClient.removeStaff({ inviteId: staffClient.inviteId })

  await expect(page.getByText('You’re no longer on the staff of Side B.')).toBeVisible()
  await page.getByRole('button', { name: 'Continue' }).click()
  await expect(page.getByText('No invite yet')).toBeVisible()
})
