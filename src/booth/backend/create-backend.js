// The app's one interface to Firebase. Documents come out plain, and every error has a code from error-codes.js.

import {
  collection, doc, getDocsFromServer, limit, onSnapshot, orderBy, query, startAfter, updateDoc, where
} from 'firebase/firestore'
import { httpsCallable } from 'firebase/functions'

import { getPlainDocument } from '#shared/documents/plain-document.js'
import { subscribeWithRetry } from '#shared/retry/backoff.js'
import { convertFirebaseError, rethrowCodedError } from '#shared/retry/firebase-error.js'

import { createAuthBackend } from './create-auth-backend.js'

const DEFAULT_CALL_TIMEOUT_MS = 30_000

/** descriptor is `{ path, filters: [[field, operator, value]], order: [[field, direction]], cursor, maxCount }`. */
function createQuery (firestore, { path, filters = [], order = [], cursor, maxCount }) {
  return query(
    collection(firestore, path),
    ...filters.map((filter) => where(...filter)),
    ...order.map((ordering) => orderBy(...ordering)),
    ...(cursor ? [startAfter(...cursor)] : []),
    ...(maxCount ? [limit(maxCount)] : [])
  )
}

function subscribeToSnapshots ({ target, onData, onError }) {
  return subscribeWithRetry({
    subscribe: (handlers) => onSnapshot(target, { includeMetadataChanges: true }, handlers.onData, handlers.onError),
    onData,
    onError: (error) => onError?.(convertFirebaseError(error))
  })
}

// The SDK's cache is in memory and starts empty, so a cached snapshot would report existing data as missing.
// onData gets only snapshots that the server confirmed; onSyncChange reports whether the listener is current.
function subscribeToConfirmedData ({ target, getData, onData, onError, onSyncChange }) {
  function handleSnapshot (snapshot) {
    onSyncChange?.(!snapshot.metadata.fromCache)
    if (!snapshot.metadata.fromCache) onData(getData(snapshot))
  }
  return subscribeToSnapshots({ target, onData: handleSnapshot, onError })
}

function getPlainDocuments (querySnapshot) {
  return querySnapshot.docs.map(getPlainDocument)
}

export function createBackend ({ auth, firestore, functions }) {
  return {
    auth: createAuthBackend(auth),

    async callFunction (functionName, input, { timeoutMs = DEFAULT_CALL_TIMEOUT_MS } = {}) {
      const response = await httpsCallable(functions, functionName, { timeout: timeoutMs })(input).catch(rethrowCodedError)
      return response.data
    },

    updateDocument ({ path, fields }) {
      return updateDoc(doc(firestore, path), fields).catch(rethrowCodedError)
    },

    fetchQuery (descriptor) {
      return getDocsFromServer(createQuery(firestore, descriptor)).then(getPlainDocuments, rethrowCodedError)
    },

    subscribeToDocument ({ path, ...handlers }) {
      return subscribeToConfirmedData({ target: doc(firestore, path), getData: getPlainDocument, ...handlers })
    },

    subscribeToQuery ({ descriptor, ...handlers }) {
      return subscribeToConfirmedData({ target: createQuery(firestore, descriptor), getData: getPlainDocuments, ...handlers })
    },

    /** onData gets `{ documents, isCurrent }`: only what changed, and whether the server confirmed the snapshot. */
    subscribeToQueryChanges ({ descriptor, onData, onError }) {
      function handleSnapshot (snapshot) {
        onData({ documents: snapshot.docChanges().map((change) => getPlainDocument(change.doc)), isCurrent: !snapshot.metadata.fromCache })
      }
      return subscribeToSnapshots({ target: createQuery(firestore, descriptor), onData: handleSnapshot, onError })
    }
  }
}
