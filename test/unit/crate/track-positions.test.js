import { expect, test } from 'vitest'

import { getNextPosition, getNextSidePosition } from '#shared/crate/track-positions.js'

test('the first track is A1', () => {
  expect(getNextPosition([])).toBe('A1')
})

test.each([['A9', 'A10'], ['7', '8'], ['2-3', '2-4'], ['B', 'B2']])('the position after %s is %s', (position, expectedPosition) => {
  expect(getNextPosition([{ position }])).toBe(expectedPosition)
})

test.each([['A4', 'B1'], ['7', null], ['CD1', null]])('the side after %s starts at %s', (position, expectedPosition) => {
  expect(getNextSidePosition([{ position }])).toBe(expectedPosition)
})
