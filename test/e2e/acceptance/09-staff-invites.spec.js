import { expect } from '@playwright/test'

import { createCredentials } from '#test/e2e/support/account.js'
import { openBooth, test } from '#test/e2e/support/pages.js'
import { createTestBooth } from '#test/support/booths.js'

async function openStaffSettings ({ page, type }) {
  const { ownerClient } = await createTestBooth({ type, plan: 'pro' })
  await openBooth({ page, account: ownerClient })
  await page.getByRole('tab', { name: 'Settings' }).click()
  await page.getByRole('button', { name: /^Staff/ }).click()
}

test('a Pro DJ cannot invite staff, and a Pro venue invites five but not a sixth', async ({ page, guestPage: djPage }) => {
  await openStaffSettings({ page: djPage, type: 'dj' })
  await expect(djPage.getByText('A DJ booth can’t invite staff.')).toBeVisible()
  await expect(djPage.getByRole('button', { name: 'Invite staff' })).toBeHidden()

  await openStaffSettings({ page, type: 'venue' })
  for (const seatCount of [1, 2, 3, 4, 5]) {
    await page.getByRole('button', { name: 'Invite staff' }).click()
    await page.getByLabel('Email').fill(createCredentials().email)
    await page.getByRole('button', { name: 'Invite and share' }).click()
    await expect(page.getByText(`${seatCount} of 5 seats`)).toBeVisible()
  }

  await expect(page.getByText('Every staff seat is taken.')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Invite staff' })).toBeDisabled()
})
