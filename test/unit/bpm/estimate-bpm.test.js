import fc from 'fast-check'
import { expect, test } from 'vitest'

import { synthesizeBeat } from '#dev/booth/fakes/microphone.js'
import { createBpmTracker } from '#shared/bpm/bpm-tracker.js'
import { estimateBpm } from '#shared/bpm/estimate-bpm.js'
import { getStableBpm } from '#shared/bpm/stable-bpm.js'

const SAMPLE_RATE = 11_025
const BUFFER_LENGTH = 551

function createBeat ({ bpm, durationSec = 8, sampleRate = SAMPLE_RATE }) {
  return synthesizeBeat({ bpm, sampleRate, sampleCount: durationSec * sampleRate })
}

function getLastReading (sampleArrays) {
  let lastReading
  const tracker = createBpmTracker({ sampleRate: SAMPLE_RATE, onReading: (reading) => { lastReading = reading } })
  for (const samples of sampleArrays) {
    for (let index = 0; index < samples.length; index += BUFFER_LENGTH) tracker.addSamples(samples.subarray(index, index + BUFFER_LENGTH))
  }
  return lastReading
}

test.each([60, 66, 90, 118, 140, 165, 200])('estimateBpm finds a beat of %i BPM', (bpm) => {
  expect(estimateBpm({ samples: createBeat({ bpm }), sampleRate: SAMPLE_RATE }).bpm).toBeCloseTo(bpm, 0)
})

test.each([8000, 16_000, 44_100, 48_000])('estimateBpm reads audio at %i Hz', (sampleRate) => {
  expect(estimateBpm({ samples: createBeat({ bpm: 104, sampleRate }), sampleRate }).bpm).toBeCloseTo(104, 0)
})

test('estimateBpm does not depend on the gain', () => {
  const samples = createBeat({ bpm: 104 }).map((sample) => sample / 1000)

  expect(estimateBpm({ samples, sampleRate: SAMPLE_RATE }).bpm).toBeCloseTo(104, 0)
})

test.each([
  ['silence', new Float32Array(8 * SAMPLE_RATE)],
  ['white noise', Float32Array.from(fc.sample(fc.noBias(fc.integer({ min: -1000, max: 1000 })), { seed: 1, numRuns: 8 * SAMPLE_RATE }))],
  ['two seconds of a beat', createBeat({ bpm: 120, durationSec: 2 })],
  ['no samples', new Float32Array(0)]
])('estimateBpm reports no tempo for %s', (description, samples) => {
  expect(estimateBpm({ samples, sampleRate: SAMPLE_RATE }).bpm).toBeNull()
})

test('the live reading follows a change of record', () => {
  expect(getLastReading([createBeat({ bpm: 96, durationSec: 12 }), createBeat({ bpm: 128, durationSec: 14 })])).toBe(128)
})

test('the live reading clears when the music stops', () => {
  expect(getLastReading([createBeat({ bpm: 96, durationSec: 12 }), new Float32Array(13 * SAMPLE_RATE)])).toBeNull()
})

test.each([
  ['ignores one outlier', [120, 120, 60, 120, 120], 120],
  ['holds through drift of half a beat a minute', [120.6, 120.5, 120.7, 120.6, 120.5], 120],
  ['is null without a majority', [120, null, 90, null, 120], null]
])('getStableBpm %s', (description, recentBpms, expectedBpm) => {
  expect(getStableBpm({ recentBpms, displayedBpm: 120 })).toBe(expectedBpm)
})
