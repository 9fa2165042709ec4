import { getAutocorrelation } from './autocorrelation.js'
import { createOnsetDetector } from './onset-detector.js'
import { getBestTempo } from './tempo-comb.js'

/**
 * Estimates the tempo of the last 8 s of mono samples, from 60 to 200 BPM. Returns `{ bpm, confidence }`; bpm is
 * null when confidence is low or samples is shorter than the window.
 */
export function estimateBpm ({ samples, sampleRate }) {
  const onsetDetector = createOnsetDetector({ sampleRate })
  onsetDetector.addSamples(samples)
  return getBestTempo({ autocorrelations: onsetDetector.getEnvelopes().map(getAutocorrelation), frameRate: onsetDetector.frameRate })
}
