// The backend of one test file: the real functions on the emulators, with a local catalog and an adjustable clock.

import { randomUUID } from 'node:crypto'

import { startCatalogServer } from '#dev/catalog/start-catalog-server.js'
import { host } from '#dev/environment.js'
import { createAdjustableClock } from '#dev/functions/adjustable-clock.js'
import { createLocalBackend } from '#dev/functions/local-backend.js'
import { createLocalAccountClient, createLocalGuestClient } from '#dev/functions/local-clients.js'
import { fetchDocument, fetchQueryDocuments } from '#functions/common/documents.js'
import { getBoothPath } from '#shared/documents/paths.js'

export const clock = createAdjustableClock()

export const catalog = await startCatalogServer({ host, port: 0 })

// A project of its own isolates each file. Browser tests set the id, to share the dev server's project.
export const backend = createLocalBackend({
  projectId: process.env.CUESLIP_TEST_PROJECT_ID ?? `demo-${randomUUID().slice(0, 8)}`,
  providerSettings: catalog.providerSettings,
  getNowMs: clock.getNowMs
})

export const { context } = backend

export function createGuestClient () {
  return createLocalGuestClient({ backend })
}

export function createAccountClient (options) {
  return createLocalAccountClient({ backend, ...options })
}

/** Reads the booth document, or the document at segments below it. */
export function fetchBoothDocument (boothId, ...segments) {
  return fetchDocument(context.firestore, context.firestore.doc(getBoothPath(boothId, ...segments)))
}

export function fetchBoothCollection (boothId, ...segments) {
  return fetchQueryDocuments(context.firestore.collection(getBoothPath(boothId, ...segments)))
}
