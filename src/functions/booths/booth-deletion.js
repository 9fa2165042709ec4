// Deletes a booth in idempotent steps. `boothDeletions/{boothId}` marks a deletion until nothing can be left of it.

import { fetchQueryDocuments } from '#functions/common/documents.js'
import { getBoothPath } from '#shared/documents/paths.js'

import { clearClaims, deleteUser, getAccountRef } from './accounts.js'

// A function that started before the deletion, such as an import, can write until its timeout of at most 9 minutes.
export const LATE_WRITE_WINDOW_MS = 10 * 60_000

function getDeletionsRef (context) {
  return context.firestore.collection('boothDeletions')
}

/** Staff keep their sign-in. An account document is deleted last, since a resumed run finds the user through it. */
async function deleteBoothAccounts ({ context, boothId }) {
  const accounts = await fetchQueryDocuments(context.firestore.collection('accounts').where('boothId', '==', boothId))
  for (const { id: uid, role } of accounts) {
    if (role === 'owner') await deleteUser({ context, uid })
    else await clearClaims({ context, uid })
    await getAccountRef({ context, uid }).delete()
  }
}

async function deleteBoothData ({ context, boothId }) {
  await deleteBoothAccounts({ context, boothId })
  await context.firestore.recursiveDelete(context.firestore.doc(getBoothPath(boothId)))
}

/** The booth document is deleted first, so that every callable and the guest page refuse the booth at once. */
export async function deleteBooth ({ context, boothId }) {
  await context.firestore.batch()
    .set(getDeletionsRef(context).doc(boothId), { startedAt: new Date(context.getNowMs()) })
    .delete(context.firestore.doc(getBoothPath(boothId)))
    .commit()
  await deleteBoothData({ context, boothId })
}

/** A scheduled job that finishes interrupted deletions and deletes late writes. */
export async function resumeBoothDeletions ({ context }) {
  const deletions = await fetchQueryDocuments(getDeletionsRef(context))
  for (const { id: boothId, startedAt } of deletions) {
    const isFinalRun = context.getNowMs() - startedAt > LATE_WRITE_WINDOW_MS
    await deleteBoothData({ context, boothId })
    if (isFinalRun) await getDeletionsRef(context).doc(boothId).delete()
  }
}
