export function createFakeHaptics () {
  const playedPatterns = []
  return { playedPatterns, playHaptic: (pattern) => { playedPatterns.push(pattern) } }
}
