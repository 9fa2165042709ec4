// The real functions on the emulators, for the dev server, the seed, tests and benchmarks.

import { initializeApp } from 'firebase-admin/app'
import { getAuth } from 'firebase-admin/auth'
import { getFirestore } from 'firebase-admin/firestore'

import { createFunctions } from '#functions/create-functions.js'
import { createProviders } from '#functions/providers/create-providers.js'

/** Returns `{ context, functions }`. Call it once in a process: it initializes the default Admin app. */
export function createLocalBackend ({ projectId, providerSettings, guestPage, getNowMs = Date.now }) {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST is not set. Run this through dev/run-with-emulators.js.')
  }
  const app = initializeApp({ projectId })
  const context = {
    firestore: getFirestore(app),
    auth: getAuth(app),
    providers: createProviders({ getSettings: () => providerSettings }),
    getNowMs
  }
  return { context, functions: createFunctions({ context, guestPage }) }
}
