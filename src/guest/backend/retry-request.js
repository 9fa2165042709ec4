import { getBackoffDelayMs } from '#shared/retry/backoff.js'

/** Resolves after the backoff delay of attemptIndex, or sooner if the browser comes online. */
function waitForRetry (attemptIndex) {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWait, getBackoffDelayMs(attemptIndex))
    window.addEventListener('online', finishWait)

    function finishWait () {
      clearTimeout(timer)
      window.removeEventListener('online', finishWait)
      resolve()
    }
  })
}

/** Calls sendRequest until it resolves, and returns its result. Stops, and returns undefined, once signal aborts. */
export async function retryRequest ({ sendRequest, onFailure, signal }) {
  for (let attemptIndex = 0; !signal?.aborted; attemptIndex++) {
    try {
      return await sendRequest()
    } catch (error) {
      if (!signal?.aborted) onFailure?.(error)
      await waitForRetry(attemptIndex)
    }
  }
}
