/** Holds the displayed alerts. The permission prompt is refused while isRefusing is set. */
export function createFakeNotifications () {
  const alertsByPath = new Map()
  let isPermitted = false
  let onPress = null

  const notifications = {
    isRefusing: false,
    fetchIsPermitted: async () => isPermitted,
    async requestPermission () {
      isPermitted = !notifications.isRefusing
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
  return notifications
}
