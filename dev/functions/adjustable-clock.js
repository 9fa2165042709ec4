/** A running clock that can be moved, for the seed and tests. */
export function createAdjustableClock () {
  let offsetMs = 0
  return {
    getNowMs: () => Date.now() + offsetMs,
    setNowMs (nowMs) { offsetMs = nowMs - Date.now() },
    advanceByMs (durationMs) { offsetMs += durationMs }
  }
}
