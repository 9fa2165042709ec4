import { expect } from '@playwright/test'

import { openBooth, test } from '#test/e2e/support/pages.js'
import { fetchBoothCollection } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'

test('adding to a free crate of 50 records opens the upgrade sheet, and the count stays 50', async ({ page }) => {
  const { boothId, ownerClient } = await createTestBooth({ recordCount: 50 })
  await openBooth({ page, account: ownerClient })
  await page.getByRole('tab', { name: 'Crate' }).click()
  await expect(page.getByRole('heading', { name: 'Crate 50' })).toBeVisible()

  await page.getByRole('button', { name: 'Add', exact: true }).click()
  await page.getByRole('button', { name: /^Type-in/ }).click()

  await expect(page.getByRole('heading', { name: 'Your crate is full' })).toBeVisible()
  await expect(page.getByRole('button', { name: 'Go Pro' })).toBeVisible()
  await page.getByRole('button', { name: 'Not now' }).click()
  await expect(page.getByRole('heading', { name: 'Crate 50' })).toBeVisible()
  expect(await fetchBoothCollection(boothId, 'records')).toHaveLength(50)
})
