import { act, screen, userEvent, waitFor } from '@testing-library/react-native'

import { PATHS } from '#booth/routes.js'
import { lookUpScan } from '#booth/store/barcode-records.js'
import { selectRecords } from '#booth/store/crate.js'
import { createOwnerClient } from '#test/booth/support/clients.js'
import { fillField, pressButton, pressControl } from '#test/booth/support/controls.js'
import { createTestAdapters, renderBooth } from '#test/booth/support/render-booth.jsx'

// "Kind of Blue" in the local catalog.
const EAN_13 = '0400000010014'
const UPC_A = '400000010014'
const UNKNOWN_BARCODE = '4006381333931'

async function startApp ({ client, adapters }) {
  const { store, openPath, unmount } = renderBooth({ client, adapters })
  await screen.findByRole('tab', { name: 'Crate' })
  return { client, adapters, store, openPath, unmount, getRecords: () => selectRecords(store.getState()) }
}

async function openScreen ({ path, recordFields, statusAfterRequest = 'granted' }) {
  const client = await createOwnerClient()
  if (recordFields) await client.backend.callFunction('addRecord', { operationId: 'add', recordId: 'first', fields: recordFields })
  const adapters = createTestAdapters(client)
  adapters.barcodeScanner.setPermission({ statusAfterRequest })
  const app = await startApp({ client, adapters })
  app.openPath(path)
  return app
}

async function openScanner (options) {
  const app = await openScreen({ path: PATHS.barcode, ...options })
  await screen.findByRole('switch', { name: 'Flashlight' })
  return { ...app, scanBarcode: (text) => act(() => app.adapters.barcodeScanner.scanBarcode(text)) }
}

async function scanOffline (barcode) {
  const app = await openScanner()
  act(() => app.adapters.network.setHasNetwork(false))
  app.scanBarcode(barcode)
  await screen.findByText('Saved until you’re online')
  return { ...app, restoreNetwork: () => act(() => app.adapters.network.setHasNetwork(true)) }
}

test('a sleeve that stays in view is added once, with one haptic', async () => {
  const { adapters, getRecords, scanBarcode } = await openScanner()

  for (const text of [EAN_13, UPC_A, EAN_13]) scanBarcode(text)

  await screen.findByText('Added')
  expect(getRecords()).toMatchObject([{ title: 'Kind of Blue', barcode: EAN_13, source: 'barcode' }])
  expect(adapters.haptics.playedPatterns).toEqual(['success'])
})

test('Undo removes a scanned record from the crate', async () => {
  const { getRecords, scanBarcode } = await openScanner()
  scanBarcode(EAN_13)

  await pressButton('Undo')

  await screen.findByText('No scans yet')
  expect(getRecords()).toEqual([])
})

test('scanning a record that was typed in says that it is already in the crate', async () => {
  const { scanBarcode } = await openScanner({ recordFields: { artist: 'Miles Davis', title: 'Kind of Blue' } })

  scanBarcode(UPC_A)

  expect(await screen.findByText('Already in your crate')).toBeOnTheScreen()
})

test('an offline scan is added when the connection returns', async () => {
  const { restoreNetwork } = await scanOffline(EAN_13)

  restoreNetwork()

  expect(await screen.findByText('Added')).toBeOnTheScreen()
})

test('an offline scan is added after a restart, without opening the scanner', async () => {
  const { client, adapters, unmount, restoreNetwork } = await scanOffline(EAN_13)
  unmount()
  restoreNetwork()

  const { getRecords } = await startApp({ client, adapters })

  await waitFor(() => expect(getRecords()).toMatchObject([{ title: 'Kind of Blue' }]))
})

test('an offline scan is still listed, with its result, after the scanner was closed', async () => {
  const { openPath, restoreNetwork } = await scanOffline(UNKNOWN_BARCODE)
  await pressButton('Back')
  restoreNetwork()

  openPath(PATHS.barcode)

  expect(await screen.findByText('No match')).toBeOnTheScreen()
})

test('an offline scan can be removed', async () => {
  await scanOffline(EAN_13)

  await userEvent.press(screen.getByRole('button', { name: `Remove scan ${EAN_13}` }))

  expect(screen.getByText('No scans yet')).toBeOnTheScreen()
})

test('a match that lacks a provider’s answer is added as pending, for the server to complete', async () => {
  const { store, getRecords } = await scanOffline(EAN_13)
  const album = { artist: 'Miles Davis', title: 'Kind of Blue', tracks: [{ position: '1', title: 'So What' }] }
  const backend = { callFunction: async () => ({ album, isComplete: false }) }

  await act(() => lookUpScan(EAN_13)(store.dispatch, store.getState, { backend }))

  expect(getRecords()).toMatchObject([{ title: 'Kind of Blue', tracks: [], enrichmentStatus: 'pending' }])
})

test('a barcode with no match is kept on the record that is typed in for it', async () => {
  const { getRecords, scanBarcode } = await openScanner()
  scanBarcode(UNKNOWN_BARCODE)

  await pressButton('Type in')
  await fillField('Artist', 'House Band')
  await fillField('Album title', 'Private Pressing')
  await pressButton('Add to crate')

  await screen.findByText('Added')
  expect(getRecords()).toMatchObject([{ title: 'Private Pressing', barcode: UNKNOWN_BARCODE }])
})

test('the flashlight switch lights the torch', async () => {
  const { adapters } = await openScanner()

  await pressControl('switch', 'Flashlight')

  expect(adapters.barcodeScanner.isTorchOn()).toBe(true)
})

test('with the camera refused, a typed barcode adds its record', async () => {
  await openScreen({ path: PATHS.barcode, statusAfterRequest: 'denied' })
  await screen.findByRole('button', { name: 'Open settings' })

  await fillField('Or type the barcode', '4 00000 01001 4')
  await pressButton('Look up barcode')

  expect(await screen.findByText('Kind of Blue')).toBeOnTheScreen()
})

test('pressing a search result adds its album', async () => {
  const { getRecords } = await openScreen({ path: PATHS.catalogSearch })

  await fillField('Artist or album', 'sade')
  await pressButton('Add Diamond Life by Sade')

  await screen.findByText('In crate')
  expect(getRecords()).toMatchObject([{ title: 'Diamond Life', source: 'search' }])
})

test('Show more appends the next page of results', async () => {
  await openScreen({ path: PATHS.catalogSearch })
  await userEvent.press(screen.getByText('Vinyl on Discogs'))
  await fillField('Artist or album', 'a')

  await pressButton('Show more')

  // The list renders only its first rows without a layout.
  await waitFor(() => expect(screen.getByTestId('catalog-results').props.data.length).toBeGreaterThan(50))
})

test('choosing a match fills in the record and keeps the typed title', async () => {
  const { getRecords } = await openScreen({ path: '/records/first/match', recordFields: { artist: 'Sade', title: 'Diamond' } })

  await userEvent.press(await screen.findByText('Diamond Life'))
  await pressButton('Use this match')

  await screen.findByText('Record updated.')
  expect(getRecords()).toMatchObject([{ title: 'Diamond', year: 1984, enrichmentStatus: 'matched' }])
})
