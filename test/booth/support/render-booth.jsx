import { act, render } from '@testing-library/react-native'
import { parsePath } from 'react-router-native'

import { createBoothApp } from '#booth/app.jsx'
import { screenOpened } from '#booth/store/navigation.js'
import { createFakeAdapters } from '#dev/booth/create-fake-adapters.js'
import { createFakeStorage } from '#dev/booth/fakes/storage.js'

import { GUEST_BASE_URL } from './clients.js'

export function createTestAdapters (client) {
  return { ...createFakeAdapters(client), storage: createFakeStorage() }
}

/** Renders the whole app for a client of clients.js. Passing the same adapters again simulates a restart. */
export function renderBooth ({ client, adapters = createTestAdapters(client) }) {
  const { App, store } = createBoothApp({ firebase: client.firebase, adapters, config: { guestBaseUrl: GUEST_BASE_URL } })
  const { unmount } = render(<App />)
  const openPath = (path) => act(() => { store.dispatch(screenOpened({ location: parsePath(path) })) })
  return { adapters, store, openPath, unmount }
}
