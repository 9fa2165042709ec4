// The operator's actions on a cue. Each shows at once, and rolls back with a message if the server refuses it.

import { nanoid } from '@reduxjs/toolkit'

import { showToast } from '#booth/components/common/toast.jsx'
import { getCueTitle } from '#shared/queue/cue-text.js'
import { getOrderBetween } from '#shared/queue/queue-order.js'

import { selectRecordById } from './crate.js'
import { actionEnded, changeStarted, selectPlayingCue, selectWaitingCues } from './queue.js'
import { showError } from './show-error.js'

// The listener usually settles a change first. This covers one that another device reverted between two snapshots.
const SNAPSHOT_TIMEOUT_MS = 5000

// Calls leave in the order of the taps, so that Done cannot overtake its own Play.
let lastCall = Promise.resolve()

/** changes is `[{ cueId, fields }]`. onSuccess runs once the server has accepted the call. */
function runCueAction ({ functionName, input, changes, onSuccess }) {
  return (dispatch, getState, { backend }) => {
    const actionId = nanoid()
    for (const change of changes) dispatch(changeStarted({ actionId, ...change }))

    lastCall = lastCall.then(async () => {
      try {
        await backend.callFunction(functionName, input)
        setTimeout(() => dispatch(actionEnded(actionId)), SNAPSHOT_TIMEOUT_MS)
        onSuccess?.()
      } catch (error) {
        dispatch(actionEnded(actionId))
        dispatch(showError(error))
      }
    })
    return lastCall
  }
}

function undoCueAction (cueId) {
  return (dispatch, getState) => {
    const playingCue = selectPlayingCue(getState())
    const changes = [{ cueId, fields: { status: 'waiting' } }]
    if (playingCue?.id === cueId && playingCue.previousCueId) changes.push({ cueId: playingCue.previousCueId, fields: { status: 'playing' } })
    return dispatch(runCueAction({ functionName: 'undoCueAction', input: { cueId }, changes }))
  }
}

function offerUndo ({ cue, textKey }) {
  return (dispatch, getState, { i18n }) => showToast({
    text: i18n.t(textKey, { title: getCueTitle(cue) }),
    action: { label: i18n.t('common.undo'), onPress: () => dispatch(undoCueAction(cue.id)) }
  })
}

export function playCue (cue) {
  return (dispatch, getState) => {
    const playingCue = selectPlayingCue(getState())
    const changes = [{ cueId: cue.id, fields: { status: 'playing', playedAt: Date.now() } }]
    if (playingCue) changes.unshift({ cueId: playingCue.id, fields: { status: 'played' } })
    const onSuccess = () => dispatch(offerUndo({ cue, textKey: 'cue.playingToast' }))
    return dispatch(runCueAction({ functionName: 'playCue', input: { cueId: cue.id }, changes, onSuccess }))
  }
}

export function finishCue (cue) {
  return runCueAction({ functionName: 'finishCue', input: { cueId: cue.id }, changes: [{ cueId: cue.id, fields: { status: 'played' } }] })
}

export function offerPassUndo (cue) {
  return offerUndo({ cue, textKey: 'cue.passedToast' })
}

export function passCue (cue) {
  return (dispatch) => dispatch(runCueAction({
    functionName: 'passCue',
    input: { cueId: cue.id },
    changes: [{ cueId: cue.id, fields: { status: 'passed' } }],
    onSuccess: () => dispatch(offerPassUndo(cue))
  }))
}

/** Rejects on failure instead of showing it, so that the reply sheet keeps the text. */
export function sendReply ({ cue, reply, shouldPass }) {
  return (dispatch, getState, { backend }) => backend.callFunction(shouldPass ? 'passCue' : 'replyToCue', { cueId: cue.id, reply })
}

/** Rejects on failure. Playing now ends the playing cue, so it offers the same Undo as playCue. */
export function createOperatorCue ({ recordId, trackPosition, shouldPlayNow }) {
  return async (dispatch, getState, { backend }) => {
    const cue = { id: nanoid(), title: selectRecordById(getState(), recordId).title }
    await backend.callFunction('createOperatorCue', { cueId: cue.id, recordId, trackPosition, shouldPlayNow })
    if (shouldPlayNow) dispatch(offerUndo({ cue, textKey: 'cue.playingToast' }))
  }
}

/** targetIndex is the cue's index in the waiting list after the move. An index past the end makes it the last. */
export function moveCue ({ cue, targetIndex }) {
  return (dispatch, getState) => {
    const otherCues = selectWaitingCues(getState()).filter(({ id }) => id !== cue.id)
    const nextIndex = Math.min(targetIndex, otherCues.length)
    const order = getOrderBetween({ previousOrder: otherCues[nextIndex - 1]?.order, nextOrder: otherCues[nextIndex]?.order })
    return dispatch(runCueAction({ functionName: 'moveCue', input: { cueId: cue.id, order }, changes: [{ cueId: cue.id, fields: { order } }] }))
  }
}
