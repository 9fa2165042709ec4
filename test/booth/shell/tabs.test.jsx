import { screen, userEvent } from '@testing-library/react-native'

import { createOwnerClient } from '#test/booth/support/clients.js'
import { renderBooth } from '#test/booth/support/render-booth.jsx'

test('the app opens on the Cue tab, in the language of the booth', async () => {
  renderBooth({ client: await createOwnerClient({ language: 'ko' }) })

  expect(await screen.findByRole('tab', { name: '신청곡' })).toBeSelected()
})

test('pressing a tab selects it', async () => {
  renderBooth({ client: await createOwnerClient() })

  await userEvent.press(await screen.findByRole('tab', { name: 'Tonight' }))

  expect(screen.getByRole('tab', { name: 'Tonight' })).toBeSelected()
})
