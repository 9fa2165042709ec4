// The screens outside the router: sign-in, sign-up, joining as staff, and losing access.

import { expireLocalEntitlement } from '#dev/functions/local-entitlement.js'
import { addLocalStaff } from '#dev/functions/local-staff.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { createCredentials, fetchEmailLink, fillCredentials } from '#test/e2e/support/account.js'
import { openBooth, PREVIEW_URL, test } from '#test/e2e/support/pages.js'
import { backend, context } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'

import { captureWhenVisible } from './capture-when-visible.js'

test('welcome, sign-in and password reset', async ({ page }) => {
  await page.goto(PREVIEW_URL)
  await captureWhenVisible({ page, name: 'account-welcome', text: 'You drop the needle' })

  await page.getByRole('button', { name: 'Sign in' }).click()
  await fillCredentials({ page, ...createCredentials() })
  await page.getByRole('button', { name: 'Sign in' }).click()
  await captureWhenVisible({ page, name: 'account-sign-in-error', text: 'don’t match' })

  await page.getByRole('button', { name: 'Forgot your password?' }).click()
  await captureWhenVisible({ page, name: 'account-reset', text: 'We’ll email you' })

  await page.getByRole('button', { name: 'Send link' }).click()
  await captureWhenVisible({ page, name: 'account-reset-sent', text: 'Check your inbox' })
})

test('create booth', async ({ page }) => {
  await page.goto(PREVIEW_URL)
  await page.getByRole('button', { name: 'Create a booth' }).click()
  await captureWhenVisible({ page, name: 'account-create', text: 'Booth type' })

  await fillCredentials({ page, email: 'mina', password: 'short' })
  await page.getByRole('button', { name: 'Create booth' }).click()
  await captureWhenVisible({ page, name: 'account-create-invalid', text: 'Check this email address.' })
})

test('joining as staff', async ({ page }) => {
  const { ownerClient } = await createTestBooth({ plan: 'pro' })
  const credentials = createCredentials()
  await page.goto(PREVIEW_URL)
  await page.getByRole('button', { name: 'Join as staff' }).click()
  await fillCredentials({ page, ...credentials, email: ownerClient.email })
  await page.getByRole('button', { name: 'Create account' }).click()
  await captureWhenVisible({ page, name: 'account-join-email-in-use', text: 'An account belongs to one booth.' })

  await fillCredentials({ page, ...credentials })
  await page.getByRole('button', { name: 'Create account' }).click()
  await captureWhenVisible({ page, name: 'account-verify-email', text: 'open the verification link' })

  await fetch(await fetchEmailLink({ email: credentials.email, requestType: 'VERIFY_EMAIL' }))
  await page.getByRole('button', { name: 'I’ve verified it' }).click()
  await captureWhenVisible({ page, name: 'account-no-invite', text: 'No invite yet' })

  await ownerClient.inviteStaff({ inviteId: 'invite-1', email: credentials.email })
  await page.getByRole('button', { name: 'Check again' }).click()
  await captureWhenVisible({ page, name: 'account-invited', text: 'You’re invited' })
})

test('staff who lose access', async ({ page }) => {
  const { boothId, ownerClient } = await createTestBooth({ plan: 'pro' })
  const staffClient = await addLocalStaff({ backend, ownerClient, email: createCredentials().email })
  await openBooth({ page, account: staffClient })

  await expireLocalEntitlement({ context, boothId })
  await captureWhenVisible({ page, name: 'account-suspended', text: 'Staff access is paused' })

  await ownerClient.removeStaff({ inviteId: staffClient.inviteId })
  await captureWhenVisible({ page, name: 'account-removed', text: 'Staff access ended' })

  await page.getByRole('button', { name: 'Delete account' }).click()
  await captureWhenVisible({ page, name: 'account-delete', text: 'This deletes your account' })
})

test('a booth that is being deleted', async ({ page }) => {
  const { boothId, ownerClient } = await createTestBooth({ email: createCredentials().email })
  await openBooth({ page, account: ownerClient })

  await context.firestore.doc(getBoothPath(boothId)).delete()

  await captureWhenVisible({ page, name: 'account-deleting', text: 'Deleting your booth' })
})

test('opening with no connection and nothing cached', async ({ page }) => {
  const { ownerClient: { email, password } } = await createTestBooth({ email: createCredentials().email })
  await page.route('**/google.firestore.v1.Firestore/**', (route) => route.abort())
  await page.goto(PREVIEW_URL)

  await page.evaluate((credentials) => globalThis.cueslipPreview.signIn(credentials), { email, password })

  await captureWhenVisible({ page, name: 'account-offline', text: 'Waiting for a connection' })
})
