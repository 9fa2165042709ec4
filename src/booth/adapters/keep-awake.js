import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

const SESSION_TAG = 'active-session'

export const keepAwake = {
  // Android rejects when the activity is gone, at which point there is no screen to keep on.
  setIsAwake: (isAwake) => { (isAwake ? activateKeepAwakeAsync(SESSION_TAG) : deactivateKeepAwake(SESSION_TAG)).catch(() => {}) }
}
