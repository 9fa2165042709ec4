// The chime for a guest's own record: a rising E major arpeggio, synthesized so that nothing is downloaded.

const NOTE_FREQUENCIES_HZ = [659.25, 830.61, 987.77, 1318.51]
const NOTE_INTERVAL_SEC = 0.12
const ATTACK_SEC = 0.01
const DECAY_SEC = 1.1
const PEAK_GAIN = 0.2
const SILENT_GAIN = 0.0001

function scheduleNote ({ audioContext, frequency, startSec }) {
  const oscillator = new OscillatorNode(audioContext, { frequency })
  const envelope = new GainNode(audioContext, { gain: SILENT_GAIN })
  envelope.gain.setValueAtTime(SILENT_GAIN, startSec)
  envelope.gain.exponentialRampToValueAtTime(PEAK_GAIN, startSec + ATTACK_SEC)
  envelope.gain.exponentialRampToValueAtTime(SILENT_GAIN, startSec + DECAY_SEC)
  oscillator.connect(envelope).connect(audioContext.destination)
  oscillator.start(startSec)
  oscillator.stop(startSec + DECAY_SEC)
}

export function createChime () {
  let audioContext = null

  // Browsers start audio only inside a tap, and iOS suspends it again in the background, so every tap unlocks it.
  document.addEventListener('click', () => {
    audioContext ??= new AudioContext()
    if (audioContext.state !== 'running') audioContext.resume()
  })

  return {
    /** Stays silent while audio is locked: notes scheduled then would sound at the next tap, however much later. */
    playChime () {
      if (audioContext?.state !== 'running') return
      NOTE_FREQUENCIES_HZ.forEach((frequency, noteIndex) => {
        scheduleNote({ audioContext, frequency, startSec: audioContext.currentTime + noteIndex * NOTE_INTERVAL_SEC })
      })
    }
  }
}
