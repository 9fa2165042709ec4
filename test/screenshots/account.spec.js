// The screens outside the router: sign-in, sign-up, joining as staff, and losing access.

import { expireLocalEntitlement } from '#dev/functions/local-entitlement.js'
import { addLocalStaff } from '#dev/functions/local-staff.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { createCredentials, fetchEmailLink, fillCredentials } from '#test/e2e/support/account.js'
import { openBooth, PREVIEW_URL, test } from '#test/e2e/support/pages.js'
import { backend, context } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'

import { captureState } from './capture-state.js'

test('welcome, sign-in and password reset', async ({ page }) => {
  await page.goto(PREVIEW_URL)
  await captureState({ page, name: 'account-welcome', expectedText: 'You drop the needle' })

  await page.getByRole('button', { name: 'Sign in' }).click()
  await fillCredentials({ page, ...createCredentials() })
  await page.getByRole('button', { name: 'Sign in' }).click()
  await captureState({ page, name: 'account-sign-in-error', expectedText: 'don’t match' })

  await page.getByRole('button', { name: 'Forgot your password?' }).click()
  await captureState({ page, name: 'account-reset', expectedText: 'We’ll email you' })

  await page.getByRole('button', { name: 'Send link' }).click()
  await captureState({ page, name: 'account-reset-sent', expectedText: 'Check your inbox' })
})

test('create booth', async ({ page }) => {
  await page.goto(PREVIEW_URL)
  await page.getByRole('button', { name: 'Create a booth' }).click()
  await captureState({ page, name: 'account-create', expectedText: 'Booth type' })

  await fillCredentials({ page, email: 'mina', password: 'short' })
  await page.getByRole('button', { name: 'Create booth' }).click()
  await captureState({ page, name: 'account-create-invalid', expectedText: 'Check this email address.' })
})

test('joining as staff', async ({ page }) => {
  const { ownerClient } = await createTestBooth({ plan: 'pro' })
  const credentials = createCredentials()
  await page.goto(PREVIEW_URL)
  await page.getByRole('button', { name: 'Join as staff' }).click()
  await fillCredentials({ page, ...credentials, email: ownerClient.email })
  await page.getByRole('button', { name: 'Create account' }).click()
  await captureState({ page, name: 'account-join-email-in-use', expectedText: 'An account belongs to one booth.' })

  await fillCredentials({ page, ...credentials })
  await page.getByRole('button', { name: 'Create account' }).click()
  await captureState({ page, name: 'account-verify-email', expectedText: 'open the verification link' })

  await fetch(await fetchEmailLink({ email: credentials.email, requestType: 'VERIFY_EMAIL' }))
  await page.getByRole('button', { name: 'I’ve verified it' }).click()
  await captureState({ page, name: 'account-no-invite', expectedText: 'No invite yet' })

  await ownerClient.inviteStaff({ inviteId: 'invite-1', email: credentials.email })
  await page.getByRole('button', { name: 'Check again' }).click()
  await captureState({ page, name: 'account-invited', expectedText: 'You’re invited' })
})

test('staff who lose access', async ({ page }) => {
  const { boothId, ownerClient } = await createTestBooth({ plan: 'pro' })
  const staffClient = await addLocalStaff({ backend, ownerClient, email: createCredentials().email })
  await openBooth({ page, account: staffClient })

  await expireLocalEntitlement({ context, boothId })
  await captureState({ page, name: 'account-suspended', expectedText: 'Staff access is paused' })

  await ownerClient.removeStaff({ inviteId: staffClient.inviteId })
  await captureState({ page, name: 'account-removed', expectedText: 'Staff access ended' })

  await page.getByRole('button', { name: 'Delete account' }).click()
  await captureState({ page, name: 'account-delete', expectedText: 'This deletes your account' })
})

test('a booth that is being deleted', async ({ page }) => {
  const { boothId, ownerClient } = await createTestBooth({ email: createCredentials().email })
  await openBooth({ page, account: ownerClient })

  await context.firestore.doc(getBoothPath(boothId)).delete()

  await captureState({ page, name: 'account-deleting', expectedText: 'Deleting your booth' })
})

test('opening with no connection and nothing cached', async ({ page }) => {
  const { ownerClient: { email, password } } = await createTestBooth({ email: createCredentials().email })
  await page.route('**/google.firestore.v1.Firestore/**', (route) => route.abort())
  await page.goto(PREVIEW_URL)

  await page.evaluate((credentials) => globalThis.cueslipPreview.signIn(credentials), { email, password })

  await captureState({ page, name: 'account-offline', expectedText: 'Waiting for a connection' })
})
