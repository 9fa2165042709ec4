// Turns audio into onset envelopes: how sharply the sound rises in each frame, in four registers from bass to treble.

import FFT from 'fft.js'

export const ANALYSIS_SAMPLE_RATE = 11_025

const WINDOW_SEC = 8
const FRAME_SIZE = 512
const FRAMES_PER_SECOND = 75
const MIN_FREQUENCY_HZ = 40
const MAX_FREQUENCY_HZ = 5400
const REGISTER_COUNT = 4
const BANDS_PER_REGISTER = 8
const BAND_COUNT = REGISTER_COUNT * BANDS_PER_REGISTER
// Adjacent frames mostly overlap, so a rise is measured across two hops.
const FLUX_LAG_FRAME_COUNT = 2

const HANN_WINDOW = Array.from({ length: FRAME_SIZE }, (_, index) => 0.5 - 0.5 * Math.cos(2 * Math.PI * index / FRAME_SIZE))

/** Returns BAND_COUNT + 1 FFT bin indexes, evenly spaced on the mel scale. */
function getBandEdges (sampleRate) {
  const [minMel, maxMel] = [MIN_FREQUENCY_HZ, Math.min(MAX_FREQUENCY_HZ, sampleRate / 2)].map((hz) => Math.log1p(hz / 700))
  return Array.from({ length: BAND_COUNT + 1 }, (_, index) => {
    const frequencyHz = 700 * Math.expm1(minMel + (maxMel - minMel) * index / BAND_COUNT)
    return Math.round(frequencyHz / sampleRate * FRAME_SIZE)
  })
}

/** The fourth root compresses like a logarithm, but needs no floor that would depend on the microphone's gain. */
function getBandLevels ({ spectrum, bandEdges }) {
  const levels = []
  for (let bandIndex = 0; bandIndex < BAND_COUNT; bandIndex++) {
    let energy = 0
    const endIndex = bandEdges[bandIndex + 1] * 2
    for (let index = bandEdges[bandIndex] * 2; index < endIndex; index++) energy += spectrum[index] * spectrum[index]
    levels.push(energy ** 0.25)
  }
  return levels
}

function getRegisterFlux ({ levels, earlierLevels, registerIndex }) {
  let flux = 0
  const firstBandIndex = registerIndex * BANDS_PER_REGISTER
  for (let bandIndex = firstBandIndex; bandIndex < firstBandIndex + BANDS_PER_REGISTER; bandIndex++) {
    flux += Math.max(0, levels[bandIndex] - earlierLevels[bandIndex])
  }
  return flux
}

/** Returns `{ frameRate, addSamples, getEnvelopes }`. It holds one frame of audio and the last 8 s of envelopes. */
export function createOnsetDetector ({ sampleRate }) {
  const decimationFactor = Math.max(1, Math.round(sampleRate / ANALYSIS_SAMPLE_RATE))
  const hopSize = Math.round(sampleRate / decimationFactor / FRAMES_PER_SECOND)
  const frameRate = sampleRate / decimationFactor / hopSize
  const bandEdges = getBandEdges(sampleRate / decimationFactor)
  const fft = new FFT(FRAME_SIZE)
  const spectrum = fft.createComplexArray()
  const frame = new Float64Array(FRAME_SIZE)
  const windowedFrame = new Array(FRAME_SIZE).fill(0)
  const recentLevels = []
  const envelopes = Array.from({ length: REGISTER_COUNT }, () => [])
  let frameLength = 0
  let sampleSum = 0
  let summedSampleCount = 0

  function analyzeFrame () {
    for (let index = 0; index < FRAME_SIZE; index++) windowedFrame[index] = frame[index] * HANN_WINDOW[index]
    fft.realTransform(spectrum, windowedFrame)
    const levels = getBandLevels({ spectrum, bandEdges })
    recentLevels.push(levels)
    if (recentLevels.length <= FLUX_LAG_FRAME_COUNT) return

    const earlierLevels = recentLevels.shift()
    envelopes.forEach((envelope, registerIndex) => {
      envelope.push(getRegisterFlux({ levels, earlierLevels, registerIndex }))
      if (envelope.length > WINDOW_SEC * frameRate) envelope.shift()
    })
  }

  function addSamples (samples) {
    for (let index = 0; index < samples.length; index++) {
      sampleSum += samples[index]
      if (++summedSampleCount < decimationFactor) continue
      frame[frameLength++] = sampleSum
      sampleSum = 0
      summedSampleCount = 0

      if (frameLength < FRAME_SIZE) continue
      analyzeFrame()
      frame.copyWithin(0, hopSize)
      frameLength -= hopSize
    }
  }

  return { frameRate, addSamples, getEnvelopes: () => envelopes.map((envelope) => envelope.slice()) }
}
