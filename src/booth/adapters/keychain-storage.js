// The storage interface of Firebase Auth's React Native persistence, over the iOS keychain and the Android keystore.

import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword, STORAGE_TYPE } from 'react-native-keychain'

// The token is refreshed while the screen is locked, so reading it must not need an unlock or a fingerprint.
const PROTECTION = { accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, storage: STORAGE_TYPE.AES_GCM_NO_AUTH }

export const keychainStorage = {
  async getItem (key) {
    const credentials = await getGenericPassword({ service: key })
    return credentials ? credentials.password : null
  },
  setItem: (key, value) => setGenericPassword('firebase', value, { service: key, ...PROTECTION }),
  removeItem: (key) => resetGenericPassword({ service: key })
}
