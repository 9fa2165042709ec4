import { expect } from '@playwright/test'

import { openBooth, test } from '#test/e2e/support/pages.js'
import { createTestBooth } from '#test/support/booths.js'

test('a pasted YouTube Music link creates a set of the matched albums and lists the unmatched songs', async ({ page }) => {
  const { ownerClient } = await createTestBooth({ recordCount: 1 })
  await openBooth({ page, account: ownerClient })

  await page.getByRole('tab', { name: 'Crate' }).click()
  await page.getByRole('button', { name: 'Add', exact: true }).click()
  await page.getByRole('button', { name: /YouTube Music/ }).click()
  await page.getByLabel('Playlist link').fill('https://music.youtube.com/playlist?list=PLfriday-warm-up&si=shared')
  await page.getByRole('button', { name: 'Import playlist' }).click()

  await expect(page.getByRole('heading', { name: 'Unmatched songs · 2' })).toBeVisible()
  await expect(page.getByRole('button', { name: /The Basement Tapers – Demo No. 4/ })).toBeVisible()
  await expect(page.getByRole('button', { name: /How to clean a stylus/ })).toBeVisible()

  await page.getByRole('button', { name: /Friday Warm-Up/ }).click()
  await expect(page.getByRole('heading', { name: /Friday Warm-Up/ })).toBeVisible()
  for (const title of ['Diamond Life', 'Rumours', 'Head Hunters', 'Risqué']) {
    await expect(page.getByRole('button', { name: title })).toBeVisible()
  }
})
