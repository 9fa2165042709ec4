export function createFakeKeepAwake () {
  let isAwake = false
  return { setIsAwake: (value) => { isAwake = value }, getIsAwake: () => isAwake }
}
