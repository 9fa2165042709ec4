/** The Push interface. emitMessage delivers `{ title, body, path }` to a registered app. */
export function createFakePush () {
  const listeners = new Set()
  let isRegistered = false
  return {
    async register () { isRegistered = true },
    onMessage (listener) {
      listeners.add(listener)
      return () => { listeners.delete(listener) }
    },
    emitMessage (message = { title: 'Cueslip', body: 'This is a test push message.', path: '/inbox' }) {
      if (isRegistered) listeners.forEach((listener) => listener(message))
    }
  }
}
