// Changes the edit queue in the store and on disk together.

import { nanoid } from '@reduxjs/toolkit'
import { z } from 'zod'

import { removeStoredEdit, writeStoredEdit } from '#booth/storage/stored-edits.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'
import { CRATE_EDIT_SCHEMAS } from '#shared/schemas/crate-edits.js'

import { selectBoothId } from './account.js'
import { editRemoved, editsUpserted, selectEdits } from './edit-queue.js'

function createEdit ({ type, input, subject, previousEdit }) {
  const result = CRATE_EDIT_SCHEMAS[type].safeParse({ ...input, operationId: nanoid() })
  if (!result.success) throw createCodedError({ code: ERROR_CODES.INVALID_INPUT, message: z.prettifyError(result.error) })

  const { operationId, ...parsedInput } = result.data
  // queuedAtMs orders the replay, so it must grow even when the clock is set back.
  const queuedAtMs = Math.max(Date.now(), (previousEdit?.queuedAtMs ?? 0) + 1)
  return { operationId, type, input: parsedInput, subject, queuedAtMs, status: 'queued', errorCode: null }
}

/** Applies an edit at once and resolves when it is on disk. On STORAGE_FULL it undoes the edit and rejects. */
export function enqueueEdit ({ type, input, subject = null }) {
  return async (dispatch, getState, { adapters }) => {
    const edit = createEdit({ type, input, subject, previousEdit: selectEdits(getState()).at(-1) })
    dispatch(editsUpserted([{ ...edit, status: 'storing' }]))
    try {
      await writeStoredEdit({ storage: adapters.storage, boothId: selectBoothId(getState()), edit })
    } catch (error) {
      dispatch(editRemoved(edit.operationId))
      throw error
    }
    dispatch(editsUpserted([edit]))
  }
}

/** If the write fails, the disk keeps the edit with its previous status, which loses nothing. */
function replaceEdit (edit) {
  return async (dispatch, getState, { adapters }) => {
    const write = writeStoredEdit({ storage: adapters.storage, boothId: selectBoothId(getState()), edit })
    await write.catch(adapters.crashReporter.captureError)
    dispatch(editsUpserted([edit]))
  }
}

export function refuseEdit ({ edit, errorCode }) {
  return replaceEdit({ ...edit, status: 'refused', errorCode })
}

export function retryEdit (edit) {
  return replaceEdit({ ...edit, status: 'queued', errorCode: null })
}

/** If the removal fails, the edit is restored on the next start, and the server ignores an operationId that it has applied. */
export function removeEdit ({ operationId }) {
  return async (dispatch, getState, { adapters }) => {
    const removal = removeStoredEdit({ storage: adapters.storage, boothId: selectBoothId(getState()), operationId })
    await removal.catch(adapters.crashReporter.captureError)
    dispatch(editRemoved(operationId))
  }
}
