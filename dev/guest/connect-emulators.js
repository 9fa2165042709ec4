import { connectAuthEmulator } from 'firebase/auth'
import { connectFirestoreEmulator } from 'firebase/firestore'
import { connectFunctionsEmulator } from 'firebase/functions'

import { initializeFirebase } from '#guest/backend/initialize-firebase.js'

/** Connects the page's Firebase services to the emulators on the host that served the page. */
export function connectEmulators ({ emulatorPorts, ...firebaseConfig }) {
  const firebase = initializeFirebase(firebaseConfig)
  connectAuthEmulator(firebase.auth, `http://${location.hostname}:${emulatorPorts.auth}`, { disableWarnings: true })
  connectFirestoreEmulator(firebase.firestore, location.hostname, emulatorPorts.firestore)
  connectFunctionsEmulator(firebase.functions, location.hostname, emulatorPorts.functions)
  return firebase
}
