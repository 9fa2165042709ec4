// The page's one interface to Firebase. Documents come out plain, and every error has a code from error-codes.js.

import { onAuthStateChanged, signInAnonymously } from 'firebase/auth'
import {
  collection, disableNetwork, doc, enableNetwork, limit, onSnapshot, orderBy, query, updateDoc, where
} from 'firebase/firestore'
import { httpsCallable } from 'firebase/functions'

import { getPlainDocument } from '#shared/documents/plain-document.js'
import { subscribeWithRetry } from '#shared/retry/backoff.js'
import { rethrowCodedError } from '#shared/retry/firebase-error.js'

const CALL_TIMEOUT_MS = 20_000
const MAX_GUEST_DOCUMENT_COUNT = 100

// A cached snapshot reports data that it has not seen as missing, so only confirmed ones reach onSnapshotConfirmed.
function subscribeToTarget ({ target, onSnapshotConfirmed, onSyncChange }) {
  return subscribeWithRetry({
    subscribe: ({ onData, onError }) => onSnapshot(target, { includeMetadataChanges: true }, onData, onError),
    onError: () => onSyncChange?.(false),
    onData (snapshot) {
      const isSynced = !snapshot.metadata.fromCache
      onSyncChange?.(isSynced)
      if (isSynced) onSnapshotConfirmed(snapshot)
    }
  })
}

function subscribeToQuery ({ target, onData }) {
  return subscribeToTarget({ target, onSnapshotConfirmed: ({ docs }) => onData(docs.map(getPlainDocument)) })
}

export function createBackend ({ auth, firestore, functions }) {
  let pendingSignIn = null
  let latestCall = null

  // Firebase limits new accounts per IP address and a room shares one, so a guest gets an account on their first action.
  async function ensureSignedIn () {
    await auth.authStateReady()
    if (auth.currentUser) return
    pendingSignIn ??= signInAnonymously(auth).finally(() => { pendingSignIn = null })
    await pendingSignIn
  }

  async function sendCall (functionName, input) {
    await ensureSignedIn().catch(rethrowCodedError)
    await httpsCallable(functions, functionName, { timeout: CALL_TIMEOUT_MS })(input).catch(rethrowCodedError)
  }

  return {
    callFunction (functionName, input) {
      latestCall = sendCall(functionName, input)
      return latestCall
    },

    updateDocument: ({ path, fields }) => updateDoc(doc(firestore, path), fields).catch(rethrowCodedError),

    /** Reports a new id after the call that signed in. A listener that starts during that call's commit can miss it. */
    subscribeToGuestId (onData) {
      return onAuthStateChanged(auth, async () => {
        await Promise.allSettled([latestCall])
        onData(auth.currentUser?.uid ?? null)
      })
    },

    subscribeToDocument ({ path, onData, onSyncChange }) {
      return subscribeToTarget({ target: doc(firestore, path), onSyncChange, onSnapshotConfirmed: (snapshot) => onData(getPlainDocument(snapshot)) })
    },

    subscribeToCollection: ({ path, onData }) => subscribeToQuery({ target: collection(firestore, path), onData }),

    /** Listens to the latest documents of guestId in the collection at path, newest first. */
    subscribeToGuestDocuments ({ path, guestId, onData }) {
      const constraints = [where('guestId', '==', guestId), orderBy('createdAt', 'desc'), limit(MAX_GUEST_DOCUMENT_COUNT)]
      return subscribeToQuery({ target: query(collection(firestore, path), ...constraints), onData })
    },

    /** Resubscribes every listener on a new connection. A suspended tab's connection can be dead without an error. */
    async restartListeners () {
      await disableNetwork(firestore)
      await enableNetwork(firestore)
    }
  }
}
