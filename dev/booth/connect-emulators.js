import { initializeApp } from 'firebase/app'
import { connectAuthEmulator, initializeAuth } from 'firebase/auth'
import { connectFirestoreEmulator, initializeFirestore } from 'firebase/firestore'
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions'

import { DEV_PROJECT_ID } from '#dev/addresses.js'

/** Returns the `firebase` argument of createBoothApp, connected to the local services. */
export function connectEmulators ({ host, ports, persistence, appName, firestoreSettings = {} }) {
  const app = initializeApp({ projectId: DEV_PROJECT_ID, apiKey: 'demo-key' }, appName)
  const firebase = { auth: initializeAuth(app, { persistence }), firestore: initializeFirestore(app, firestoreSettings), functions: getFunctions(app) }
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true })
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore)
  connectFunctionsEmulator(firebase.functions, host, ports.functions)
  return firebase
}
