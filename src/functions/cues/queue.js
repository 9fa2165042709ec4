// The waiting cues. Each has a public queue entry, whose id is the record's and so also serves as the duplicate lock.

import { FieldValue } from 'firebase-admin/firestore'

import { fetchDocumentCount } from '#functions/common/document-count.js'
import { fetchDocument, fetchQueryDocuments } from '#functions/common/documents.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'
import { getQueuePosition } from '#shared/queue/queue-order.js'

import { getPublicCue } from './cue-document.js'

/** Only the active session has waiting cues, so the query needs no session id. */
export function getWaitingCuesQuery (refs) {
  return refs.cues.where('status', '==', 'waiting')
}

async function fetchEntryPosition ({ entriesRef, entry }) {
  const [precedingCount, tiedEntries] = await Promise.all([
    fetchDocumentCount(entriesRef.where('order', '<', entry.order)),
    fetchQueryDocuments(entriesRef.where('order', '==', entry.order))
  ])
  return precedingCount + getQueuePosition({ queueEntries: tiedEntries, cueId: entry.cueId })
}

/** Rejects with DUPLICATE_CUE and the record's queue position when it is waiting. */
export async function assertRecordNotWaiting ({ scope, sessionId, recordId }) {
  const entryRef = scope.refs.getQueueEntry({ sessionId, recordId })
  const entry = await fetchDocument(scope.transaction, entryRef)
  if (!entry) return

  const position = await fetchEntryPosition({ entriesRef: entryRef.parent, entry })
  throw createCodedError({ code: ERROR_CODES.DUPLICATE_CUE, message: `recordId=${recordId} is waiting at position=${position}`, details: { position } })
}

export function writeQueueEntry ({ scope, cue }) {
  scope.transaction.create(scope.refs.getQueueEntry(cue), { ...getPublicCue(cue), order: cue.order })
}

/** Ends a waiting cue without playing it, which frees its record and one cue of its guest's cap. */
export function cancelWaitingCue ({ scope, cue, cueChanges, guestChanges }) {
  const { transaction, refs, nowMs } = scope
  transaction.update(refs.cues.doc(cue.id), { ...cueChanges, endedAt: new Date(nowMs) })
  transaction.delete(refs.getQueueEntry(cue))
  if (cue.guestId) transaction.update(refs.guests.doc(cue.guestId), { ...guestChanges, cueCountSession: FieldValue.increment(-1) })
}
