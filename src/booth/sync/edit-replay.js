// Sends the queued edits one at a time, oldest first, while the app is online.

import { selectIsOnline } from '#booth/store/connection.js'
import { documentsReceived } from '#booth/store/crate.js'
import { refuseEdit, removeEdit } from '#booth/store/edit-queue-thunks.js'
import { selectPendingEdits } from '#booth/store/edit-queue.js'
import { ERROR_CODES, getErrorCode } from '#shared/error-codes.js'
import { getBackoffDelayMs } from '#shared/retry/backoff.js'

// Adding a typed record waits for its lookup, which can try three providers.
const EDIT_TIMEOUT_MS = 60_000
const TRANSIENT_ERROR_CODES = [ERROR_CODES.NETWORK_UNAVAILABLE, ERROR_CODES.UNAUTHENTICATED, ERROR_CODES.RATE_LIMITED]
// An edit that keeps failing on the server counts as refused, so that it does not block the edits behind it.
const MAX_SERVER_FAULT_COUNT = 3

/** Runs until signal aborts. saveCache resolves once the store's documents are on disk. */
export function startEditReplay ({ store, backend, saveCache, signal }) {
  let isSending = false
  let retryTimer = null
  let errorCodes = []

  function shouldRetry (errorCode) {
    if (errorCode !== ERROR_CODES.UNKNOWN) return TRANSIENT_ERROR_CODES.includes(errorCode)
    return errorCodes.filter((code) => code === ERROR_CODES.UNKNOWN).length < MAX_SERVER_FAULT_COUNT
  }

  function cancelRetryDelay () {
    clearTimeout(retryTimer)
    retryTimer = null
  }

  async function handleFailure ({ edit, errorCode }) {
    errorCodes.push(errorCode)
    if (shouldRetry(errorCode)) {
      retryTimer = setTimeout(() => {
        retryTimer = null
        sendNextEdit()
      }, getBackoffDelayMs(errorCodes.length - 1))
    } else {
      errorCodes = []
      await store.dispatch(refuseEdit({ edit, errorCode }))
    }
  }

  // The edit leaves the queue last. If the app is killed before that, it is sent again and the server ignores it.
  async function handleResponse ({ edit, response }) {
    errorCodes = []
    for (const [collectionName, documents] of Object.entries(response)) store.dispatch(documentsReceived({ collectionName, documents }))
    await saveCache()
    if (!signal.aborted) await store.dispatch(removeEdit(edit))
  }

  async function sendEdit (edit) {
    try {
      const response = await backend.callFunction(edit.type, { ...edit.input, operationId: edit.operationId }, { timeoutMs: EDIT_TIMEOUT_MS })
      if (!signal.aborted) await handleResponse({ edit, response })
    } catch (error) {
      if (!signal.aborted) await handleFailure({ edit, errorCode: getErrorCode(error) })
    }
  }

  async function sendNextEdit () {
    // The first attempt after a reconnection starts without a delay.
    if (!selectIsOnline(store.getState())) return cancelRetryDelay()
    const [edit] = selectPendingEdits(store.getState())
    if (signal.aborted || isSending || retryTimer || edit?.status !== 'queued') return

    isSending = true
    await sendEdit(edit)
    isSending = false
    sendNextEdit()
  }

  signal.addEventListener('abort', store.subscribe(sendNextEdit))
  signal.addEventListener('abort', cancelRetryDelay)
  sendNextEdit()
}
