// Builds the guest page from its dev entry, with the production build's settings.

import { DEV_PROJECT_ID } from '#dev/addresses.js'
import { loadGuestPage } from '#functions/guest-server/load-guest-page.js'

import { buildGuestPage } from '../../scripts/build-guest-page.js'

/** Returns the `guestPage` argument of createFunctions, for the local services on ports. */
export async function buildDevGuestPage ({ ports, projectId = DEV_PROJECT_ID }) {
  const directory = `build/guest-dev-${ports.guest}`
  await buildGuestPage({ outputDirectory: directory, entryFile: 'dev/guest/main.js' })
  return loadGuestPage({
    directory,
    firebaseConfig: { projectId, apiKey: 'demo-key', emulatorPorts: ports },
    // Any host, since a phone on the same network reaches these services at this machine's address.
    extraSources: [ports.auth, ports.firestore, ports.functions, ports.catalog].map((port) => `http://*:${port}`)
  })
}
