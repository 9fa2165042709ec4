export function createFakeNetwork () {
  const listeners = new Set()
  let hasNetwork = true
  return {
    subscribeToNetwork (onChange) {
      listeners.add(onChange)
      onChange(hasNetwork)
      return () => { listeners.delete(onChange) }
    },
    setHasNetwork (value) {
      hasNetwork = value
      listeners.forEach((onChange) => onChange(value))
    }
  }
}
