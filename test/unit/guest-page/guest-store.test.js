import { afterEach, expect, test, vi } from 'vitest'

import { persistStoredState, readStoredState } from '#guest/storage/stored-slices.js'
import { createStore } from '#guest/store/create-store.js'
import { selectExpectedRefusalCode, selectRemainingCueCount } from '#guest/store/cue-eligibility.js'
import { cueDraftChanged, messageDraftChanged, selectCueDraft, selectMessageDraft } from '#guest/store/drafts.js'
import { heartCue, submitCueDraft, submitMessageDraft } from '#guest/store/guest-actions.js'
import { cuesReceived, profileReceived } from '#guest/store/guest.js'
import { playbackReceived, queueEntriesReceived } from '#guest/store/queue.js'
import { selectReceipts } from '#guest/store/receipts.js'

const BOOTH = { id: 'booth', activeSessionId: 'tonight', capPerGuest: 2, windowState: 'open', isNoRepeatsEnabled: true }
const recordId = 'record'

afterEach(() => { vi.unstubAllGlobals() })

function createGuestStore (callFunction = vi.fn()) {
  const store = createStore({
    pageData: { booth: BOOTH, catalog: { rows: [] }, language: 'en' },
    storedState: readStoredState({ boothId: BOOTH.id }),
    services: { loadBackend: async () => ({ callFunction }) }
  })
  persistStoredState({ store, boothId: BOOTH.id })
  return store
}

function createFailingCall () {
  return vi.fn().mockRejectedValue(new Error('network is unavailable'))
}

test('a failed cue keeps its cueId and note across a reload', async () => {
  const storedValues = new Map()
  vi.stubGlobal('localStorage', { getItem: (key) => storedValues.get(key) ?? null, setItem: (key, value) => storedValues.set(key, value) })
  const callFunction = createFailingCall()
  const store = createGuestStore(callFunction)
  store.dispatch(cueDraftChanged({ recordId, note: 'Loud' }))

  await expect(store.dispatch(submitCueDraft({ recordId }))).rejects.toThrow()

  expect(selectCueDraft(createGuestStore().getState(), recordId)).toEqual({ note: 'Loud', cueId: callFunction.mock.lastCall[1].cueId })
})

test('corrupt stored state counts as empty', () => {
  vi.stubGlobal('localStorage', { getItem: () => '{"cuesByRecordId":', setItem: vi.fn() })

  expect(selectCueDraft(createGuestStore().getState(), recordId).note).toBe('')
})

test('the listener clears a draft whose response was lost', () => {
  const store = createGuestStore()
  store.dispatch(cueDraftChanged({ recordId, cueId: 'sent', note: 'Loud' }))

  store.dispatch(cuesReceived([{ id: 'sent', recordId }]))

  expect(selectCueDraft(store.getState(), recordId)).toMatchObject({ cueId: null, note: '' })
})

test('text typed while a message is being sent is kept', async () => {
  const store = createGuestStore()
  store.dispatch(messageDraftChanged({ text: 'Hello' }))

  const pendingSend = store.dispatch(submitMessageDraft())
  store.dispatch(messageDraftChanged({ text: 'Thanks' }))
  await pendingSend

  expect(selectMessageDraft(store.getState()).text).toBe('Thanks')
})

test('a second heart on a cue makes no call', async () => {
  const callFunction = vi.fn()
  const store = createGuestStore(callFunction)

  await Promise.all([store.dispatch(heartCue({ cueId: 'cue' })), store.dispatch(heartCue({ cueId: 'cue' }))])

  expect(callFunction).toHaveBeenCalledOnce()
})

test('a failed heart is rolled back', async () => {
  const store = createGuestStore(createFailingCall())

  await store.dispatch(heartCue({ cueId: 'cue' }))

  expect(selectReceipts(store.getState()).heart).toBeNull()
})

test('the cues of an earlier session do not count against the cap', () => {
  const store = createGuestStore()

  store.dispatch(profileReceived({ sessionId: 'earlier', cueCountSession: 2 }))

  expect(selectRemainingCueCount(store.getState())).toBe(2)
})

test.each([
  ['GUEST_MUTED', profileReceived({ isMuted: true })],
  ['CAP_REACHED', profileReceived({ sessionId: 'tonight', cueCountSession: 2 })],
  ['DUPLICATE_CUE', queueEntriesReceived([{ recordId }])],
  ['ALREADY_PLAYED', playbackReceived({ nowPlaying: { recordId }, playedCues: [] })],
  [null, queueEntriesReceived([{ recordId: 'other' }])]
])('selectExpectedRefusalCode returns %s', (expectedCode, action) => {
  const store = createGuestStore()

  store.dispatch(action)

  expect(selectExpectedRefusalCode(store.getState(), recordId)).toBe(expectedCode)
})
