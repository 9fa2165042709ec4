// Moves the crate between the store and the disk.

import { createCollectionCache } from '#booth/storage/collection-cache.js'
import { fetchStoredEdits } from '#booth/storage/stored-edits.js'
import { COLLECTION_NAMES, crateSlice, documentsReceived, selectCollection } from '#booth/store/crate.js'
import { editsUpserted } from '#booth/store/edit-queue.js'

// Collects the changes of a running import into one save.
export const SAVE_DELAY_MS = 2000

/**
 * Loads the cached crate and the queued edits into store, then saves the crate's changes until signal aborts.
 * Resolves to saveCache, which saves without the delay. The cache is a copy of the server's data, so a failure to read
 * or write it is reported and never thrown.
 */
export async function startCratePersistence ({ store, adapters: { storage, crashReporter }, boothId, signal }) {
  const caches = COLLECTION_NAMES.map((collectionName) => ({
    collectionName,
    ...createCollectionCache({ storage, boothId, collectionName, signal })
  }))
  let previousSave = Promise.resolve()
  let saveTimer = null
  let savedCrate = null

  async function restoreEdits () {
    const edits = await fetchStoredEdits({ storage, boothId })
    if (!signal.aborted) store.dispatch(editsUpserted(edits))
  }

  async function restoreCollection ({ collectionName, fetchCollection }) {
    const collection = await fetchCollection()
    if (!signal.aborted) store.dispatch(documentsReceived({ collectionName, ...collection }))
  }

  async function writeCollections () {
    for (const { collectionName, writeCollection } of caches) await writeCollection(selectCollection(store.getState(), collectionName))
  }

  function cancelSaveDelay () {
    clearTimeout(saveTimer)
    saveTimer = null
  }

  function saveCache () {
    cancelSaveDelay()
    savedCrate = crateSlice.selectSlice(store.getState())
    previousSave = previousSave.then(writeCollections).catch(crashReporter.captureError)
    return previousSave
  }

  function scheduleSave () {
    if (crateSlice.selectSlice(store.getState()) !== savedCrate) saveTimer ??= setTimeout(saveCache, SAVE_DELAY_MS)
  }

  // The edits come first, so the first rows already show them.
  await restoreEdits().catch(crashReporter.captureError)
  await Promise.all(caches.map((cache) => restoreCollection(cache).catch(crashReporter.captureError)))

  if (!signal.aborted) {
    signal.addEventListener('abort', store.subscribe(scheduleSave))
    signal.addEventListener('abort', cancelSaveDelay)
    scheduleSave()
  }
  return saveCache
}
