import { expect } from '@playwright/test'

import { openBooth, test } from '#test/e2e/support/pages.js'
import { fetchBoothCollection } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'

test('2. a typed record is saved with its cover, year and tracklist', async ({ page }) => {
  const { boothId, ownerClient } = await createTestBooth()
  await openBooth({ page, account: ownerClient })
  await page.getByRole('tab', { name: 'Crate' }).click()
  await page.getByRole('button', { name: 'Add', exact: true }).click()
  await page.getByRole('button', { name: /^Type/ }).click()

  await page.getByRole('textbox', { name: 'Artist' }).fill('Miles Davis')
  await page.getByRole('textbox', { name: 'Album title' }).fill('Kind of Blue')
  await page.getByRole('button', { name: 'Add to crate' }).click()

  const recordSummary = page.getByRole('button', { name: /Kind of Blue.*1959/ })
  await expect(recordSummary.locator('img')).toHaveJSProperty('naturalWidth', 600)
  await expect(page.getByText('Flamenco Sketches')).toBeVisible()
  const [record] = await fetchBoothCollection(boothId, 'records')
  expect(record).toMatchObject({ year: 1959, coverUrl: expect.stringContaining('/covers/') })
  expect(record.tracks.map((track) => track.position)).toEqual(['A1', 'A2', 'A3', 'B1', 'B2'])
})
