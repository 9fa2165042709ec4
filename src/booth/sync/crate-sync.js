// Opens the crate from the disk, then keeps it in step with the server in both directions.

import { selectIsOnline } from '#booth/store/connection.js'
import { COLLECTION_NAMES, documentsReceived, selectCollection, syncFailed } from '#booth/store/crate.js'
import { getBoothPath } from '#shared/documents/paths.js'

import { subscribeToCollectionChanges } from './collection-changes.js'
import { startCratePersistence } from './crate-persistence.js'
import { startEditReplay } from './edit-replay.js'

/** Subscribing again on each reconnection skips the retry delay, and downloads a long gap in pages. */
function startCollectionSync ({ store, backend, boothId, collectionName, signal }) {
  const getSyncedUntilMs = () => selectCollection(store.getState(), collectionName).syncedUntilMs
  let unsubscribe = null

  function updateSubscription () {
    if (selectIsOnline(store.getState()) && !signal.aborted) {
      unsubscribe ??= subscribeToCollectionChanges({
        source: { backend, path: getBoothPath(boothId, collectionName), getSyncedUntilMs },
        onData: (changes) => store.dispatch(documentsReceived({ collectionName, ...changes })),
        onError: (error) => store.dispatch(syncFailed(error))
      })
    } else {
      unsubscribe?.()
      unsubscribe = null
    }
  }

  signal.addEventListener('abort', store.subscribe(updateSubscription))
  signal.addEventListener('abort', updateSubscription)
  updateSubscription()
}

/** Returns a function that stops the sync. */
export function startCrateSync ({ store, backend, adapters, boothId }) {
  const abortController = new AbortController()
  const { signal } = abortController

  startCratePersistence({ store, adapters, boothId, signal }).then((saveCache) => {
    if (signal.aborted) return
    for (const collectionName of COLLECTION_NAMES) startCollectionSync({ store, backend, boothId, collectionName, signal })
    startEditReplay({ store, backend, saveCache, signal })
  })

  return () => abortController.abort()
}
