// Retry timing for both apps.

const INITIAL_DELAY_MS = 500
const MAX_DELAY_MS = 15_000

/** Returns an exponential delay. The jitter keeps a room of phones from reconnecting at the same instant. */
export function getBackoffDelayMs (attemptIndex) {
  const ceilingMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** attemptIndex)
  return ceilingMs * (0.5 + Math.random() / 2)
}

/** Calls subscribe({ onData, onError }) again after each error, since a Firestore listener ends on its first one. */
export function subscribeWithRetry ({ subscribe, onData, onError }) {
  let attemptIndex = 0
  let retryTimer = null
  let unsubscribe = null

  function startSubscription () {
    unsubscribe = subscribe({
      onData (...values) {
        attemptIndex = 0
        onData(...values)
      },
      onError (error) {
        retryTimer = setTimeout(startSubscription, getBackoffDelayMs(attemptIndex++))
        onError?.(error)
      }
    })
  }

  startSubscription()
  return () => {
    clearTimeout(retryTimer)
    unsubscribe()
  }
}
