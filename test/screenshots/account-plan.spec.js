// The plan screen, and the upgrade sheet in every state of a purchase.

import { PATHS } from '#booth/routes.js'
import { upgradeOpened } from '#booth/store/upgrade.js'
import { expireLocalEntitlement } from '#dev/functions/local-entitlement.js'
import { commandBilling } from '#test/e2e/support/account.js'
import { openBooth, openBoothPath, test } from '#test/e2e/support/pages.js'
import { context } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'

import { captureState } from './capture-state.js'

const TEXTS_BY_OUTCOME = { cancelled: 'Purchase cancelled.', failed: 'didn’t go through', pending: 'waiting for approval' }

function openUpgradeSheet ({ page, reason }) {
  return page.evaluate((action) => globalThis.cueslipPreview.store.dispatch(action), upgradeOpened(reason))
}

test('the upgrade sheet of a venue', async ({ page }) => {
  const { ownerClient } = await createTestBooth({ recordCount: 50 })
  await openBooth({ page, account: ownerClient, path: PATHS.crate })
  await openUpgradeSheet({ page, reason: 'records' })
  await captureState({ page, name: 'upgrade', expectedText: '$149' })

  await page.getByRole('button', { name: 'Restore purchase' }).click()
  await captureState({ page, name: 'upgrade-nothing-to-restore', expectedText: 'no purchase to restore' })

  for (const [outcome, expectedText] of Object.entries(TEXTS_BY_OUTCOME)) {
    await commandBilling({ page, outcome })
    await page.getByRole('button', { name: 'Go Pro' }).click()
    await captureState({ page, name: `upgrade-${outcome}`, expectedText })
  }

  await page.evaluate(() => globalThis.cueslipPreview.adapters.billing.approvePendingPurchase())
  await captureState({ page, name: 'upgrade-done', expectedText: 'You’re on Pro' })
})

test('the plan of a venue, on Pro and after it ends', async ({ page }) => {
  const { boothId, ownerClient } = await createTestBooth({ plan: 'pro', recordCount: 62 })
  await openBooth({ page, account: ownerClient, path: PATHS.plan })
  await captureState({ page, name: 'plan-pro', expectedText: 'Yearly · until' })

  await expireLocalEntitlement({ context, boothId })
  await captureState({ page, name: 'plan-expired', expectedText: '12 records are read-only' })
})

test('the plan of a DJ whose store does not answer at first', async ({ page }) => {
  const { ownerClient } = await createTestBooth({ type: 'dj', recordCount: 12 })
  await openBooth({ page, account: ownerClient })
  await commandBilling({ page, isStoreReachable: false })
  await openBoothPath({ page, path: PATHS.plan })
  await captureState({ page, name: 'plan-store-error', expectedText: 'No connection.' })

  await commandBilling({ page, isStoreReachable: true })
  await page.getByRole('button', { name: 'Try again' }).click()
  await captureState({ page, name: 'plan-free-dj', expectedText: '$79' })
})

test('the upgrade sheet of an app with no Billing', async ({ page }) => {
  const { ownerClient } = await createTestBooth()
  await openBooth({ page, account: ownerClient, path: PATHS.settings })
  await page.evaluate(() => { globalThis.cueslipPreview.adapters.billing = null })

  await page.getByRole('button', { name: 'Export crate' }).click()

  await captureState({ page, name: 'upgrade-unavailable', expectedText: 'Purchases aren’t available' })
})
