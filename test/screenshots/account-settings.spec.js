// Settings, its sheets and the staff list.

import { PATHS } from '#booth/routes.js'
import { expireLocalEntitlement } from '#dev/functions/local-entitlement.js'
import { addLocalStaff } from '#dev/functions/local-staff.js'
import { createCredentials } from '#test/e2e/support/account.js'
import { openBooth, openBoothPath, test } from '#test/e2e/support/pages.js'
import { backend, context } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'

import { captureState } from './capture-state.js'

const LONGEST_BOOTH_NAME = 'The Extraordinarily Long Listening Room at the End of Koenji'

const SHEETS = [
  { rowName: 'Cues per guest', name: 'settings-cap', expectedText: 'How many each guest gets' },
  { rowName: 'Booth name', name: 'settings-name', expectedText: 'Your printed QR codes keep working.' },
  { rowName: 'TV display', name: 'settings-tv-display', expectedText: 'TV or projector' },
  { rowName: 'Theme', name: 'settings-theme', expectedText: 'Dark' },
  { rowName: 'Invited to another booth?', name: 'settings-other-booth', expectedText: 'An account belongs to one booth.' },
  { rowName: 'Sign out', name: 'settings-sign-out', expectedText: 'Sign out?' }
]

test('settings of a Pro venue', async ({ page }) => {
  const { ownerClient } = await createTestBooth({ plan: 'pro', capPerGuest: 3, recordCount: 1, email: createCredentials().email })
  await ownerClient.setSchedule({ schedule: { start: '19:00', end: '02:00', tz: 'Asia/Seoul' } })
  await openBooth({ page, account: ownerClient, path: PATHS.settings })
  await captureState({ page, name: 'settings', expectedText: 'Pro, yearly' })

  for (const { rowName, name, expectedText } of SHEETS) {
    await page.getByRole('button', { name: rowName }).click()
    await captureState({ page, name, expectedText })
    await page.getByRole('button', { name: 'Close', exact: true }).click()
  }

  await openBoothPath({ page, path: PATHS.accentColor })
  await page.getByRole('radio', { name: 'Teal' }).click()
  await captureState({ page, name: 'settings-accent', expectedText: 'Hex code' })

  await openBoothPath({ page, path: PATHS.tipLink })
  await page.getByLabel('Payment link').fill('http://pay.example/side-b')
  await page.getByRole('button', { name: 'Save' }).click()
  await captureState({ page, name: 'settings-tip-invalid', expectedText: 'starts with https://' })

  await openBoothPath({ page, path: PATHS.deleteAccount })
  await captureState({ page, name: 'settings-delete-booth', expectedText: 'What happens' })
})

test('settings of a free booth with the longest name', async ({ page }) => {
  const { ownerClient } = await createTestBooth({ name: LONGEST_BOOTH_NAME })
  await openBooth({ page, account: ownerClient, path: PATHS.accentColor })
  await captureState({ page, name: 'settings-accent-locked', expectedText: 'This comes with Pro.' })

  await openBoothPath({ page, path: PATHS.staff })
  await captureState({ page, name: 'staff-locked', expectedText: 'No staff yet' })

  await openBoothPath({ page, path: PATHS.settings })
  await page.context().setOffline(true)
  await captureState({ page, name: 'settings-free-offline', expectedText: 'Reconnect to change the booth.' })
})

test('settings of a staff member', async ({ page }) => {
  const { ownerClient } = await createTestBooth({ plan: 'pro' })
  await openBooth({ page, account: await addLocalStaff({ backend, ownerClient, email: createCredentials().email }), path: PATHS.settings })

  await captureState({ page, name: 'settings-staff', expectedText: 'Delete account' })
})

test('the staff list of a venue', async ({ page }) => {
  const { boothId, ownerClient } = await createTestBooth({ plan: 'pro' })
  await addLocalStaff({ backend, ownerClient, email: createCredentials().email })
  await addLocalStaff({ backend, ownerClient })
  await ownerClient.inviteStaff({ inviteId: 'invite-1', email: 'haru@cueslip.test' })
  await openBooth({ page, account: ownerClient, path: PATHS.staff })
  await captureState({ page, name: 'staff', expectedText: '3 of 5 seats' })

  await page.getByRole('button', { name: 'Invite staff' }).click()
  await captureState({ page, name: 'staff-invite', expectedText: 'They join with this exact email.' })
  await page.getByRole('button', { name: 'Close', exact: true }).click()

  await expireLocalEntitlement({ context, boothId })
  await captureState({ page, name: 'staff-suspended', expectedText: 'Paused on Free.' })
})

test('the staff screen of a DJ', async ({ page }) => {
  const { ownerClient } = await createTestBooth({ type: 'dj', plan: 'pro' })
  await openBooth({ page, account: ownerClient, path: PATHS.staff })

  await captureState({ page, name: 'staff-dj', expectedText: 'Staff is for venues' })
})
