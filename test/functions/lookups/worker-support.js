// Shared by the tests of the enrichment worker.

import { catalog, context } from '#test/support/backend.js'

export const MINUTE_MS = 60_000

/** The worker reads the records of all booths, so a test must leave none. */
export async function resetLookups () {
  catalog.setFault({ fault: null })
  await Promise.all(['booths', 'workerLeases'].map((path) => context.firestore.recursiveDelete(context.firestore.collection(path))))
}

/** Returns a context in which the worker awaits beforeCall before each call of provider's client. */
export function createInstrumentedContext ({ provider, beforeCall }) {
  const { background } = context.providers
  const client = Object.fromEntries(Object.entries(background[provider]).map(([methodName, callMethod]) => [methodName, async (input) => {
    await beforeCall(input)
    return callMethod(input)
  }]))
  return { ...context, providers: { background: { ...background, [provider]: client } } }
}
