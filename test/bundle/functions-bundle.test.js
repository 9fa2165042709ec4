// The production bundle in Firebase's Functions emulator, called through the client SDK.

import { randomUUID } from 'node:crypto'

import { createUserWithEmailAndPassword, inMemoryPersistence, signInAnonymously } from 'firebase/auth'
import { httpsCallable } from 'firebase/functions'
import { initializeApp } from 'firebase-admin/app'
import { getFirestore } from 'firebase-admin/firestore'
import { beforeAll, expect, test, vi } from 'vitest'

import { DEV_PROJECT_ID, getPorts } from '#dev/addresses.js'
import { connectEmulators } from '#dev/booth/connect-emulators.js'
import { bundleTestBasePort, host } from '#dev/environment.js'
import { getBoothPath, getPlaybackPath } from '#shared/documents/paths.js'

const STARTUP_TIMEOUT_MS = 180_000
const TRIGGER_TIMEOUT_MS = 45_000

const ports = getPorts(bundleTestBasePort)
const functionsUrl = `http://${host}:${ports.functions}/${DEV_PROJECT_ID}/us-central1`
const firestore = getFirestore(initializeApp({ projectId: DEV_PROJECT_ID }))
const recordId = randomUUID()

function createClient () {
  const { auth, functions } = connectEmulators({ host, ports, persistence: inMemoryPersistence, appName: randomUUID() })
  return { auth, callFunction: async (functionName, input) => (await httpsCallable(functions, functionName)(input)).data }
}

async function fetchField ({ path, fieldName }) {
  return (await firestore.doc(path).get()).get(fieldName)
}

const owner = createClient()
const guest = createClient()
let boothId

beforeAll(async () => {
  await vi.waitUntil(() => fetch(`${functionsUrl}/createBooth`).then((response) => response.status !== 404, () => false), { timeout: STARTUP_TIMEOUT_MS, interval: 500 })
  const { user } = await createUserWithEmailAndPassword(owner.auth, 'owner@cueslip.test', randomUUID())
  boothId = (await owner.callFunction('createBooth', { name: 'Side B', type: 'venue', language: 'en', timeZone: 'UTC' })).boothId
  await user.getIdToken(true)
  await Promise.all([
    owner.callFunction('addRecord', { operationId: randomUUID(), recordId, fields: { artist: 'Sade', title: 'Diamond Life' } }),
    signInAnonymously(guest.auth)
  ])
}, STARTUP_TIMEOUT_MS)

test('the guest function serves the page with the crate inlined', async () => {
  const qrSlug = await fetchField({ path: getBoothPath(boothId), fieldName: 'qrSlug' })

  const response = await fetch(`${functionsUrl}/serveGuestPage/b/${qrSlug}`)

  expect(await response.text()).toContain('Diamond Life')
})

test('a heart reaches the public count through its Firestore trigger', async () => {
  const cueId = randomUUID()
  await owner.callFunction('createOperatorCue', { cueId, recordId, shouldPlayNow: true })

  await guest.callFunction('heartCue', { boothId, cueId })

  await expect.poll(() => fetchField({ path: getPlaybackPath(boothId), fieldName: 'heartCount' }), { timeout: TRIGGER_TIMEOUT_MS }).toBe(1)
})
