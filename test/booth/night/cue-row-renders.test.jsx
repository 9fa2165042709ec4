import { act, screen } from '@testing-library/react-native'

import { TicketStatus } from '#booth/components/printer/ticket-status.jsx'
import { cuesReceived } from '#booth/store/queue.js'
import { createOwnerClient } from '#test/booth/support/clients.js'
import { renderBooth } from '#test/booth/support/render-booth.jsx'

// Every render of a row renders its TicketStatus, which therefore counts them.
jest.mock('#booth/components/printer/ticket-status.jsx', () => ({ TicketStatus: jest.fn(() => null), MissedTicketsBanner: () => null }))

function createCues () {
  return Array.from({ length: 200 }, (_, index) => (
    { id: `cue-${index}`, order: index, status: 'waiting', guestId: 'guest', nickname: 'Mina', artist: 'Sade', title: `Album ${index}`, createdAt: 0 }
  ))
}

test('with 200 waiting cues, a change to one renders only its row', async () => {
  const { store } = renderBooth({ client: await createOwnerClient() })
  await screen.findByText('No cues yet')
  act(() => { store.dispatch(cuesReceived(createCues())) })
  TicketStatus.mockClear()

  const changedCues = createCues().map((cue) => cue.id === 'cue-3' ? { ...cue, reply: 'Coming up soon.' } : cue)
  act(() => { store.dispatch(cuesReceived(changedCues)) })

  expect(TicketStatus.mock.calls.map(([props]) => props.cueId)).toEqual(['cue-3'])
})
