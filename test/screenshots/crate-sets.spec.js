import { expireLocalEntitlement } from '#dev/functions/local-entitlement.js'
import { getButton, setHasNetwork } from '#test/e2e/support/booth-page.js'
import { createCatalogBooth } from '#test/e2e/support/crate.js'
import { openBooth, test } from '#test/e2e/support/pages.js'
import { context } from '#test/support/backend.js'
import { createTestSet } from '#test/support/sets.js'

import { captureState } from './capture-state.js'

const SET_NAMES = ['Late Jazz', 'シティポップ', '비 오는 일요일', 'Slow records for the last hour before the first train leaves']

async function createBoothWithSets () {
  const booth = await createCatalogBooth()
  const setIds = []
  for (const [index, name] of SET_NAMES.entries()) {
    setIds.push(await createTestSet({ boothId: booth.boothId, name, recordIds: booth.recordIds.slice(index * 18, index * 15 + 12) }))
  }
  await booth.ownerClient.openSet({ setId: setIds[0] })
  return booth
}

test('the first set', async ({ page }) => {
  const { ownerClient } = await createCatalogBooth()
  await openBooth({ page, account: ownerClient, path: '/sets' })
  await captureState({ page, name: 'sets-empty', expectedText: 'No sets yet' })

  await getButton(page, 'New set').click()
  await page.getByRole('textbox', { name: 'Set name' }).fill('City Pop')
  await captureState({ page, name: 'sets-new', expectedText: 'Create set' })

  await getButton(page, 'Create set').click()
  await captureState({ page, name: 'set-empty', expectedText: 'An empty set' })

  await getButton(page, 'Choose records').click()
  await page.getByRole('checkbox').nth(1).click()
  await captureState({ page, name: 'set-add-records', expectedText: 'Add 1 record' })
})

test('sets, one of them open', async ({ page }) => {
  const { ownerClient } = await createBoothWithSets()
  await openBooth({ page, account: ownerClient, path: '/sets' })
  await captureState({ page, name: 'sets-full', expectedText: '12 records' })

  await getButton(page, /^Late Jazz/).click()
  await captureState({ page, name: 'set-open', expectedText: 'Recent' })

  await getButton(page, 'Set options').click()
  await getButton(page, 'Delete set').click()
  await captureState({ page, name: 'set-delete-open', expectedText: 'Delete the open set?' })

  await getButton(page, 'Cancel').click()
  await getButton(page, 'Select records').click()
  await page.getByRole('checkbox').first().click()
  await getButton(page, 'Add to set').click()
  await captureState({ page, name: 'set-picker', expectedText: 'Choose sets' })
})

test('sets after a downgrade, then offline', async ({ page }) => {
  const { boothId, ownerClient } = await createBoothWithSets()
  await expireLocalEntitlement({ context, boothId })
  await openBooth({ page, account: ownerClient, path: '/sets' })
  await getButton(page, /^Slow records/).click()
  await captureState({ page, name: 'set-read-only', expectedText: 'Read-only: on Free' })

  await getButton(page, 'Back').click()
  await setHasNetwork(page, false)
  await captureState({ page, name: 'sets-downgraded-offline', expectedText: 'opening one needs a connection' })
})
