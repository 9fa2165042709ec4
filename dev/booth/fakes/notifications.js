/** Holds the displayed alerts. The permission prompt is always accepted. */
export function createFakeNotifications () {
  const alertsByPath = new Map()
  let isPermitted = false
  let onPress = null

  return {
    fetchIsPermitted: async () => isPermitted,
    async requestPermission () {
      isPermitted = true
      return isPermitted
    },
    async showAlert (alert) {
      if (isPermitted) alertsByPath.set(alert.path, alert)
    },
    async removeAlert (path) { alertsByPath.delete(path) },
    subscribeToPresses (listener) {
      onPress = listener
      return () => { onPress = null }
    },
    getAlerts: () => [...alertsByPath.values()],
    pressAlert: (alert) => onPress(alert.path)
  }
}
