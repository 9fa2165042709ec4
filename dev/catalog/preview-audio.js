// Synthesizes a 30-second preview: a kick drum, a bass note and an arpeggio over four chords.

import wavefile from 'wavefile'

const SAMPLE_RATE = 11_025
const DURATION_SEC = 30
const FADE_SEC = 1
const DEFAULT_BPM = 72
const LOWEST_ROOT_HZ = 110
// Each chord is four notes, in semitones above the key's root.
const CHORDS = [[2, 5, 9, 12], [7, 11, 14, 17], [0, 4, 7, 11], [9, 12, 16, 19]]

function getPluckSample ({ frequencyHz, elapsedSec, decayRate }) {
  return Math.sin(2 * Math.PI * frequencyHz * elapsedSec) * Math.exp(-decayRate * elapsedSec)
}

/** seed picks the key and the arpeggio's direction, so that each track sounds different. */
export function createPreviewWav ({ bpm, seed }) {
  const beatSec = 60 / (bpm ?? DEFAULT_BPM)
  const stepSec = beatSec / 2
  const getFrequencyHz = (semitones) => LOWEST_ROOT_HZ * 2 ** ((seed * 5 % 12 + semitones) / 12)

  const samples = Int16Array.from({ length: SAMPLE_RATE * DURATION_SEC }, (_, sampleIndex) => {
    const timeSec = sampleIndex / SAMPLE_RATE
    const chord = CHORDS[Math.floor(timeSec / beatSec / 4) % CHORDS.length]
    const note = chord[Math.floor(timeSec / stepSec) * (seed % 2 ? 1 : 3) % chord.length]
    const kick = getPluckSample({ frequencyHz: 55, elapsedSec: timeSec % beatSec, decayRate: 18 })
    const bass = getPluckSample({ frequencyHz: getFrequencyHz(chord[0] - 12), elapsedSec: timeSec % (beatSec * 2), decayRate: 5 })
    const arpeggio = getPluckSample({ frequencyHz: getFrequencyHz(note + 12), elapsedSec: timeSec % stepSec, decayRate: 16 })
    const gain = Math.min(1, timeSec / FADE_SEC, (DURATION_SEC - timeSec) / FADE_SEC)
    return (kick * 9000 + bass * 6000 + arpeggio * 5000) * gain
  })

  const wav = new wavefile.WaveFile()
  wav.fromScratch(1, SAMPLE_RATE, '16', samples)
  return Buffer.from(wav.toBuffer())
}
