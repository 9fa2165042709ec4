// Where an import is stored. A `target` is `{ context, boothId, importId }`.
//
// imports/{importId}                 status and counts, read by the owner
// imports/{importId}/itemChunks/{n}  its items, split to fit Firestore's document size
// importJobs/{jobId}                 exists while work is left; its creation starts the work

import { fetchDocument } from '#functions/common/documents.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

// Padded ids sort in the order of the items, so a query of chunks needs no composite index.
const CHUNK_ID_LENGTH = 4

export function getImportRef ({ context, boothId, importId }) {
  return context.firestore.doc(getBoothPath(boothId, 'imports', importId))
}

export function getChunkRef ({ target, chunkIndex }) {
  return getImportRef(target).collection('itemChunks').doc(String(chunkIndex).padStart(CHUNK_ID_LENGTH, '0'))
}

/** Returns the chunk references from startIndex up to, not including, endIndex. */
export function getChunkRefs ({ target, startIndex = 0, endIndex }) {
  return Array.from({ length: endIndex - startIndex }, (_, offset) => getChunkRef({ target, chunkIndex: startIndex + offset }))
}

export function getJobsRef ({ context, boothId }) {
  return context.firestore.collection(getBoothPath(boothId, 'importJobs'))
}

/** Throws IMPORT_NOT_FOUND when the import does not exist. */
export async function fetchImport ({ target, transaction }) {
  const importDocument = await fetchDocument(transaction ?? target.context.firestore, getImportRef(target))
  if (!importDocument) throw createCodedError({ code: ERROR_CODES.IMPORT_NOT_FOUND, message: `importId=${target.importId} does not exist` })
  return importDocument
}
