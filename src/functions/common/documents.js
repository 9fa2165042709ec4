// Reads that return plain documents. A `reader` is the Firestore instance or a transaction.

import { getPlainDocument } from '#shared/documents/plain-document.js'

/** Reads documentRefs in one round trip. A missing document is null. */
export async function fetchDocuments (reader, documentRefs) {
  if (documentRefs.length === 0) return []
  const snapshots = await reader.getAll(...documentRefs)
  return snapshots.map(getPlainDocument)
}

export async function fetchDocument (reader, documentRef) {
  const [document] = await fetchDocuments(reader, [documentRef])
  return document
}

/** Runs query, inside transaction when one is given. */
export async function fetchQueryDocuments (query, transaction) {
  const snapshot = await (transaction ? transaction.get(query) : query.get())
  return snapshot.docs.map(getPlainDocument)
}
