// The lease that keeps the enrichment worker to one instance, since all booths share each provider's quota.

import { fetchDocument } from '#functions/common/documents.js'

const LEASE_PATH = 'workerLeases/enrichment'

/** The worker renews before each batch. After a crash, the next worker starts this long after the last renewal. */
export const LEASE_DURATION_MS = 120_000

/**
 * Acquires or renews the lease for a batch of boothId, and returns whether workerId holds it. A higher priority
 * preempts the holder, whose next renewal then fails.
 */
export function acquireLease ({ context, workerId, priority, boothId }) {
  const leaseRef = context.firestore.doc(LEASE_PATH)
  return context.firestore.runTransaction(async (transaction) => {
    const lease = await fetchDocument(transaction, leaseRef)
    const nowMs = context.getNowMs()
    if (lease && lease.workerId !== workerId && lease.expiresAt > nowMs && lease.priority >= priority) return false
    transaction.set(leaseRef, { workerId, priority, lastBoothId: boothId, expiresAt: new Date(nowMs + LEASE_DURATION_MS) })
    return true
  })
}

export function releaseLease ({ context, workerId }) {
  const leaseRef = context.firestore.doc(LEASE_PATH)
  return context.firestore.runTransaction(async (transaction) => {
    const lease = await fetchDocument(transaction, leaseRef)
    if (lease?.workerId === workerId) transaction.update(leaseRef, { expiresAt: new Date(0) })
  })
}

/** Returns the booth that had the latest batch, so that a new worker goes on with the next one. */
export async function fetchLastBoothId (context) {
  const lease = await fetchDocument(context.firestore, context.firestore.doc(LEASE_PATH))
  return lease?.lastBoothId ?? null
}
