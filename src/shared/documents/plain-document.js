/**
 * Returns a Firestore snapshot of either SDK as `{ id, ...fields }` with its top-level timestamps in epoch
 * milliseconds, or null when the document does not exist.
 */
export function getPlainDocument (snapshot) {
  const fields = snapshot.data()
  if (!fields) return null

  const document = { id: snapshot.id }
  for (const [name, value] of Object.entries(fields)) {
    document[name] = typeof value?.toMillis === 'function' ? value.toMillis() : value
  }
  return document
}
