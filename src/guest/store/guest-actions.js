// What a guest can do. Each thunk rejects with a coded error when the server refuses.

import { nanoid } from '@reduxjs/toolkit'

import { getBoothPath } from '#shared/documents/paths.js'
import { ERROR_CODES, getErrorCode } from '#shared/error-codes.js'
import { waitForMs } from '#shared/retry/delay.js'

import { alertAdded } from './alerts.js'
import { selectBooth } from './booth.js'
import { catalogInvalidated } from './catalog.js'
import { cueDraftChanged, messageAccepted, messageDraftChanged, selectCueDraft, selectMessageDraft } from './drafts.js'
import { cueAccepted, selectGuestCues, selectMessages, selectProfile } from './guest.js'
import { selectLanguage } from './locale.js'
import { preferencesChanged, selectNickname } from './preferences.js'
import { selectPublicHeartCount } from './queue.js'
import { receiptsChanged, selectReceipts } from './receipts.js'

const STALE_CATALOG_CODES = [ERROR_CODES.RECORD_NOT_OPEN, ERROR_CODES.RECORD_NOT_FOUND]
const DELIVERY_TIMEOUT_MS = 4000

function callBoothFunction (functionName, input) {
  return async (dispatch, getState, { loadBackend }) => {
    const backend = await loadBackend()
    await backend.callFunction(functionName, { boothId: selectBooth(getState()).id, ...input })
  }
}

/** If a listener misses an accepted cue or message, or its sender's profile, the page would otherwise stay stale. */
function restartListenersUnlessDelivered ({ documentId, selectDocuments }) {
  return async (dispatch, getState, { loadBackend }) => {
    await waitForMs(DELIVERY_TIMEOUT_MS)
    if (selectProfile(getState()) && selectDocuments(getState())?.some(({ id }) => id === documentId)) return
    const backend = await loadBackend()
    await backend.restartListeners()
  }
}

function selectSender (state) {
  return { nickname: selectNickname(state), language: selectLanguage(state) }
}

function showError (error) {
  return alertAdded({ kind: 'error', code: getErrorCode(error) })
}

export function submitCueDraft ({ recordId, trackPosition }) {
  return async (dispatch, getState) => {
    const draft = selectCueDraft(getState(), recordId)
    const cueId = draft.cueId ?? nanoid()
    dispatch(cueDraftChanged({ recordId, cueId }))
    try {
      await dispatch(callBoothFunction('createCue', { cueId, recordId, trackPosition, note: draft.note, ...selectSender(getState()) }))
    } catch (error) {
      if (STALE_CATALOG_CODES.includes(getErrorCode(error))) dispatch(catalogInvalidated())
      throw error
    }
    dispatch(cueAccepted({ recordId, cueId }))
    dispatch(restartListenersUnlessDelivered({ documentId: cueId, selectDocuments: selectGuestCues }))
  }
}

export function withdrawCue ({ cueId }) {
  return callBoothFunction('withdrawCue', { cueId })
}

export function submitMessageDraft () {
  return async (dispatch, getState) => {
    const draft = selectMessageDraft(getState())
    const message = { messageId: draft.messageId ?? nanoid(), text: draft.text }
    dispatch(messageDraftChanged(message))
    await dispatch(callBoothFunction('sendGuestMessage', { ...message, ...selectSender(getState()) }))
    dispatch(messageAccepted(message))
    dispatch(restartListenersUnlessDelivered({ documentId: message.messageId, selectDocuments: selectMessages }))
  }
}

/** Shows the heart at once, and takes it back with an alert if the call fails. */
export function heartCue ({ cueId }) {
  return async (dispatch, getState) => {
    if (selectReceipts(getState()).heart?.cueId === cueId) return
    dispatch(receiptsChanged({ heart: { cueId, heartCount: selectPublicHeartCount(getState()) + 1 } }))
    try {
      await dispatch(callBoothFunction('heartCue', { cueId }))
    } catch (error) {
      dispatch(receiptsChanged({ heart: null }))
      dispatch(showError(error))
    }
  }
}

/** The guest's document exists only after a first cue or message, and both of those carry the nickname. */
export function saveNickname (nickname) {
  return async (dispatch, getState, { loadBackend }) => {
    dispatch(preferencesChanged({ nickname }))
    const profile = selectProfile(getState())
    if (!profile) return
    const backend = await loadBackend()
    const path = getBoothPath(profile.boothId, 'guests', profile.id)
    await backend.updateDocument({ path, fields: { nickname } }).catch((error) => dispatch(showError(error)))
  }
}
