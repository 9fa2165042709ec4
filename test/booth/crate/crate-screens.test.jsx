import { randomUUID } from 'node:crypto'

import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'

import { selectRecordById } from '#booth/store/crate.js'
import { selectScreenEntries } from '#booth/store/navigation.js'
import { createOwnerClient } from '#test/booth/support/clients.js'
import { fillField, pressButton, pressControl } from '#test/booth/support/controls.js'
import { renderBooth } from '#test/booth/support/render-booth.jsx'

const RECORDS_BY_ID = {
  'head-hunters': { artist: 'Herbie Hancock', title: 'Head Hunters', tracks: [{ position: 'A2', title: 'Watermelon Man' }] },
  rumours: { artist: 'Fleetwood Mac', title: 'Rumours' }
}

async function renderCrate (path) {
  const client = await createOwnerClient()
  const sendEdit = (functionName, input) => client.backend.callFunction(functionName, { operationId: randomUUID(), ...input })
  for (const [recordId, fields] of Object.entries(RECORDS_BY_ID)) await sendEdit('addRecord', { recordId, fields })

  const app = renderBooth({ client })
  await screen.findByRole('tab', { name: 'Crate' })
  await app.openPath(path)
  return { ...app, sendEdit }
}

test('a search by track title lists only its record, with that track', async () => {
  await renderCrate('/crate')

  await fillField('Artist, album or track', 'watermelon')

  expect(await screen.findByText('A2 Watermelon Man · Herbie Hancock')).toBeOnTheScreen()
  expect(screen.queryByText('Rumours')).not.toBeOnTheScreen()
})

test('choosing a sort changes only the query of the current screen', async () => {
  const { store } = await renderCrate('/crate')
  const [entry] = selectScreenEntries(store.getState())

  await pressControl('radio', 'Artist')

  expect(selectScreenEntries(store.getState())).toMatchObject([{ key: entry.key, pathname: '/crate', search: '?sort=artist' }])
})

test('saving the record form keeps a field that another device changed meanwhile', async () => {
  const { store, sendEdit } = await renderCrate('/records/rumours/edit')
  const getRecord = () => selectRecordById(store.getState(), 'rumours')
  await fillField('Shelf location', 'R-02')
  await sendEdit('updateRecords', { recordIds: ['rumours'], fields: { year: 1977 } })
  await waitFor(() => expect(getRecord().year).toBe(1977))

  await pressButton('Save')

  await waitFor(() => expect(getRecord()).toMatchObject({ year: 1977, shelfLocation: 'R-02' }))
})

test('the record form keeps its input when the disk is full', async () => {
  const { adapters } = await renderCrate('/records/rumours/edit')
  await fillField('Shelf location', 'R-02')
  adapters.storage.isFull = true

  await pressButton('Save')

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Shelf location')).toHaveDisplayValue('R-02')
})

test('three taps half a second apart enter 120 BPM', async () => {
  await renderCrate('/records/rumours/edit')
  const tapButton = await screen.findByRole('button', { name: 'Tap tempo' })
  const startMs = Date.now()
  const getNowMs = jest.spyOn(Date, 'now')

  for (const offsetMs of [0, 500, 1000]) {
    getNowMs.mockReturnValue(startMs + offsetMs)
    fireEvent.press(tapButton)
  }
  getNowMs.mockRestore()

  expect(await screen.findByDisplayValue('120')).toBeOnTheScreen()
})

test('deleting a record from its screen returns to the crate without it', async () => {
  await renderCrate('/crate')
  await pressButton(/^Head Hunters/)

  await pressButton('Delete record')
  await pressButton('Delete 1 record')

  expect(await screen.findByRole('heading', { name: 'Crate 1' })).toBeOnTheScreen()
})

test('a new set can be opened for tonight once it has records', async () => {
  await renderCrate('/sets')
  await pressButton('New set')
  await fillField('Set name', 'Late Jazz')
  await pressButton('Create set')
  await pressButton('Choose records')
  await pressButton('All')
  await pressButton('Add 2 records')

  await userEvent.press(await screen.findByRole('button', { name: 'Open tonight: Late Jazz', disabled: false }))

  expect(await screen.findByText('Open to guests')).toBeOnTheScreen()
})

test('a record that another device deletes leaves the selection', async () => {
  const { sendEdit } = await renderCrate('/crate')
  await pressButton('Select records')
  await pressButton('All')

  await sendEdit('deleteRecords', { recordIds: ['rumours'] })

  expect(await screen.findByRole('heading', { name: '1 selected' })).toBeOnTheScreen()
})

test('opening a tab over an edited form asks first, and continues on Discard', async () => {
  const { openPath } = await renderCrate('/records/rumours/edit')
  await fillField('Shelf location', 'R-02')

  await openPath('/cue')
  await pressButton('Discard')

  expect(await screen.findByRole('tab', { name: 'Cue' })).toBeSelected()
})
