// The entry of debug builds: the real hardware, the local services on Metro's host, and fake Billing and Push.

import { registerRootComponent } from 'expo'
import { getReactNativePersistence } from 'firebase/auth'
import { NativeModules } from 'react-native'

import { createPhoneAdapters } from '#booth/adapters/create-phone-adapters.js'
import { keychainStorage } from '#booth/adapters/keychain-storage.js'
import { createBoothApp } from '#booth/app.jsx'
import { getOptionalSettings } from '#booth/build-settings.js'
import { getPorts } from '#dev/addresses.js'

import { connectEmulators } from './connect-emulators.js'
import { createFakeBilling } from './fakes/billing.js'
import { createFakePush } from './fakes/push.js'

const { hostname: host, port: metroPort } = new URL(NativeModules.SourceCode.getConstants().scriptURL)
const ports = getPorts(Number(metroPort))
const firebase = connectEmulators({ host, ports, persistence: getReactNativePersistence(keychainStorage) })
const adapters = {
  ...createPhoneAdapters({ firebase, settings: { ...getOptionalSettings(), sentryDsn: null } }),
  billing: createFakeBilling({ firebase }),
  push: createFakePush()
}

// The debugger's console commands the fakes through this object.
globalThis.cueslipDevice = { adapters }

registerRootComponent(createBoothApp({ firebase, adapters, config: { guestBaseUrl: `http://${host}:${ports.guest}` } }).App)
