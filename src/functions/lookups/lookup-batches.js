// Reads the records that need a lookup, in batches of `{ boothId, recordId }`. A generator yields each record at most
// once, and never reads one whose lookup is not due.

import { FieldPath } from 'firebase-admin/firestore'

import { getBoothPath } from '#shared/documents/paths.js'

import { fetchLastBoothId } from './worker-lease.js'

export const NEW_BATCH_SIZE = 20
// Each of these records can need several Discogs requests, which are 1.5 seconds apart.
export const DUE_BATCH_SIZE = 6

// Sorts after every character that idSchema allows.
const LAST_RECORD_ID = '~'

function getBatchEntry ({ ref }) {
  return { boothId: ref.parent.parent.id, recordId: ref.id }
}

function createNewRecordsQuery (recordsQuery) {
  return recordsQuery.where('enrichmentStatus', '==', 'pending').where('nextLookup', '==', null).orderBy(FieldPath.documentId()).select()
}

/** Returns the first booth after previousBoothId that has a new record, wrapping around, or null. */
async function fetchNextBoothId ({ firestore, previousBoothId }) {
  const query = createNewRecordsQuery(firestore.collectionGroup('records')).limit(1)
  const snapshot = await (previousBoothId ? query.startAfter(getBoothPath(previousBoothId, 'records', LAST_RECORD_ID)) : query).get()
  if (!snapshot.empty) return getBatchEntry(snapshot.docs[0]).boothId
  return previousBoothId ? fetchNextBoothId({ firestore, previousBoothId: null }) : null
}

async function fetchNewBatch ({ firestore, boothId, previousRecordId }) {
  const query = createNewRecordsQuery(firestore.collection(getBoothPath(boothId, 'records'))).limit(NEW_BATCH_SIZE)
  const { docs } = await (previousRecordId ? query.startAfter(previousRecordId) : query).get()
  return docs.map(getBatchEntry)
}

/** Yields the pending records that have had no lookup yet, one batch per booth in turn. */
export async function * generateNewBatches ({ context }) {
  const { firestore } = context
  const lastRecordIdsByBooth = new Map()
  const exhaustedBoothIds = new Set()
  let boothId = await fetchNextBoothId({ firestore, previousBoothId: await fetchLastBoothId(context) })

  while (boothId && !exhaustedBoothIds.has(boothId)) {
    const batch = await fetchNewBatch({ firestore, boothId, previousRecordId: lastRecordIdsByBooth.get(boothId) })
    if (batch.length > 0) {
      lastRecordIdsByBooth.set(boothId, batch.at(-1).recordId)
      exhaustedBoothIds.clear()
      yield batch
    } else {
      exhaustedBoothIds.add(boothId)
    }
    boothId = await fetchNextBoothId({ firestore, previousBoothId: boothId })
  }
}

/** Yields the records whose `nextLookup` is due, latest first, so that a large import does not hold up later records. */
export async function * generateDueBatches ({ context, enrichmentStatus }) {
  const query = context.firestore.collectionGroup('records')
    .where('enrichmentStatus', '==', enrichmentStatus)
    .where('nextLookup.dueAtMs', '<=', context.getNowMs())
    .orderBy('nextLookup.dueAtMs', 'desc')
    .select('nextLookup.dueAtMs')
    .limit(DUE_BATCH_SIZE)

  let snapshot = await query.get()
  while (!snapshot.empty) {
    yield snapshot.docs.map(getBatchEntry)
    snapshot = await query.startAfter(snapshot.docs.at(-1)).get()
  }
}
