import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics'

const PLAYERS_BY_PATTERN = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  selection: selectionAsync
}

export const haptics = {
  // A device with no vibration motor rejects, and needs no message.
  playHaptic: (pattern) => { PLAYERS_BY_PATTERN[pattern]().catch(() => {}) }
}
