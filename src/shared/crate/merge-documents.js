/**
 * Returns documents with changedDocuments applied, or the same array when none of them is newer. A listener and a
 * callable's response report the same writes in either order, so the later `updatedAt` wins and tombstones are kept.
 */
export function mergeDocuments ({ documents, changedDocuments }) {
  const changesById = new Map(changedDocuments.map((document) => [document.id, document]))
  let hasUpdate = false

  const updatedDocuments = documents.map((document) => {
    const change = changesById.get(document.id)
    if (!change) return document
    changesById.delete(document.id)
    if (change.updatedAt <= document.updatedAt) return document
    hasUpdate = true
    return change
  })

  return hasUpdate || changesById.size > 0 ? updatedDocuments.concat([...changesById.values()]) : documents
}
