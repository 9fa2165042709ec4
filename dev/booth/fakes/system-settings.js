export function createFakeSystemSettings () {
  let openCount = 0
  return { openSettings: async () => { openCount += 1 }, getOpenCount: () => openCount }
}
