import { expect } from '@playwright/test'

import { openBooth, test } from '#test/e2e/support/pages.js'
import { createTestBooth } from '#test/support/booths.js'
import { drawShelfPhoto } from '#test/support/shelf-photo.js'

const INCOMPLETE_RESULT = {
  width: 400,
  height: 400,
  candidates: [{ phrases: ['SADE'], box: { x: 50, y: 200, length: 300, thickness: 20, angle: 0 }, album: null, isSearchIncomplete: true }]
}

test('a typed shelf location outlasts a retry of the recognition', async ({ page }) => {
  const { ownerClient } = await createTestBooth()
  await page.route('**/recognizeShelfPhoto', (route) => route.fulfill({ json: { result: INCOMPLETE_RESULT } }))
  await openBooth({ page, account: ownerClient, path: '/add/shelf-photo' })
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), page.getByRole('button', { name: 'Choose a photo' }).click()])
  await fileChooser.setFiles({ name: 'shelf.jpg', mimeType: 'image/jpeg', buffer: await drawShelfPhoto(['SADE']).toBuffer() })
  await page.getByRole('button', { name: /^Shelf$/ }).click()
  await page.getByRole('textbox', { name: 'Shelf location' }).fill('B-12')
  await page.getByRole('button', { name: 'Save' }).click()

  await Promise.all([page.waitForResponse('**/recognizeShelfPhoto'), page.getByRole('button', { name: 'Try again' }).click()])

  await expect(page.getByRole('button', { name: 'B-12' })).toBeVisible()
})
