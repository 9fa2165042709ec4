// The production entry of the guest page.

import { createGuestApp } from './app.jsx'

createGuestApp({
  async loadFirebase (firebaseConfig) {
    const { initializeFirebase } = await import('./backend/initialize-firebase.js')
    return initializeFirebase(firebaseConfig)
  }
})
