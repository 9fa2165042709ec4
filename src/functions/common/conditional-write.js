// Optimistic concurrency for a document that many callers try to write at once. In transactions they would all hold
// its read lock and abort each other.

import { GrpcStatus } from 'firebase-admin/firestore'

const CONFLICT_STATUSES = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION]

/** Commits batch with fields written to snapshot's document. Returns false when it has changed since snapshot. */
export async function commitIfUnchanged ({ batch, snapshot, fields }) {
  if (snapshot.exists) batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime })
  else batch.create(snapshot.ref, fields)

  try {
    await batch.commit()
    return true
  } catch (error) {
    if (CONFLICT_STATUSES.includes(error.code)) return false
    throw error
  }
}
