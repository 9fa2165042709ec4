// Reads the pending records of all booths, one small batch per booth in turn.

import { FieldPath } from 'firebase-admin/firestore'

import { fetchQueryDocuments } from '#functions/common/documents.js'
import { getBoothPath } from '#shared/documents/paths.js'

export const BATCH_SIZE = 6

// Sorts after every character that idSchema allows.
const LAST_RECORD_ID = '~'

function createPendingQuery (recordsQuery) {
  return recordsQuery.where('enrichmentStatus', '==', 'pending').orderBy(FieldPath.documentId()).select('lookupRetry')
}

/** Returns the first booth after previousBoothId that has a pending record, wrapping around, or null. */
async function fetchNextBoothId ({ firestore, previousBoothId }) {
  const query = createPendingQuery(firestore.collectionGroup('records')).limit(1)
  const snapshot = await (previousBoothId ? query.startAfter(getBoothPath(previousBoothId, 'records', LAST_RECORD_ID)) : query).get()
  if (!snapshot.empty) return snapshot.docs[0].ref.parent.parent.id
  return previousBoothId ? fetchNextBoothId({ firestore, previousBoothId: null }) : null
}

function fetchPendingRecords ({ firestore, boothId, previousRecordId }) {
  const query = createPendingQuery(firestore.collection(getBoothPath(boothId, 'records'))).limit(BATCH_SIZE)
  return fetchQueryDocuments(previousRecordId ? query.startAfter(previousRecordId) : query)
}

/** Yields `{ boothId, records }`, each record at most once, until no booth has a pending record left to yield. */
export async function * generatePendingBatches ({ firestore, previousBoothId }) {
  const lastRecordIdsByBooth = new Map()
  const exhaustedBoothIds = new Set()
  let boothId = await fetchNextBoothId({ firestore, previousBoothId })

  while (boothId && !exhaustedBoothIds.has(boothId)) {
    const records = await fetchPendingRecords({ firestore, boothId, previousRecordId: lastRecordIdsByBooth.get(boothId) })
    if (records.length > 0) {
      lastRecordIdsByBooth.set(boothId, records.at(-1).id)
      exhaustedBoothIds.clear()
      yield { boothId, records }
    } else {
      exhaustedBoothIds.add(boothId)
    }
    boothId = await fetchNextBoothId({ firestore, previousBoothId: boothId })
  }
}
