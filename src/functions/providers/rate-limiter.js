// A moving-window limit on this process's requests to one provider.

export function createRateLimiter ({ maxCount, windowMs }) {
  const sendTimesMs = []
  let pausedUntilMs = 0

  return {
    /** Reserves a send time and returns the delay until it, or null when that delay would exceed maxDelayMs. */
    reserveRequest ({ nowMs, maxDelayMs }) {
      const windowOpenMs = sendTimesMs.length < maxCount ? 0 : sendTimesMs[0] + windowMs
      const sendTimeMs = Math.max(nowMs, pausedUntilMs, windowOpenMs)
      if (sendTimeMs - nowMs > maxDelayMs) return null

      sendTimesMs.push(sendTimeMs)
      if (sendTimesMs.length > maxCount) sendTimesMs.shift()
      return sendTimeMs - nowMs
    },

    pauseRequests ({ untilMs }) {
      pausedUntilMs = Math.max(pausedUntilMs, untilMs)
    }
  }
}
