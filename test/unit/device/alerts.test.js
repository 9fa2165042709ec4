import { expect, test } from 'vitest'

import { getCueAlerts, getMessageAlerts, getVisiblePaths } from '#booth/device/alerts.js'

import { createTranslator } from './translations.js'

const t = createTranslator()
const CUE = { id: 'a', guestId: 'mina', nickname: 'Mina', status: 'waiting', title: 'Rumours', artist: 'Fleetwood Mac', trackTitle: 'Dreams' }
const THREAD = { id: 'mina', nickname: 'Mina', lastMessageAt: 1000, lastMessageFrom: 'guest', lastMessageText: 'Thanks!' }

test('a new cue alerts with its guest and track, and opens the Cue', () => {
  expect(getCueAlerts({ t, items: [CUE], previousItems: [] })).toEqual([{ title: 'New cue from Mina', body: 'Dreams · Fleetwood Mac', path: '/cue' }])
})

test('a burst of cues is one alert', () => {
  const cues = ['a', 'b', 'c'].map((id) => ({ ...CUE, id }))

  expect(getCueAlerts({ t, items: cues, previousItems: [] })).toHaveLength(1)
})

test('a cue that Undo returns to the queue does not alert', () => {
  expect(getCueAlerts({ t, items: [CUE], previousItems: [{ ...CUE, status: 'passed' }] })).toEqual([])
})

test('a cue of the operator does not alert', () => {
  expect(getCueAlerts({ t, items: [{ ...CUE, guestId: null }], previousItems: [] })).toEqual([])
})

test('a new message alerts with its text, and opens its thread', () => {
  const alerts = getMessageAlerts({ t, items: [{ ...THREAD, lastMessageAt: 2000 }], previousItems: [THREAD] })

  expect(alerts).toEqual([{ title: 'Message from Mina', body: 'Thanks!', path: '/inbox/mina' }])
})

test('a reply from the booth does not alert', () => {
  expect(getMessageAlerts({ t, items: [{ ...THREAD, lastMessageAt: 2000, lastMessageFrom: 'booth' }], previousItems: [THREAD] })).toEqual([])
})

test('another change of a guest does not repeat the alert of their message', () => {
  expect(getMessageAlerts({ t, items: [{ ...THREAD, nickname: 'Minnie' }], previousItems: [THREAD] })).toEqual([])
})

test('no path is visible in the background', () => {
  expect(getVisiblePaths({ isForeground: false, topPath: '/cue', hasTwoPanes: true })).toEqual([])
})

test('the Cue is visible beside the second pane of a tablet', () => {
  expect(getVisiblePaths({ isForeground: true, topPath: '/crate', hasTwoPanes: true })).toEqual(['/cue', '/crate'])
})
