// The plan screen, and the upgrade sheet in every state of a purchase.

import { PATHS } from '#booth/routes.js'
import { upgradeOpened } from '#booth/store/upgrade.js'
import { expireLocalEntitlement } from '#dev/functions/local-entitlement.js'
import { commandBilling } from '#test/e2e/support/account.js'
import { openBooth, openBoothPath, test } from '#test/e2e/support/pages.js'
import { context } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'

import { captureWhenVisible } from './capture-when-visible.js'

const TEXTS_BY_OUTCOME = { cancelled: 'Purchase cancelled.', failed: 'didn’t go through', pending: 'waiting for approval' }

function openUpgradeSheet ({ page, reason }) {
  return page.evaluate((action) => globalThis.cueslipPreview.store.dispatch(action), upgradeOpened(reason))
}

test('the upgrade sheet of a venue', async ({ page }) => {
  const { ownerClient } = await createTestBooth({ recordCount: 50 })
  await openBooth({ page, account: ownerClient, path: PATHS.crate })
  await openUpgradeSheet({ page, reason: 'records' })
  await captureWhenVisible({ page, name: 'upgrade', text: '$149' })

  await page.getByRole('button', { name: 'Restore purchase' }).click()
  await captureWhenVisible({ page, name: 'upgrade-nothing-to-restore', text: 'no purchase to restore' })

  for (const [outcome, text] of Object.entries(TEXTS_BY_OUTCOME)) {
    await commandBilling({ page, outcome })
    await page.getByRole('button', { name: 'Go Pro' }).click()
    await captureWhenVisible({ page, name: `upgrade-${outcome}`, text })
  }

  await page.evaluate(() => globalThis.cueslipPreview.adapters.billing.approvePendingPurchase())
  await captureWhenVisible({ page, name: 'upgrade-done', text: 'You’re on Pro' })
})

test('the plan of a venue, on Pro and after it ends', async ({ page }) => {
  const { boothId, ownerClient } = await createTestBooth({ plan: 'pro', recordCount: 62 })
  await openBooth({ page, account: ownerClient, path: PATHS.plan })
  await captureWhenVisible({ page, name: 'plan-pro', text: 'Yearly · until' })

  await expireLocalEntitlement({ context, boothId })
  await captureWhenVisible({ page, name: 'plan-expired', text: '12 records are read-only' })
})

test('the plan of a DJ whose store does not answer at first', async ({ page }) => {
  const { ownerClient } = await createTestBooth({ type: 'dj', recordCount: 12 })
  await openBooth({ page, account: ownerClient })
  await commandBilling({ page, isStoreReachable: false })
  await openBoothPath({ page, path: PATHS.plan })
  await captureWhenVisible({ page, name: 'plan-store-error', text: 'No connection.' })

  await commandBilling({ page, isStoreReachable: true })
  await page.getByRole('button', { name: 'Try again' }).click()
  await captureWhenVisible({ page, name: 'plan-free-dj', text: '$79' })
})

test('the upgrade sheet of an app with no Billing', async ({ page }) => {
  const { ownerClient } = await createTestBooth()
  await openBooth({ page, account: ownerClient, path: PATHS.settings })
  await page.evaluate(() => { globalThis.cueslipPreview.adapters.billing = null })

  await page.getByRole('button', { name: 'Export crate' }).click()

  await captureWhenVisible({ page, name: 'upgrade-unavailable', text: 'Purchases aren’t available' })
})
