// Drives a scheduled job over the documents whose deadline has passed, without reading any other.

import pLimit from 'p-limit'

const MAX_CONCURRENT_DOCUMENTS = 25

/** Calls processDocument(ref) for each document of query whose fieldName is due. One failure does not stop the rest. */
export async function processDueDocuments ({ context, query, fieldName }, processDocument) {
  const snapshot = await query.where(fieldName, '<=', new Date(context.getNowMs())).select().get()
  const limitConcurrency = pLimit(MAX_CONCURRENT_DOCUMENTS)
  const results = await Promise.allSettled(snapshot.docs.map(({ ref }) => limitConcurrency(processDocument, ref)))

  const failures = results.filter(({ status }) => status === 'rejected')
  if (failures.length === 0) return
  throw new AggregateError(failures.map(({ reason }) => reason), `${failures.length} of ${results.length} documents due by ${fieldName} failed`)
}
