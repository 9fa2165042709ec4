import { expect } from '@playwright/test'
import sharp from 'sharp'

import { openBooth, test } from '#test/e2e/support/pages.js'
import { readDataUri, waitForSharedItem } from '#test/e2e/support/share-sheet.js'
import { createOpenBooth } from '#test/support/booths.js'
import { playRecords } from '#test/support/nights.js'

test('12. Share card opens the share sheet with an image that lists all 3 played records', async ({ page }) => {
  const booth = await createOpenBooth({ recordCount: 3 })
  await playRecords(booth)
  await openBooth({ page, account: booth.ownerClient, path: '/tonight' })

  await page.getByRole('button', { name: 'Share card' }).click()

  const { uris } = await waitForSharedItem({ page })
  expect(uris).toHaveLength(1)
  expect(await sharp(await readDataUri(uris[0])).metadata()).toMatchObject({ format: 'png', width: 1080, height: 1920 })
  await expect(page.getByTestId('story-card')).toContainText(/Album 1.*Album 2.*Album 3/)
})
