// One collection of the crate on disk: its documents in fixed-size chunks, and a manifest that is written last.
// The store only replaces or appends documents, so a change rewrites one chunk.

import { getBatches } from '#shared/crate/batches.js'

import { fetchStoredValue, getBoothStorageKey, writeStoredValue } from './stored-values.js'

// Android cannot read a value above 2 MB. A record is at most MAX_RECORD_BYTES, and a full set is about 200 KB.
const CHUNK_SIZES = { records: 25, sets: 5 }

function isValidChunk (chunk) {
  return Array.isArray(chunk) && chunk.every((document) => typeof document?.id === 'string')
}

/**
 * A collection is `{ documents, syncedUntilMs, isComplete }`. Calls to writeCollection must not overlap. Nothing is
 * written after signal aborts, so a save in progress cannot restore what a sign-out has removed.
 */
export function createCollectionCache ({ storage, boothId, collectionName, signal }) {
  const chunkSize = CHUNK_SIZES[collectionName]
  const getKey = (name) => getBoothStorageKey({ boothId, name: `${collectionName}/${name}` })
  let storedCollection = { documents: [] }

  async function fetchCollection () {
    const { documentCount = 0, syncedUntilMs = 0, isComplete = false } = await fetchStoredValue({ storage, key: getKey('manifest') }) ?? {}
    const chunkKeys = Array.from({ length: Math.ceil(documentCount / chunkSize) }, (_, chunkIndex) => getKey(chunkIndex))
    const chunks = await Promise.all(chunkKeys.map((key) => fetchStoredValue({ storage, key })))
    const validChunks = chunks.filter(isValidChunk)

    if (validChunks.length === chunks.length) {
      storedCollection = { documents: chunks.flat(), syncedUntilMs, isComplete }
      return storedCollection
    }
    // The readable documents are shown while the collection downloads again. They move to other chunks, so the old
    // manifest would be wrong after an interrupted rewrite.
    await storage.multiRemove([getKey('manifest')])
    return { documents: validChunks.flat(), syncedUntilMs: 0, isComplete: false }
  }

  async function writeValue (name, value) {
    if (!signal.aborted) await writeStoredValue({ storage, key: getKey(name), value })
  }

  async function writeCollection (collection) {
    if (Object.keys(collection).every((name) => collection[name] === storedCollection[name])) return

    const { documents, syncedUntilMs, isComplete } = collection
    for (const [chunkIndex, chunk] of getBatches({ values: documents, batchSize: chunkSize }).entries()) {
      const hasChanged = chunk.some((document, offset) => document !== storedCollection.documents[chunkIndex * chunkSize + offset])
      if (hasChanged) await writeValue(chunkIndex, chunk)
    }
    await writeValue('manifest', { documentCount: documents.length, syncedUntilMs, isComplete })
    storedCollection = collection
  }

  return { fetchCollection, writeCollection }
}
