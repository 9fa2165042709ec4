// Stores a booth's catalog as gzipped JSON in a few documents, so that a new instance does not read the whole crate.

import { promisify } from 'node:util'
import { gunzip, gzip } from 'node:zlib'

import { fetchQueryDocuments } from '#functions/common/documents.js'
import { getBoothPath } from '#shared/documents/paths.js'

const CHUNK_SCHEMA_VERSION = 1
// Firestore holds 1 MiB in a document.
const CHUNK_BYTES = 900_000

function getChunksRef ({ context, boothId }) {
  return context.firestore.collection(getBoothPath(boothId, 'catalogChunks'))
}

/** Returns the stored catalog, or null when there is none in the current format. */
export async function fetchStoredCatalog ({ context, boothId }) {
  const storedChunks = await fetchQueryDocuments(getChunksRef({ context, boothId }).orderBy('chunkIndex'))
  if (storedChunks[0]?.schemaVersion !== CHUNK_SCHEMA_VERSION) return null

  // A catalog that has shrunk leaves chunks beyond its chunkCount.
  const chunks = storedChunks.slice(0, storedChunks[0].chunkCount)
  return JSON.parse(await promisify(gunzip)(Buffer.concat(chunks.map((chunk) => chunk.bytes))))
}

/** Writes every chunk in one batch, so that a reader never joins chunks of two versions. */
export async function storeCatalog ({ context, boothId, catalog }) {
  const bytes = await promisify(gzip)(JSON.stringify(catalog))
  const chunkCount = Math.ceil(bytes.length / CHUNK_BYTES)
  const batch = context.firestore.batch()
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
    batch.set(getChunksRef({ context, boothId }).doc(String(chunkIndex)), {
      schemaVersion: CHUNK_SCHEMA_VERSION,
      chunkIndex,
      chunkCount,
      bytes: bytes.subarray(chunkIndex * CHUNK_BYTES, (chunkIndex + 1) * CHUNK_BYTES)
    })
  }
  await batch.commit()
}
