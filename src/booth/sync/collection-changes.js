// Follows one collection by `updatedAt`: it pages through what changed since the last sync, then listens.
// A source is `{ backend, path, getSyncedUntilMs }`.

import { MAX_COMMIT_DELAY_MS } from '#shared/crate/crate-limits.js'
import { subscribeWithRetry } from '#shared/retry/backoff.js'

const PAGE_SIZE = 500
// The SDK keeps its own copy of every document that a listener has received, until that listener is replaced.
const MAX_LISTENER_DOCUMENT_COUNT = 500

function createDeltaDescriptor ({ path, getSyncedUntilMs }) {
  return { path, filters: [['updatedAt', '>', new Date(getSyncedUntilMs())]], order: [['updatedAt'], ['__name__']] }
}

/** Each page advances `syncedUntilMs`, so an interrupted download resumes near where it stopped. */
async function fetchChangePages ({ source, signal, onData }) {
  const descriptor = { ...createDeltaDescriptor(source), maxCount: PAGE_SIZE }
  let cursor = null
  do {
    const documents = await source.backend.fetchQuery({ ...descriptor, cursor })
    if (signal.aborted || documents.length === 0) return

    const { id, updatedAt } = documents.at(-1)
    onData({ documents, syncedUntilMs: Math.max(source.getSyncedUntilMs(), updatedAt - MAX_COMMIT_DELAY_MS) })
    cursor = documents.length === PAGE_SIZE ? [new Date(updatedAt), id] : null
  } while (cursor)
}

/** `syncedUntilMs` reaches a write's time once the listener has stayed current for MAX_COMMIT_DELAY_MS after it. */
function subscribeToLiveChanges ({ source, onData, onError }) {
  let newestUpdatedAtMs = 0
  let receivedCount = 0
  let advanceTimer = null
  let unsubscribe = null

  function cancelAdvance () {
    clearTimeout(advanceTimer)
    advanceTimer = null
  }

  function scheduleAdvance () {
    if (advanceTimer || newestUpdatedAtMs <= source.getSyncedUntilMs()) return
    const syncedUntilMs = newestUpdatedAtMs
    advanceTimer = setTimeout(() => {
      advanceTimer = null
      onData({ syncedUntilMs })
      if (receivedCount > MAX_LISTENER_DOCUMENT_COUNT) replaceListener()
      else scheduleAdvance()
    }, MAX_COMMIT_DELAY_MS)
  }

  function handleChanges ({ documents, isCurrent }) {
    receivedCount += documents.length
    newestUpdatedAtMs = documents.reduce((newestMs, document) => Math.max(newestMs, document.updatedAt), newestUpdatedAtMs)
    onData({ documents })
    if (isCurrent) scheduleAdvance()
    else cancelAdvance()
  }

  function replaceListener () {
    unsubscribe?.()
    receivedCount = 0
    unsubscribe = source.backend.subscribeToQueryChanges({ descriptor: createDeltaDescriptor(source), onData: handleChanges, onError })
  }

  replaceListener()
  return () => {
    cancelAdvance()
    unsubscribe()
  }
}

/** onData gets any of `{ documents, syncedUntilMs, isComplete }`. After onError the subscription retries by itself. */
export function subscribeToCollectionChanges ({ source, onData, onError }) {
  function startSubscription (handlers) {
    const abortController = new AbortController()
    const { signal } = abortController
    fetchChangePages({ source, signal, onData: handlers.onData }).then(() => {
      if (signal.aborted) return
      signal.addEventListener('abort', subscribeToLiveChanges({ source, onData, onError }))
      onData({ isComplete: true })
    }, (error) => {
      if (!signal.aborted) handlers.onError(error)
    })
    return () => abortController.abort()
  }

  return subscribeWithRetry({ subscribe: startSubscription, onData, onError })
}
