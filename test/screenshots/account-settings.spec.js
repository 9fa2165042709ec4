// Settings, its sheets and the staff list.

import { PATHS } from '#booth/routes.js'
import { expireLocalEntitlement } from '#dev/functions/local-entitlement.js'
import { addLocalStaff } from '#dev/functions/local-staff.js'
import { createCredentials } from '#test/e2e/support/account.js'
import { openBooth, openBoothPath, test } from '#test/e2e/support/pages.js'
import { backend, context } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'

import { captureWhenVisible } from './capture-when-visible.js'

const LONGEST_BOOTH_NAME = 'The Extraordinarily Long Listening Room at the End of Koenji'

const SHEETS = [
  { rowName: 'Cues per guest', name: 'settings-cap', text: 'How many each guest gets' },
  { rowName: 'Booth name', name: 'settings-name', text: 'Your printed QR codes keep working.' },
  { rowName: 'Theme', name: 'settings-theme', text: 'Dark' },
  { rowName: 'Invited to another booth?', name: 'settings-other-booth', text: 'An account belongs to one booth.' },
  { rowName: 'Sign out', name: 'settings-sign-out', text: 'Sign out?' }
]

test('settings of a Pro venue', async ({ page }) => {
  const { ownerClient } = await createTestBooth({ plan: 'pro', capPerGuest: 3, recordCount: 1, email: createCredentials().email })
  await ownerClient.setSchedule({ schedule: { start: '19:00', end: '02:00', tz: 'Asia/Seoul' } })
  await openBooth({ page, account: ownerClient, path: PATHS.settings })
  await captureWhenVisible({ page, name: 'settings', text: 'Pro, yearly' })

  for (const { rowName, name, text } of SHEETS) {
    await page.getByRole('button', { name: rowName }).click()
    await captureWhenVisible({ page, name, text })
    await page.getByRole('button', { name: 'Close', exact: true }).click()
  }

  await openBoothPath({ page, path: PATHS.accentColor })
  await page.getByRole('radio', { name: 'Teal' }).click()
  await captureWhenVisible({ page, name: 'settings-accent', text: 'Hex code' })

  await openBoothPath({ page, path: PATHS.tipLink })
  await page.getByLabel('Payment link').fill('http://pay.example/side-b')
  await page.getByRole('button', { name: 'Save' }).click()
  await captureWhenVisible({ page, name: 'settings-tip-invalid', text: 'starts with https://' })

  await openBoothPath({ page, path: PATHS.deleteAccount })
  await captureWhenVisible({ page, name: 'settings-delete-booth', text: 'What happens' })
})

test('settings of a free booth with the longest name', async ({ page }) => {
  const { ownerClient } = await createTestBooth({ name: LONGEST_BOOTH_NAME })
  await openBooth({ page, account: ownerClient, path: PATHS.accentColor })
  await captureWhenVisible({ page, name: 'settings-accent-locked', text: 'This comes with Pro.' })

  await openBoothPath({ page, path: PATHS.staff })
  await captureWhenVisible({ page, name: 'staff-locked', text: 'No staff yet' })

  await openBoothPath({ page, path: PATHS.settings })
  await page.context().setOffline(true)
  await captureWhenVisible({ page, name: 'settings-free-offline', text: 'Reconnect to change the booth.' })
})

test('settings of a staff member', async ({ page }) => {
  const { ownerClient } = await createTestBooth({ plan: 'pro' })
  await openBooth({ page, account: await addLocalStaff({ backend, ownerClient, email: createCredentials().email }), path: PATHS.settings })

  await captureWhenVisible({ page, name: 'settings-staff', text: 'Delete account' })
})

test('the staff list of a venue', async ({ page }) => {
  const { boothId, ownerClient } = await createTestBooth({ plan: 'pro' })
  await addLocalStaff({ backend, ownerClient, email: createCredentials().email })
  await addLocalStaff({ backend, ownerClient })
  await ownerClient.inviteStaff({ inviteId: 'invite-1', email: 'haru@cueslip.test' })
  await openBooth({ page, account: ownerClient, path: PATHS.staff })
  await captureWhenVisible({ page, name: 'staff', text: '3 of 5 seats' })

  await page.getByRole('button', { name: 'Invite staff' }).click()
  await captureWhenVisible({ page, name: 'staff-invite', text: 'They join with this exact email.' })
  await page.getByRole('button', { name: 'Close', exact: true }).click()

  await expireLocalEntitlement({ context, boothId })
  await captureWhenVisible({ page, name: 'staff-suspended', text: 'Paused on Free.' })
})

test('the staff screen of a DJ', async ({ page }) => {
  const { ownerClient } = await createTestBooth({ type: 'dj', plan: 'pro' })
  await openBooth({ page, account: ownerClient, path: PATHS.staff })

  await captureWhenVisible({ page, name: 'staff-dj', text: 'Staff is for venues' })
})
