import { randomUUID } from 'node:crypto'

import { expect } from '@playwright/test'

import { syncFailed } from '#booth/store/crate.js'
import { expireLocalEntitlement } from '#dev/functions/local-entitlement.js'
import { expectVisibleText, getButton, setHasNetwork } from '#test/e2e/support/booth-page.js'
import { createCatalogBooth } from '#test/e2e/support/crate.js'
import { openBooth, openBoothPath, test } from '#test/e2e/support/pages.js'
import { context } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'

import { captureState } from './capture-state.js'
import { captureBoothScreen } from './capture.js'

test('a crate that has not loaded', async ({ page }) => {
  const { ownerClient } = await createTestBooth()
  await page.route(/Listen\/channel/, (route) => route.request().postData()?.includes('records') ? null : route.continue())
  await openBooth({ page, account: ownerClient, path: '/crate' })
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible()
  await captureBoothScreen({ page, name: 'crate-loading' })

  await page.evaluate((action) => globalThis.cueslipPreview.store.dispatch(action), syncFailed({ details: { code: 'UNKNOWN' } }))
  await captureState({ page, name: 'crate-sync-error', expectedText: 'The server isn’t answering.' })

  await setHasNetwork(page, false)
  await captureState({ page, name: 'crate-not-loaded', expectedText: 'Connect once to download it.' })
})

test('an empty crate and the Add menu', async ({ page }) => {
  const { ownerClient } = await createTestBooth()
  await openBooth({ page, account: ownerClient, path: '/crate' })
  await captureState({ page, name: 'crate-empty', expectedText: 'Add your first record' })

  await getButton(page, 'Add').click()
  await captureState({ page, name: 'crate-add-menu', expectedText: '0 of 50 on the free plan' })
})

test('a full crate', async ({ page }) => {
  const { ownerClient, recordIds } = await createCatalogBooth()
  await ownerClient.createOperatorCue({ cueId: randomUUID(), recordId: recordIds.at(-1), shouldPlayNow: true })
  await openBooth({ page, account: ownerClient, path: '/crate' })
  await expect(getButton(page, /, Now playing$/)).toBeVisible()
  await captureBoothScreen({ page, name: 'crate-full' })

  await page.getByRole('radio', { name: 'Artist' }).click()
  await expect(page.getByRole('slider', { name: 'Section index' })).toBeVisible()
  await captureBoothScreen({ page, name: 'crate-by-artist' })

  await page.getByRole('radio', { name: 'Year' }).click()
  await page.getByRole('slider', { name: 'Section index' }).hover()
  await page.mouse.down()
  await captureState({ page, name: 'crate-scrubbing', expectedText: /^1980$/ })
  await page.mouse.up()

  await page.getByRole('searchbox').fill('love')
  await captureState({ page, name: 'crate-search', expectedText: 'A Love Supreme' })

  await page.getByRole('searchbox').fill('qqqqqq')
  await captureState({ page, name: 'crate-no-results', expectedText: 'No matches' })

  await getButton(page, 'Show all').click()
  await getButton(page, 'Select records').click()
  await page.getByRole('checkbox').nth(0).click()
  await page.getByRole('checkbox').nth(2).click()
  await captureState({ page, name: 'crate-selection', expectedText: '2 selected' })

  await getButton(page, 'Shelf').click()
  await captureState({ page, name: 'crate-shelf-sheet', expectedText: 'Move to shelf' })

  await getButton(page, 'Close').click()
  await getButton(page, 'Delete').click()
  await captureState({ page, name: 'crate-delete-sheet', expectedText: 'Delete 2 records?' })

  await getButton(page, 'Cancel').click()
  await openBoothPath({ page, path: '/records?genre=Jazz&decade=1950' })
  await captureState({ page, name: 'crate-filtered', expectedText: '1950s' })
})

test('unsent edits and a downgrade', async ({ page }) => {
  const { boothId, ownerClient } = await createCatalogBooth()
  await openBooth({ page, account: ownerClient, path: '/crate' })
  await getButton(page, 'Select records').click()
  await setHasNetwork(page, false)
  await page.getByRole('checkbox').first().click()
  await getButton(page, 'Shelf').click()
  await page.getByRole('textbox', { name: 'Shelf location' }).fill('J-04')
  await getButton(page, 'Save').click()
  await expect(getButton(page, 'Sets')).toBeVisible()
  await captureState({ page, name: 'crate-offline', expectedText: '1 edit is waiting' })

  await getButton(page, 'Review').click()
  await captureState({ page, name: 'edits-waiting', expectedText: 'Shelf location: J-04' })

  await expireLocalEntitlement({ context, boothId })
  await setHasNetwork(page, true)
  await captureState({ page, name: 'edits-refused', expectedText: 'so it is read-only' })

  await getButton(page, 'Back').click()
  await expectVisibleText(page, '1 edit wasn’t saved.')
  await captureState({ page, name: 'crate-downgraded', expectedText: 'Free holds 50 records' })

  await getButton(page, 'Review').click()
  await getButton(page, 'Discard').click()
  await captureState({ page, name: 'edits-empty', expectedText: 'All sent' })
})
