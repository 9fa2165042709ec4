/** Counts the results of query without fetching them, inside transaction when one is given. */
export async function fetchDocumentCount (query, transaction) {
  const snapshot = await (transaction ? transaction.get(query.count()) : query.count().get())
  return snapshot.data().count
}
