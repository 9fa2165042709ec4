// The production entry of the booth app.

import { registerRootComponent } from 'expo'
import { initializeApp } from 'firebase/app'
import { getReactNativePersistence, initializeAuth } from 'firebase/auth'
import { getFirestore } from 'firebase/firestore'
import { getFunctions } from 'firebase/functions'

import { createPhoneAdapters } from '#booth/adapters/create-phone-adapters.js'
import { keychainStorage } from '#booth/adapters/keychain-storage.js'
import { createBoothApp } from '#booth/app.jsx'
import { getReleaseSettings } from '#booth/build-settings.js'

const settings = getReleaseSettings()
const firebaseApp = initializeApp(settings.firebaseOptions)
const firebase = {
  auth: initializeAuth(firebaseApp, { persistence: getReactNativePersistence(keychainStorage) }),
  firestore: getFirestore(firebaseApp),
  functions: getFunctions(firebaseApp, settings.functionsRegion)
}
const adapters = createPhoneAdapters({ firebase, settings })

registerRootComponent(createBoothApp({ firebase, adapters, config: { guestBaseUrl: settings.guestBaseUrl } }).App)
