// The booth app in a browser, with the emulators and fake hardware.

import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import { browserLocalPersistence, signInWithEmailAndPassword } from 'firebase/auth'
import { parsePath } from 'react-router-native'

import { createBoothApp } from '#booth/app.jsx'
import { screenOpened } from '#booth/store/navigation.js'
import { preferencesChanged } from '#booth/store/preferences.js'
import { getPorts } from '#dev/addresses.js'

import { connectEmulators } from './connect-emulators.js'
import { createFakeAdapters } from './create-fake-adapters.js'
import { showSharedItem } from './show-shared-item.js'

const host = location.hostname
const ports = getPorts(Number(location.port))
const firebase = connectEmulators({ host, ports, persistence: browserLocalPersistence })
const adapters = { ...createFakeAdapters({ firebase }), storage: AsyncStorage }
const { App, store, i18n } = createBoothApp({ firebase, adapters, config: { guestBaseUrl: `http://${host}:${ports.guest}` } })

for (const eventName of ['online', 'offline']) addEventListener(eventName, () => adapters.network.setHasNetwork(navigator.onLine))
i18n.on('languageChanged', (language) => { document.documentElement.lang = language })
// Browser tests read the shared items instead.
if (!navigator.webdriver) adapters.share.onShare = showSharedItem

// The browser console and the browser tests command the fakes through this object.
globalThis.cueslipPreview = {
  adapters,
  store,
  signIn: async ({ email, password }) => { await signInWithEmailAndPassword(firebase.auth, email, password) },
  openPath: (path) => store.dispatch(screenOpened({ location: parsePath(path) })),
  setPreferences: (preferences) => store.dispatch(preferencesChanged(preferences))
}

registerRootComponent(App)
