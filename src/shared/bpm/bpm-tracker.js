// The live form of estimateBpm. It spreads each estimate over several buffers, so that none holds the thread long.

import { getAutocorrelation } from './autocorrelation.js'
import { createOnsetDetector } from './onset-detector.js'
import { ESTIMATE_HISTORY_LENGTH, getStableBpm } from './stable-bpm.js'
import { getBestTempo } from './tempo-comb.js'

/** Returns `{ addSamples }`. onReading gets the stable reading, or null, once for each second of audio. */
export function createBpmTracker ({ sampleRate, onReading }) {
  const onsetDetector = createOnsetDetector({ sampleRate })
  let newSampleCount = 0
  let pendingEnvelopes = []
  let autocorrelations = []
  let recentBpms = []
  let displayedBpm = null

  function finishEstimate () {
    const { bpm } = getBestTempo({ autocorrelations, frameRate: onsetDetector.frameRate })
    autocorrelations = []
    recentBpms = [...recentBpms, bpm].slice(-ESTIMATE_HISTORY_LENGTH)
    displayedBpm = getStableBpm({ recentBpms, displayedBpm })
    onReading(displayedBpm)
  }

  function addSamples (samples) {
    onsetDetector.addSamples(samples)
    newSampleCount += samples.length

    if (pendingEnvelopes.length > 0) {
      autocorrelations.push(getAutocorrelation(pendingEnvelopes.pop()))
    } else if (autocorrelations.length > 0) {
      finishEstimate()
    } else if (newSampleCount >= sampleRate) {
      newSampleCount = 0
      pendingEnvelopes = onsetDetector.getEnvelopes()
    }
  }

  return { addSamples }
}
