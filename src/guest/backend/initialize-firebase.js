import { initializeApp } from 'firebase/app'
import { browserLocalPersistence, browserSessionPersistence, initializeAuth } from 'firebase/auth'
import { getFirestore } from 'firebase/firestore'
import { getFunctions } from 'firebase/functions'

/** Auth uses the first persistence that the browser allows, and memory when it allows neither. */
export function initializeFirebase ({ functionsRegion, ...firebaseConfig }) {
  const app = initializeApp(firebaseConfig)
  return {
    auth: initializeAuth(app, { persistence: [browserLocalPersistence, browserSessionPersistence] }),
    firestore: getFirestore(app),
    functions: getFunctions(app, functionsRegion)
  }
}
