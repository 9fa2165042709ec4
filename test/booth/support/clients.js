// Owners and guests that call the dev server through the Firebase client SDK.

import { randomUUID } from 'node:crypto'

import { deleteApp, getApps } from 'firebase/app'
import { createUserWithEmailAndPassword, inMemoryPersistence, signInAnonymously } from 'firebase/auth'

import { createBackend } from '#booth/backend/create-backend.js'
import { getPorts } from '#dev/addresses.js'
import { connectEmulators } from '#dev/booth/connect-emulators.js'
import { host, testBasePort } from '#dev/environment.js'

const ports = getPorts(testBasePort)

export const GUEST_BASE_URL = `http://${host}:${ports.guest}`

afterAll(() => Promise.all(getApps().map(deleteApp)))

/** Returns a signed-out `{ firebase, backend }`. */
export function createClient () {
  const firebase = connectEmulators({ host, ports, persistence: inMemoryPersistence, appName: randomUUID() })
  return { firebase, backend: createBackend(firebase) }
}

export async function createGuestClient () {
  const client = createClient()
  const { user } = await signInAnonymously(client.firebase.auth)
  return { ...client, uid: user.uid }
}

export async function createOwnerClient (boothFields) {
  const client = createClient()
  const credentials = { email: `${randomUUID()}@cueslip.test`, password: randomUUID() }
  await createUserWithEmailAndPassword(client.firebase.auth, credentials.email, credentials.password)
  const { boothId } = await client.backend.callFunction('createBooth', {
    name: 'Side B',
    type: 'venue',
    language: 'en',
    timeZone: 'UTC',
    ...boothFields
  })
  await client.backend.auth.refreshToken()
  return { ...client, ...credentials, boothId }
}
