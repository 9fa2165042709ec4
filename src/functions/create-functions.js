// Builds every Cloud Function from the definitions in function-registry.js.

import { onDocumentCreated } from 'firebase-functions/firestore'
import { onRequest } from 'firebase-functions/https'
import { onSchedule } from 'firebase-functions/scheduler'

import { getPlainDocument } from '#shared/documents/plain-document.js'

import { createCallable } from './common/create-callable.js'
import { CALLABLES, SCHEDULED_JOBS, TRIGGERS } from './function-registry.js'
import { createGuestServer } from './guest-server/create-guest-server.js'

const SCHEDULER_TIMEOUT_SECONDS = 540

function mapValues (object, mapValue) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]))
}

function createTrigger ({ context, definition, secrets }) {
  const { documentPattern, options, handler } = definition
  return onDocumentCreated({ document: documentPattern, secrets, ...options }, (event) => (
    handler({ context, params: event.params, document: getPlainDocument(event.data) })
  ))
}

/** Runs every job to its end, so that one failing job does not starve the others. */
async function runScheduledJobs (context) {
  const results = await Promise.allSettled(SCHEDULED_JOBS.map((runJob) => runJob({ context })))
  const errors = results.filter((result) => result.status === 'rejected').map((result) => result.reason)
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} of ${results.length} scheduled jobs failed`)
}

/**
 * context is `{ firestore, auth, providers, getNowMs }` and reaches every handler.
 * guestPage describes the built guest page. secrets lists the secret parameters that providers read.
 */
export function createFunctions ({ context, guestPage, secrets = [] }) {
  return {
    ...mapValues(CALLABLES, (definition) => createCallable({ context, definition, secrets })),
    ...mapValues(TRIGGERS, (definition) => createTrigger({ context, definition, secrets })),
    runScheduledJobs: onSchedule(
      { schedule: 'every 1 minutes', timeoutSeconds: SCHEDULER_TIMEOUT_SECONDS, memory: '512MiB', secrets },
      () => runScheduledJobs(context)
    ),
    serveGuestPage: onRequest({ memory: '512MiB' }, createGuestServer({ context, guestPage }))
  }
}
