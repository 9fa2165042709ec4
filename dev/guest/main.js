// The dev entry of the guest page.

import { createGuestApp } from '#guest/app.jsx'

createGuestApp({
  async loadFirebase (firebaseConfig) {
    const { connectEmulators } = await import('./connect-emulators.js')
    return connectEmulators(firebaseConfig)
  }
})
