// The cover and track lookups of an import's records. The enrichment worker takes every record that is 'pending'.

import { FieldValue } from 'firebase-admin/firestore'

import { getBoothPath } from '#shared/documents/paths.js'

const PAGE_SIZE = 500

function getRecordsQuery ({ target, enrichmentStatus }) {
  return target.context.firestore.collection(getBoothPath(target.boothId, 'records'))
    .where('importId', '==', target.importId)
    .where('enrichmentStatus', '==', enrichmentStatus)
    .select()
}

// A transaction keeps the change off a record that was deleted or enriched since the query.
async function changeEnrichmentStatus ({ target, fromStatus, toStatus }) {
  const pageQuery = getRecordsQuery({ target, enrichmentStatus: fromStatus }).limit(PAGE_SIZE)
  let changedCount = PAGE_SIZE
  while (changedCount === PAGE_SIZE) {
    changedCount = await target.context.firestore.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(pageQuery)
      for (const { ref } of docs) transaction.update(ref, { enrichmentStatus: toStatus, updatedAt: FieldValue.serverTimestamp() })
      return docs.length
    })
  }
}

export function stopLookups (target) {
  return changeEnrichmentStatus({ target, fromStatus: 'pending', toStatus: 'skipped' })
}

export function restartLookups (target) {
  return changeEnrichmentStatus({ target, fromStatus: 'skipped', toStatus: 'pending' })
}

export async function fetchHasPendingLookups (target) {
  const snapshot = await getRecordsQuery({ target, enrichmentStatus: 'pending' }).limit(1).get()
  return !snapshot.empty
}
