import { expect, test } from 'vitest'

import { actionEnded, changeStarted, cuesReceived, queueSlice, selectSessionCues } from '#booth/store/queue.js'

const WAITING_CUE = { id: 'first', status: 'waiting', order: 1 }
const PLAY_ACTIONS = [cuesReceived([WAITING_CUE]), changeStarted({ actionId: 'play', cueId: 'first', fields: { status: 'playing' } })]

function getStatusAfter (actions) {
  return selectSessionCues({ queue: actions.reduce(queueSlice.reducer, queueSlice.getInitialState()) })[0].status
}

test('a change shows before the server confirms it', () => {
  expect(getStatusAfter(PLAY_ACTIONS)).toBe('playing')
})

test('a change outlasts a snapshot that does not have it yet', () => {
  expect(getStatusAfter([...PLAY_ACTIONS, cuesReceived([WAITING_CUE, { id: 'second', status: 'waiting' }])])).toBe('playing')
})

test('a refused change rolls back', () => {
  expect(getStatusAfter([...PLAY_ACTIONS, actionEnded('play')])).toBe('waiting')
})

test('another device’s action on the same cue replaces the change', () => {
  expect(getStatusAfter([...PLAY_ACTIONS, cuesReceived([{ ...WAITING_CUE, status: 'passed' }])])).toBe('passed')
})
