import { screen, userEvent, waitFor } from '@testing-library/react-native'

import { PATHS } from '#booth/routes.js'
import { selectRecords } from '#booth/store/crate.js'
import { createOwnerClient } from '#test/booth/support/clients.js'
import { pressButton } from '#test/booth/support/controls.js'
import { renderBooth } from '#test/booth/support/render-booth.jsx'
import { drawShelfPhoto } from '#test/support/shelf-photo.js'

const RECOGNITION_TIMEOUT_MS = 120_000
const SPINE_TEXTS = ['NICK DRAKE - PINK MOON', 'SADE - DIAMOND LIFE', 'JONI MITCHELL']

async function openShelfScreen () {
  const app = renderBooth({ client: await createOwnerClient() })
  app.adapters.imagePicker.setNextImage((await drawShelfPhoto(SPINE_TEXTS).toBuffer()).toString('base64'))
  await screen.findByRole('tab', { name: 'Crate' })
  app.openPath(PATHS.shelfPhoto)
  return app
}

test('a refused camera offers the system settings', async () => {
  const { adapters } = await openShelfScreen()
  adapters.imagePicker.setPermissionDenied(true)

  await pressButton('Take a photo')
  await pressButton('Open settings')

  expect(adapters.systemSettings.getOpenCount()).toBe(1)
})

test('a failed upload is retried with the same photo', async () => {
  const { adapters: { mediaStore } } = await openShelfScreen()
  mediaStore.setServerEnabled(false)
  mediaStore.setFailing(true)
  await pressButton('Take a photo')
  await screen.findByText(/The photo wasn’t uploaded/)

  mediaStore.setFailing(false)
  await pressButton('Try again')

  await waitFor(() => expect(mediaStore.getUrls()).toHaveLength(1))
})

test('choosing another photo removes the upload that was not read', async () => {
  const { adapters: { mediaStore } } = await openShelfScreen()
  mediaStore.setServerEnabled(false)
  await pressButton('Take a photo')
  await screen.findByText(/The spines weren’t read/)

  await pressButton('Use another photo')

  await waitFor(() => expect(mediaStore.getUrls()).toEqual([]))
})

test('only confirmed and corrected candidates are added to the crate', async () => {
  const { store } = await openShelfScreen()
  await pressButton('Take a photo')

  await userEvent.press(await screen.findByRole('checkbox', { name: /Pink Moon/ }, { timeout: RECOGNITION_TIMEOUT_MS }))
  await pressButton(/JONI MITCHELL/)
  await pressButton(/^Blue/)
  await pressButton('Add 2 records')

  await waitFor(() => expect(selectRecords(store.getState()).map(({ title }) => title).sort()).toEqual(['Blue', 'Pink Moon']))
}, 2 * RECOGNITION_TIMEOUT_MS)
