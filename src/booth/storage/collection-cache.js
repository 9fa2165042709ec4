// One collection of the crate on disk: its documents in fixed-size chunks, and a manifest that is written last.
// The store only replaces or appends documents, so a change rewrites one chunk.

import { getBatches } from '#shared/crate/batches.js'

import { fetchStoredValue, getBoothStorageKey, writeStoredValue } from './stored-values.js'

// Android cannot read a value above 2 MB. A record is at most MAX_RECORD_BYTES, and a full set is about 200 KB.
const CHUNK_SIZES = { records: 25, sets: 5 }
const EVICTED_CHUNK_COUNT = 4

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
  let storedChunks = []

  async function fetchCollection () {
    const { documentCount = 0, syncedUntilMs = 0, isComplete = false } = await fetchStoredValue({ storage, key: getKey('manifest') }) ?? {}
    const chunkKeys = Array.from({ length: Math.ceil(documentCount / chunkSize) }, (_, chunkIndex) => getKey(chunkIndex))
    const chunks = await Promise.all(chunkKeys.map((key) => fetchStoredValue({ storage, key })))
    const validChunks = chunks.filter(isValidChunk)

    if (validChunks.length === chunks.length) {
      storedChunks = chunks
      return { documents: chunks.flat(), syncedUntilMs, isComplete }
    }
    // The readable documents are shown while the collection downloads again. They move to other chunks, so the old
    // manifest would be wrong after an interrupted rewrite.
    await storage.multiRemove([getKey('manifest')])
    return { documents: validChunks.flat(), syncedUntilMs: 0, isComplete: false }
  }

  async function writeValue (name, value) {
    if (!signal.aborted) await writeStoredValue({ storage, key: getKey(name), value })
  }

  async function writeCollection ({ documents, syncedUntilMs, isComplete }) {
    for (const [chunkIndex, chunk] of getBatches({ values: documents, batchSize: chunkSize }).entries()) {
      if (chunk.every((document, offset) => document === storedChunks[chunkIndex]?.[offset])) continue
      await writeValue(chunkIndex, chunk)
      storedChunks[chunkIndex] = chunk
    }
    await writeValue('manifest', { documentCount: documents.length, syncedUntilMs, isComplete })
  }

  return { fetchCollection, writeCollection }
}

/** Frees disk space for data that the server does not have. The next start finds the gap and downloads the crate again. */
export async function evictCachedRecords ({ storage, boothId }) {
  const keyPrefix = getBoothStorageKey({ boothId, name: 'records/' })
  const chunkKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix) && !key.endsWith('manifest'))
  await storage.multiRemove(chunkKeys.slice(-EVICTED_CHUNK_COUNT))
}
