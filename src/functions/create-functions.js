// Builds every Cloud Function from the definitions in function-registry.js.

import { onDocumentCreated } from 'firebase-functions/firestore'
import { onRequest } from 'firebase-functions/https'
import { onSchedule } from 'firebase-functions/scheduler'

import { getPlainDocument } from '#shared/documents/plain-document.js'

import { createCallable } from './common/create-callable.js'
import { CALLABLES, SCHEDULED_JOBS, TRIGGERS } from './function-registry.js'
import { createGuestServer } from './guest-server/create-guest-server.js'

const SCHEDULE_OPTIONS = { schedule: 'every 1 minutes', timeoutSeconds: 540, memory: '512MiB' }

function mapValues (object, mapValue) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]))
}

function createTrigger ({ context, definition, secrets }) {
  const { documentPattern, options, handler } = definition
  return onDocumentCreated({ document: documentPattern, secrets, ...options }, (event) => (
    handler({ context, params: event.params, document: getPlainDocument(event.data) })
  ))
}

/** Cloud Scheduler does not overlap the runs of one job, so each is its own function and a long one delays no other. */
function createScheduledFunction ({ context, runJob, secrets }) {
  return onSchedule({ ...SCHEDULE_OPTIONS, secrets }, () => runJob({ context }))
}

/**
 * context is `{ firestore, auth, providers, getNowMs }` and reaches every handler.
 * guestPage describes the built guest page. secrets lists the secret parameters that providers read.
 */
export function createFunctions ({ context, guestPage, secrets = [] }) {
  return {
    ...mapValues(CALLABLES, (definition) => createCallable({ context, definition, secrets })),
    ...mapValues(TRIGGERS, (definition) => createTrigger({ context, definition, secrets })),
    ...mapValues(SCHEDULED_JOBS, (runJob) => createScheduledFunction({ context, runJob, secrets })),
    serveGuestPage: onRequest({ memory: '512MiB' }, createGuestServer({ context, guestPage }))
  }
}
