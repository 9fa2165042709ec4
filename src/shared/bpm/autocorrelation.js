// How closely an onset envelope repeats at each lag.

import FFT from 'fft.js'

// An envelope has 600 frames, so lags up to 424 do not wrap around. tempo-comb.js reads none longer.
const TRANSFORM_SIZE = 1024
// A quarter of a second on either side.
const MEAN_RADIUS_FRAME_COUNT = 19

const fft = new FFT(TRANSFORM_SIZE)
const spectrum = fft.createComplexArray()

/** Subtracts the moving mean, so that a slow swell does not correlate at every lag, and pads with zeros. */
function getDetrendedSignal (envelope) {
  const prefixSums = [0]
  for (let index = 0; index < envelope.length; index++) prefixSums.push(prefixSums[index] + envelope[index])

  const signal = new Array(TRANSFORM_SIZE).fill(0)
  for (let index = 0; index < envelope.length; index++) {
    const startIndex = Math.max(0, index - MEAN_RADIUS_FRAME_COUNT)
    const endIndex = Math.min(envelope.length, index + MEAN_RADIUS_FRAME_COUNT + 1)
    signal[index] = envelope[index] - (prefixSums[endIndex] - prefixSums[startIndex]) / (endIndex - startIndex)
  }
  return signal
}

/** Returns the unbiased autocorrelation by lag in frames: 1 at lag 0, or all zeros for silence. */
export function getAutocorrelation (envelope) {
  const signal = getDetrendedSignal(envelope)
  fft.realTransform(spectrum, signal)

  // The power spectrum is real and symmetric, so a second forward transform serves as the inverse.
  for (let bin = 0; bin <= TRANSFORM_SIZE / 2; bin++) {
    const power = spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2
    signal[bin] = power
    signal[(TRANSFORM_SIZE - bin) % TRANSFORM_SIZE] = power
  }
  fft.realTransform(spectrum, signal)

  const variance = spectrum[0] / envelope.length
  return envelope.map((_, lag) => variance > 0 ? spectrum[2 * lag] / (envelope.length - lag) / variance : 0)
}
