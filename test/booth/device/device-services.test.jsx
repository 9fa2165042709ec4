import { randomUUID } from 'node:crypto'

import { act, screen, userEvent, waitFor } from '@testing-library/react-native'

import { getThreadsQuery } from '#booth/backend/night-queries.js'
import { PATHS } from '#booth/routes.js'
import { selectBooth } from '#booth/store/account.js'
import { foregroundChanged } from '#booth/store/connection.js'
import { liveDataApi } from '#booth/store/live-data.js'
import { selectTopPath } from '#booth/store/navigation.js'
import { selectTicketStatuses } from '#booth/store/printer.js'
import { createGuestClient, createOwnerClient } from '#test/booth/support/clients.js'
import { pressButton } from '#test/booth/support/controls.js'
import { createTestAdapters, renderBooth } from '#test/booth/support/render-booth.jsx'

/** Renders a Pro venue whose window is open. cueNewRecord adds a record and cues it as a guest. */
async function renderOpenVenue () {
  const [client, guest] = await Promise.all([createOwnerClient(), createGuestClient()])
  await client.backend.callFunction('applyFakePurchase', { product: 'pro_yearly', active: true })
  await client.backend.callFunction('setWindowState', { windowState: 'open' })
  const app = renderBooth({ client })
  await waitFor(() => expect(app.adapters.liveActivity.getContent()).not.toBeNull())

  async function cueNewRecord (title) {
    const [recordId, cueId] = [randomUUID(), randomUUID()]
    await client.backend.callFunction('addRecord', { operationId: randomUUID(), recordId, fields: { artist: 'Sade', title, shelfLocation: 'B-3' } })
    await guest.backend.callFunction('createCue', { boothId: client.boothId, cueId, recordId, nickname: 'Mina' })
    return cueId
  }
  return { ...app, client, guest, cueNewRecord }
}

async function submitPrinterAddress ({ venue, address = 'printer.test' }) {
  await venue.openPath(PATHS.printer)
  await userEvent.paste(await screen.findByLabelText('Printer address'), address)
  await pressButton('Pair and print a test')
}

/** Ends on the Cue screen, with the test ticket removed from the printer. */
async function renderPairedVenue () {
  const venue = await renderOpenVenue()
  await submitPrinterAddress({ venue })
  await screen.findByText('Ready')
  await venue.openPath(PATHS.cue)
  venue.adapters.printerSocket.tickets.length = 0
  return venue
}

function getTicketTexts ({ adapters }) {
  return adapters.printerSocket.tickets.map((bytes) => Buffer.from(bytes).toString('latin1'))
}

function waitUntilPrinted ({ store, cueId }) {
  return waitFor(() => expect(selectTicketStatuses(store.getState())[cueId]).toBe('printed'))
}

describe('tickets', () => {
  test('a printer that does not answer is not paired, and its address stays in the form', async () => {
    const venue = await renderOpenVenue()
    venue.adapters.printerSocket.condition = 'unreachable'

    await submitPrinterAddress({ venue })

    expect(await screen.findByText('Cueslip also needs Local Network access.')).toBeVisible()
    expect(screen.getByLabelText('Printer address')).toHaveDisplayValue('printer.test')
  })

  test('each cue prints once, with its shelf, across a restart', async () => {
    const venue = await renderPairedVenue()
    await waitUntilPrinted({ store: venue.store, cueId: await venue.cueNewRecord('Promise') })

    venue.unmount()
    const { store } = renderBooth(venue)
    await waitUntilPrinted({ store, cueId: await venue.cueNewRecord('Lovers Rock') })

    expect(getTicketTexts(venue)).toEqual([expect.stringMatching(/Promise.*Shelf B-3/s), expect.stringContaining('Lovers Rock')])
  })

  test('a ticket that failed prints on Reprint', async () => {
    const venue = await renderPairedVenue()
    venue.adapters.printerSocket.condition = 'outOfPaper'
    const cueId = await venue.cueNewRecord('Promise')
    await screen.findByText('The printer is out of paper or its cover is open.')

    venue.adapters.printerSocket.condition = 'ready'
    await pressButton('Reprint')
    await waitUntilPrinted({ store: venue.store, cueId })

    expect(getTicketTexts(venue)).toHaveLength(1)
  })

  test('a venue whose Pro has ended prints nothing', async () => {
    const venue = await renderPairedVenue()
    await venue.adapters.billing.expireEntitlement('pro_yearly')

    await venue.cueNewRecord('Promise')
    await waitFor(() => expect(venue.adapters.liveActivity.getContent().waitingCount).toBe(1))

    expect(selectTicketStatuses(venue.store.getState())).toEqual({})
  })
})

describe('the Live Activity', () => {
  test('it shows the record now playing and the waiting count', async () => {
    const { adapters, client, cueNewRecord } = await renderOpenVenue()
    await cueNewRecord('Lovers Rock')

    await client.backend.callFunction('playCue', { cueId: await cueNewRecord('Promise') })

    await waitFor(() => expect(adapters.liveActivity.getContent()).toMatchObject({ title: 'Promise', waitingCount: 1 }))
  })

  test('it ends with the session', async () => {
    const { adapters, client, store } = await renderOpenVenue()

    await client.backend.callFunction('endSession', { sessionId: selectBooth(store.getState()).activeSessionId })

    await waitFor(() => expect(adapters.liveActivity.getContent()).toBeNull())
  })
})

describe('alerts', () => {
  test.each([[true, 0], [false, 1]])('on the Cue screen with isForeground=%s, a cue raises %i alerts', async (isForeground, alertCount) => {
    const { adapters, store, cueNewRecord } = await renderOpenVenue()
    act(() => { store.dispatch(foregroundChanged(isForeground)) })

    await cueNewRecord('Promise')
    await waitFor(() => expect(adapters.liveActivity.getContent().waitingCount).toBe(1))

    expect(adapters.notifications.getAlerts()).toHaveLength(alertCount)
  })

  test('tapping the alert of a message opens its thread', async () => {
    const { adapters: { notifications }, client, guest, store } = await renderOpenVenue()
    const selectThreads = liveDataApi.endpoints.collection.select(getThreadsQuery(client.boothId))
    await waitFor(() => expect(selectThreads(store.getState()).data?.data).toEqual([]))
    await guest.backend.callFunction('sendGuestMessage', { boothId: client.boothId, messageId: randomUUID(), text: 'Thanks!', nickname: 'Mina' })
    await waitFor(() => expect(notifications.getAlerts()).toHaveLength(1))

    act(() => notifications.pressAlert(notifications.getAlerts()[0]))

    expect(selectTopPath(store.getState())).toBe(`/inbox/${guest.uid}`)
  })

  test('a push message is shown as an alert', async () => {
    const { adapters } = await renderOpenVenue()
    const message = { title: 'Cueslip', body: 'Last orders', path: PATHS.inbox }

    adapters.push.emitMessage(message)

    expect(adapters.notifications.getAlerts()).toMatchObject([message])
  })
})

test('after a rendering error, the button leads back to the app', async () => {
  const client = await createOwnerClient()
  const adapters = createTestAdapters(client)
  const { Stack } = adapters.screenStack
  jest.spyOn(console, 'error').mockImplementation(() => {})
  adapters.screenStack = { ...adapters.screenStack, Stack () { throw new Error('Rendering failed') } }
  renderBooth({ client, adapters })
  const backButton = await screen.findByRole('button', { name: 'Back to the start' })

  adapters.screenStack.Stack = Stack
  await userEvent.press(backButton)

  expect(await screen.findByRole('tab', { name: 'Cue' })).toBeSelected()
})
