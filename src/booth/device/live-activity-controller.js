// Decides when the Live Activity starts, updates and ends, and keeps those native calls in order.

export const LIVE_REFRESH_INTERVAL_MS = 60_000

// A suspended iOS app stops refreshing, and the system then shows the activity as stale.
const STALE_AFTER_MS = LIVE_REFRESH_INTERVAL_MS + 30_000
// iOS ends an activity after 8 hours and starts one only in the foreground, so it is renewed well before.
const RESTART_AFTER_MS = 2 * 60 * 60_000

export function createLiveActivityController ({ liveActivity, onError }) {
  let startedAtMs = null
  let lastOnlineAtMs = null
  let lastOperation = Promise.resolve()

  function enqueueOperation (operation) {
    lastOperation = lastOperation.then(operation).catch(onError)
    return lastOperation
  }

  return {
    /** getContent receives the last time at which the values were known to be current. */
    showContent: ({ getContent, isOnline, isForeground, nowMs }) => enqueueOperation(async () => {
      if (isOnline || lastOnlineAtMs === null) lastOnlineAtMs = nowMs
      const update = { content: getContent(lastOnlineAtMs), staleAtMs: nowMs + STALE_AFTER_MS }

      if (isForeground && (startedAtMs === null || nowMs - startedAtMs >= RESTART_AFTER_MS)) {
        if (await liveActivity.startActivity(update)) startedAtMs = nowMs
      } else if (startedAtMs !== null) {
        await liveActivity.updateActivity(update)
      }
    }),

    endActivity: () => enqueueOperation(() => {
      startedAtMs = null
      return liveActivity.endActivity()
    })
  }
}
