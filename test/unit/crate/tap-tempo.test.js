import { expect, test } from 'vitest'

import { appendTap, getTappedBpm } from '#shared/crate/tap-tempo.js'

function getBpmAfterTaps (timesMs) {
  return getTappedBpm(timesMs.reduce((tapTimesMs, nowMs) => appendTap({ tapTimesMs, nowMs }), []))
}

test('two taps give no tempo', () => {
  expect(getBpmAfterTaps([0, 500])).toBeNull()
})

test('uneven taps give their mean tempo', () => {
  expect(getBpmAfterTaps([0, 480, 1030, 1500])).toBe(120)
})

test('a pause starts a new measurement', () => {
  expect(getBpmAfterTaps([0, 500, 1000, 6000, 6750, 7500])).toBe(80)
})
