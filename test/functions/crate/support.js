// A phone whose crate sync runs against the real handlers and the Firestore emulator.

import { randomUUID } from 'node:crypto'

import { onTestFinished } from 'vitest'

import { selectIsCrateLoaded } from '#booth/store/crate.js'
import { selectPendingEdits } from '#booth/store/edit-queue.js'
import { fetchQueryDocuments } from '#functions/common/documents.js'
import { getPlainDocument } from '#shared/documents/plain-document.js'
import { context, fetchBoothCollection } from '#test/support/backend.js'
import { startCratePhone } from '#test/support/crate-phone.js'

export function withOperationId (input) {
  return { operationId: randomUUID(), ...input }
}

export function getRefusal (code) {
  return { details: { code } }
}

export async function fetchLiveDocuments (boothId, collectionName) {
  return (await fetchBoothCollection(boothId, collectionName)).filter((document) => !document.isDeleted)
}

function createQuery ({ path, filters, order, cursor, maxCount }) {
  let query = context.firestore.collection(path)
  for (const filter of filters) query = query.where(...filter)
  for (const ordering of order) query = query.orderBy(...ordering)
  if (cursor) query = query.startAfter(...cursor)
  return maxCount ? query.limit(maxCount) : query
}

/**
 * Starts a phone for a booth of createTestBooth, and waits for its crate. interceptCall({ sendCall })
 * wraps each call to a callable. `readDocumentIds` lists every document that the phone downloaded.
 */
export async function startPhone ({ booth: { boothId, ownerClient }, interceptCall = ({ sendCall }) => sendCall(), ...options }) {
  const readDocumentIds = []

  function recordReads (documents) {
    readDocumentIds.push(...documents.map((document) => document.id))
    return documents
  }

  const backend = {
    callFunction: (functionName, input) => interceptCall({ sendCall: () => ownerClient[functionName](input) }),
    fetchQuery: (descriptor) => fetchQueryDocuments(createQuery(descriptor)).then(recordReads),
    subscribeToQueryChanges: ({ descriptor, onData, onError }) => createQuery(descriptor).onSnapshot((snapshot) => {
      onData({ documents: recordReads(snapshot.docChanges().map((change) => getPlainDocument(change.doc))), isCurrent: true })
    }, onError)
  }

  const phone = startCratePhone({ boothId, backend, ...options })
  onTestFinished(phone.stopSync)
  await phone.waitUntil(selectIsCrateLoaded)
  return { ...phone, readDocumentIds, waitForReplay: () => phone.waitUntil((state) => selectPendingEdits(state).length === 0) }
}
