// The lease that keeps the enrichment worker to one instance, since all booths share each provider's quota.

import { fetchDocument } from '#functions/common/documents.js'

const LEASE_PATH = 'workerLeases/enrichment'

/** The worker renews before each batch. After a crash, the next worker starts this long after the last renewal. */
export const LEASE_DURATION_MS = 120_000

/** Writes fields and returns true, unless another worker holds the lease. */
function updateLease ({ context, workerId, fields }) {
  const leaseRef = context.firestore.doc(LEASE_PATH)
  return context.firestore.runTransaction(async (transaction) => {
    const lease = await fetchDocument(transaction, leaseRef)
    if (lease && lease.workerId !== workerId && lease.expiresAt > context.getNowMs()) return false
    transaction.set(leaseRef, { workerId, ...fields }, { merge: true })
    return true
  })
}

/** Acquires or renews the lease for a batch of boothId. Returns whether workerId holds it. */
export function acquireLease ({ context, workerId, boothId }) {
  return updateLease({ context, workerId, fields: { lastBoothId: boothId, expiresAt: new Date(context.getNowMs() + LEASE_DURATION_MS) } })
}

export function releaseLease ({ context, workerId }) {
  return updateLease({ context, workerId, fields: { expiresAt: new Date(0) } })
}

/** Returns the booth that had the latest batch, so that a new worker goes on with the next one. */
export async function fetchLastBoothId (context) {
  const lease = await fetchDocument(context.firestore, context.firestore.doc(LEASE_PATH))
  return lease?.lastBoothId ?? null
}
