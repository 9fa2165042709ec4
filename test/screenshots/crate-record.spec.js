import { getButton } from '#test/e2e/support/booth-page.js'
import { createCatalogBooth } from '#test/e2e/support/crate.js'
import { openBooth, openBoothPath, test } from '#test/e2e/support/pages.js'

import { captureState } from './capture-state.js'

const LONG_RECORD = {
  artist: 'The Presidents of the United States of America featuring the London Philharmonic Orchestra',
  title: 'When the Pawn Hits the Conflicts He Thinks Like a King What He Knows Throws the Blows',
  shelfLocation: 'Basement, second rack from the stairs',
  isAvailable: false,
  enrichmentStatus: 'unmatched',
  sourceLinks: ['apple', 'discogs'].map((provider) => ({ provider, url: `https://${provider}.cueslip.test/1` }))
}

test('a record and its forms', async ({ page }) => {
  const { ownerClient, getRecordId } = await createCatalogBooth()
  await openBooth({ page, account: ownerClient, path: `/records/${getRecordId('Head Hunters')}` })
  await captureState({ page, name: 'record', expectedText: 'Watermelon Man' })

  await getButton(page, /Watermelon Man/).click()
  await page.getByRole('switch').scrollIntoViewIfNeeded()
  await captureState({ page, name: 'record-track-actions', expectedText: 'Available to guests' })

  await getButton(page, 'Edit').click()
  await captureState({ page, name: 'record-edit', expectedText: 'Tap tempo' })

  await page.getByRole('textbox', { name: 'Title' }).fill('')
  await page.getByRole('textbox', { name: 'Year' }).fill('73')
  await getButton(page, 'Save').click()
  await captureState({ page, name: 'record-edit-invalid', expectedText: 'Enter a year like 1973.' })

  await getButton(page, 'Back').click()
  await getButton(page, 'Discard').click()
  await getButton(page, 'Edit tracklist').click()
  await getButton(page, /Watermelon Man/).click()
  await captureState({ page, name: 'record-tracks', expectedText: 'Remove track' })

  await page.getByRole('textbox', { name: 'Position' }).fill('A1')
  await getButton(page, 'Save').click()
  await captureState({ page, name: 'record-tracks-invalid', expectedText: 'no other track has' })
})

test('a record with the longest names and no match', async ({ page }) => {
  const { ownerClient, recordIds } = await createCatalogBooth({ extraRecords: [LONG_RECORD] })
  await openBooth({ page, account: ownerClient, path: `/records/${recordIds.at(-1)}` })
  await captureState({ page, name: 'record-longest', expectedText: 'No match was found' })

  await page.evaluate(() => globalThis.cueslipPreview.adapters.imagePicker.setPermissionDenied(true))
  await getButton(page, 'Change cover').click()
  await captureState({ page, name: 'record-cover-menu', expectedText: 'Take a photo' })

  await getButton(page, 'Take a photo').click()
  await getButton(page, 'Open settings').scrollIntoViewIfNeeded()
  await captureState({ page, name: 'record-camera-refused', expectedText: 'Allow camera and photo access' })

  await page.evaluate(() => {
    const { imagePicker, mediaStore } = globalThis.cueslipPreview.adapters
    imagePicker.setNextImage('')
    mediaStore.setFailing(true)
  })
  await getButton(page, 'Change cover').click()
  await getButton(page, 'Choose a photo').click()
  await getButton(page, 'Try again').scrollIntoViewIfNeeded()
  await captureState({ page, name: 'record-upload-failed', expectedText: 'No connection.' })

  await getButton(page, 'Add a tracklist').click()
  await captureState({ page, name: 'record-tracks-empty', expectedText: 'No tracks yet' })
})

test('a read-only record and a missing one', async ({ page }) => {
  const { ownerClient, recordIds } = await createCatalogBooth({ plan: 'free' })
  await openBooth({ page, account: ownerClient, path: `/records/${recordIds.at(-2)}` })
  await captureState({ page, name: 'record-read-only', expectedText: 'Read-only: on Free' })

  await openBoothPath({ page, path: '/records/absent' })
  await captureState({ page, name: 'record-missing', expectedText: 'Not in the crate' })
})
