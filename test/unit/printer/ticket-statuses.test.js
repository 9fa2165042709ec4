import { expect, test } from 'vitest'

import {
  cuesArrived, printerPaired, printerRestored, printerSlice, ticketFailed, ticketPrinted, ticketStarted
} from '#booth/store/printer.js'

const NOW_MS = Date.UTC(2027, 0, 9, 22)
const MINUTE_MS = 60_000

function createCue (id, fields) {
  return { id, sessionId: 'friday', createdAt: NOW_MS, ...fields }
}

function createArrival (...cues) {
  return cuesArrived({ cues, nowMs: NOW_MS })
}

function reduceActions (...actions) {
  return actions.reduce((state, action) => printerSlice.reducer(state, action), printerSlice.getInitialState())
}

test('a new cue is queued', () => {
  expect(reduceActions(createArrival(createCue('a'))).ticketStatuses).toEqual({ a: 'queued' })
})

test('a cue that arrived while the app was away is offered, not printed', () => {
  const state = reduceActions(createArrival(createCue('a', { createdAt: NOW_MS - 3 * MINUTE_MS })))

  expect(state.ticketStatuses).toEqual({ a: 'unprinted' })
})

test('a printed cue that a reconnection delivers again stays printed', () => {
  const state = reduceActions(createArrival(createCue('a')), ticketPrinted('a'), createArrival(createCue('a')))

  expect(state.ticketStatuses).toEqual({ a: 'printed' })
})

test('the cues that were waiting before the pairing are not printed', () => {
  const state = reduceActions(printerPaired({ printer: {}, waitingCues: [createCue('a')] }), createArrival(createCue('a'), createCue('b')))

  expect(state.ticketStatuses).toEqual({ a: 'skipped', b: 'queued' })
})

test('after a restart, an interrupted ticket is offered and a printed one is left alone', () => {
  const cues = [createCue('a'), createCue('b')]
  const storedState = reduceActions(createArrival(...cues), ticketPrinted('a'), ticketStarted('b'))

  const state = reduceActions(printerRestored(storedState), createArrival(...cues))

  expect(state.ticketStatuses).toEqual({ a: 'printed', b: 'unprinted' })
})

test('a failure marks the queued tickets unprinted too', () => {
  const state = reduceActions(createArrival(createCue('a'), createCue('b')), ticketStarted('a'), ticketFailed())

  expect(state.ticketStatuses).toEqual({ a: 'unprinted', b: 'unprinted' })
})

test('the first cue of a session discards the statuses of the previous session', () => {
  const state = reduceActions(createArrival(createCue('a')), createArrival(createCue('b', { sessionId: 'saturday' })))

  expect(state.ticketStatuses).toEqual({ b: 'queued' })
})
