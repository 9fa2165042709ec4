// The production entry of the Cloud Functions. scripts/build-functions.js bundles it beside the built guest page.

import { join } from 'node:path'

import { initializeApp } from 'firebase-admin/app'
import { getAuth } from 'firebase-admin/auth'
import { getFirestore } from 'firebase-admin/firestore'
import { setGlobalOptions } from 'firebase-functions/options'
import { defineSecret } from 'firebase-functions/params'

import { createFunctions } from './create-functions.js'
import { loadGuestPage } from './guest-server/load-guest-page.js'
import { createProviders } from './providers/create-providers.js'
import { getProviderSettings, PROVIDER_SECRET_NAMES } from './providers/provider-settings.js'

// The build inlines these, so the server, the guest page and the phone app agree on the project and its region.
const firebaseConfig = {
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  functionsRegion: process.env.EXPO_PUBLIC_FUNCTIONS_REGION
}

setGlobalOptions({ region: firebaseConfig.functionsRegion })
const app = initializeApp()

export const functions = createFunctions({
  context: {
    firestore: getFirestore(app),
    auth: getAuth(app),
    providers: createProviders({ getSettings: () => getProviderSettings(process.env) }),
    getNowMs: Date.now
  },
  guestPage: loadGuestPage({ directory: join(import.meta.dirname, 'guest-page'), firebaseConfig }),
  secrets: PROVIDER_SECRET_NAMES.map((name) => defineSecret(name))
})
