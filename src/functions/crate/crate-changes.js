// The delta of a booth's records, for a copy that the server keeps.

import { Timestamp } from 'firebase-admin/firestore'

import { MAX_COMMIT_DELAY_MS } from '#shared/crate/crate-limits.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { getPlainDocument } from '#shared/documents/plain-document.js'

/**
 * Returns `{ records, cursor }`: the records and tombstones written since cursor, and the cursor for the next call.
 * A cursor is JSON; null returns everything.
 */
export async function fetchRecordChanges ({ context, boothId, cursor }) {
  const previousReadTime = new Timestamp(cursor?.seconds ?? 0, cursor?.nanoseconds ?? 0)
  const { docs, readTime } = await context.firestore.collection(getBoothPath(boothId, 'records'))
    .where('updatedAt', '>', new Date(previousReadTime.toMillis() - MAX_COMMIT_DELAY_MS))
    .get()
  return {
    records: docs.filter((snapshot) => snapshot.updateTime > previousReadTime).map(getPlainDocument),
    cursor: { seconds: readTime.seconds, nanoseconds: readTime.nanoseconds }
  }
}
