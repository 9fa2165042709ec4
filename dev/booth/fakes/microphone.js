const BUFFER_MS = 100

/** Returns sampleCount samples of a drum loop at bpm, starting at sample startIndex. */
export function synthesizeBeat ({ bpm, sampleRate, sampleCount, startIndex = 0 }) {
  const beatSec = 60 / bpm
  return Float32Array.from({ length: sampleCount }, (_, index) => {
    const sinceBeatSec = ((startIndex + index) / sampleRate) % beatSec
    const partials = [70, 220, 900, 2600].reduce((sum, frequency) => sum + Math.sin(2 * Math.PI * frequency * sinceBeatSec), 0)
    return 0.1 * partials * Math.exp(-sinceBeatSec * 30)
  })
}

/** Plays a drum loop at `bpm`, `speed` times faster than real time. A permission request resolves to `promptResult`. */
export function createFakeMicrophone () {
  const microphone = {
    permission: 'undetermined',
    promptResult: 'granted',
    bpm: 118,
    speed: 1,
    isListening: false,
    fetchPermission: async () => microphone.permission,

    async requestPermission () {
      if (microphone.permission === 'undetermined') microphone.permission = microphone.promptResult
      return microphone.permission
    },

    subscribeToSamples ({ sampleRate, onSamples }) {
      let startIndex = 0
      const timer = setInterval(() => {
        const sampleCount = Math.round(sampleRate * microphone.speed * BUFFER_MS / 1000)
        onSamples(synthesizeBeat({ bpm: microphone.bpm, sampleRate, sampleCount, startIndex }))
        startIndex += sampleCount
      }, BUFFER_MS)
      microphone.isListening = true

      return () => {
        clearInterval(timer)
        microphone.isListening = false
      }
    }
  }
  return microphone
}
