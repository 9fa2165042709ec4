import { expect, test } from 'vitest'

import { scrubEvent } from '#booth/device/scrub-event.js'

function scrubMessage (value) {
  return scrubEvent({ exception: { values: [{ type: 'Error', value }] } }).exception.values[0].value
}

test('personal data is removed from every part of an event', () => {
  const event = {
    message: 'Mina',
    user: { email: 'Mina@cueslip.test' },
    request: { data: { nickname: 'Mina' } },
    extra: { __serialized__: { note: 'For Mina' } },
    tags: { nickname: 'Mina' },
    breadcrumbs: [{ message: 'Touched Mina' }],
    contexts: { device: { name: 'Mina’s iPhone', model: 'iPhone17,1' }, state: { note: 'For Mina' } }
  }

  expect(JSON.stringify(scrubEvent(event))).not.toContain('Mina')
})

test('the release, the error type and the stack are kept', () => {
  const event = { release: '1.0.0', exception: { values: [{ type: 'TypeError', stacktrace: { frames: [{ function: 'CueRow' }] } }] } }

  expect(scrubEvent(event)).toMatchObject(event)
})

test.each([
  ['No account for mina@cueslip.test exists', 'No account for (email) exists'],
  ['Refused nickname=Night Owl', 'Refused nickname …'],
  ['Unexpected text node: For Mina', 'Unexpected text node …'],
  ['Cannot store {"note":"For Mina"}', 'Cannot store …'],
  ["Can't read property 'Mina' of undefined", "Can't read property …"],
  ['undefined is not a function', 'undefined is not a function']
])('the message "%s" is sent as "%s"', (message, expected) => {
  expect(scrubMessage(message)).toBe(expected)
})
