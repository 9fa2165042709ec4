// Picks the tempo whose beats, bars and subdivisions best fit the autocorrelation.

const MIN_BPM = 60
const MAX_BPM = 200
const CANDIDATE_COUNT = 400

// A beat, half a bar, a bar and two bars.
const BEAT_MULTIPLES = [1, 2, 4, 8]
const EIGHTH_NOTE_WEIGHT = 0.2
const SIXTEENTH_NOTE_WEIGHT = 0.15
// At longer lags too little of the window overlaps itself.
const MAX_LAG_RATIO = 0.69

// Half and double tempo fit about equally. Listeners tap near two beats a second, so that breaks the tie.
const PREFERRED_BPM = 125

const MIN_PULSE_STRENGTH = 0.7

// Speech, babble and noise score below this over a full window.
const MIN_CONFIDENCE = 0.09
const MIN_WINDOW_SEC = 7.5

const CANDIDATES = Array.from({ length: CANDIDATE_COUNT + 1 }, (_, index) => {
  const bpm = MIN_BPM * (MAX_BPM / MIN_BPM) ** (index / CANDIDATE_COUNT)
  return { bpm, priorWeight: Math.exp(-0.5 * Math.log2(bpm / PREFERRED_BPM) ** 2) }
})

function interpolateAtLag (autocorrelation, lag) {
  const index = Math.floor(lag)
  return autocorrelation[index] + (autocorrelation[index + 1] - autocorrelation[index]) * (lag - index)
}

function getPulseStrength (autocorrelation, beatLag) {
  let sum = 0
  let lagCount = 0
  for (const multiple of BEAT_MULTIPLES) {
    if (multiple * beatLag > autocorrelation.length * MAX_LAG_RATIO) break
    sum += interpolateAtLag(autocorrelation, multiple * beatLag)
    lagCount += 1
  }
  return sum / lagCount
}

/** A beat divides in two, or in three when it swings. */
function getSubdivisionStrength (autocorrelation, beatLag) {
  const eighthNoteStrength = Math.max(interpolateAtLag(autocorrelation, beatLag / 2), interpolateAtLag(autocorrelation, beatLag / 3))
  return EIGHTH_NOTE_WEIGHT * eighthNoteStrength + SIXTEENTH_NOTE_WEIGHT * interpolateAtLag(autocorrelation, beatLag / 4)
}

/** Equal beats with nothing between them, like a metronome's, have only one tempo, whatever the prior prefers. */
function isUndividedPulse (autocorrelation, beatLag) {
  return interpolateAtLag(autocorrelation, beatLag) > MIN_PULSE_STRENGTH &&
    [2, 3, 4].every((divisor) => interpolateAtLag(autocorrelation, beatLag / divisor) < MIN_CONFIDENCE)
}

/** Returns `{ bpm, confidence }` from one autocorrelation per register. bpm is null when confidence is low. */
export function getBestTempo ({ autocorrelations, frameRate }) {
  if (autocorrelations[0].length < MIN_WINDOW_SEC * frameRate) return { bpm: null, confidence: 0 }

  const meanAutocorrelation = autocorrelations[0].map((_, lag) => (
    autocorrelations.reduce((sum, autocorrelation) => sum + autocorrelation[lag], 0) / autocorrelations.length
  ))
  let best = { score: 0, bpm: null, confidence: 0 }
  for (const { bpm, priorWeight } of CANDIDATES) {
    const beatLag = 60 * frameRate / bpm
    const confidence = getPulseStrength(meanAutocorrelation, beatLag)
    const score = priorWeight * (confidence + getSubdivisionStrength(meanAutocorrelation, beatLag))
    if (score > best.score) best = { score, bpm, confidence }
  }
  const confidence = Math.min(1, Math.max(0, best.confidence))
  if (confidence < MIN_CONFIDENCE) return { bpm: null, confidence }

  const pulseBpm = [best.bpm * 2, best.bpm / 2].find((bpm) => (
    Math.round(bpm) >= MIN_BPM && Math.round(bpm) <= MAX_BPM && isUndividedPulse(meanAutocorrelation, 60 * frameRate / bpm)
  ))
  return { bpm: pulseBpm ?? best.bpm, confidence }
}
