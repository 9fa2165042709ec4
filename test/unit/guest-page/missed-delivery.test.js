import { afterEach, beforeEach, expect, test, vi } from 'vitest'

import { createStore } from '#guest/store/create-store.js'
import { submitCueDraft, submitMessageDraft } from '#guest/store/guest-actions.js'
import { cuesReceived, profileReceived } from '#guest/store/guest.js'

const PAGE_DATA = { booth: { id: 'booth' }, catalog: { rows: [], recordCount: 0, facets: { genres: [], decades: [] } }, language: 'en', texts: {} }
const submitCue = submitCueDraft({ recordId: 'record', trackPosition: null })

function createGuestStore () {
  const backend = { callFunction: vi.fn(), restartListeners: vi.fn() }
  return { backend, store: createStore({ pageData: PAGE_DATA, services: { loadBackend: async () => backend } }) }
}

beforeEach(() => { vi.useFakeTimers() })
afterEach(() => { vi.useRealTimers() })

test.each([['cue', submitCue], ['message', submitMessageDraft()]])('an accepted %s that no listener delivers restarts the listeners', async (kind, action) => {
  const { backend, store } = createGuestStore()

  await store.dispatch(action)
  await vi.runAllTimersAsync()

  expect(backend.restartListeners).toHaveBeenCalledOnce()
})

test.each([
  ['with the profile does not restart', { id: 'guest' }, 0],
  ['without the profile restarts', null, 1]
])('a cue delivered %s the listeners', async (description, profile, expectedRestartCount) => {
  const { backend, store } = createGuestStore()
  await store.dispatch(submitCue)

  store.dispatch(profileReceived(profile))
  store.dispatch(cuesReceived([{ id: backend.callFunction.mock.lastCall[1].cueId }]))
  await vi.runAllTimersAsync()

  expect(backend.restartListeners).toHaveBeenCalledTimes(expectedRestartCount)
})
