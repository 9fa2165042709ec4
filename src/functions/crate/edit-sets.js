// The callables that edit sets and choose the one that guests see.

import { FieldValue } from 'firebase-admin/firestore'

import { fetchDocument, fetchDocuments } from '#functions/common/documents.js'
import { getIdDifference, getIdUnion } from '#shared/crate/apply-edits.js'
import { assertSetSize } from '#shared/crate/crate-limits.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

import { fetchEditedRecords } from './edit-records.js'
import { assertEditable } from './plan-limits.js'
import { createTombstone, isLiveDocument } from './record-document.js'
import { fetchEditResponse, runOperation } from './run-operation.js'
import { addRecordsToSet } from './save-set.js'

async function fetchLiveSet ({ transaction, setRef }) {
  const set = await fetchDocument(transaction, setRef)
  if (!isLiveDocument(set)) throw createCodedError({ code: ERROR_CODES.SET_NOT_FOUND, message: `setId=${setRef.id} does not exist` })
  return set
}

/** Applies the fields that fetchChanges({ transaction, set }) returns. */
async function updateSet ({ context, caller: { boothId, booth }, input: { operationId, setId } }, fetchChanges) {
  const setRef = context.firestore.doc(getBoothPath(boothId, 'sets', setId))
  await runOperation({ context, boothId, operationId }, async (transaction) => {
    const set = await fetchLiveSet({ transaction, setRef })
    await assertEditable({ context, booth, collectionName: 'sets', ids: [setId] })
    transaction.update(setRef, { ...await fetchChanges({ transaction, set }), updatedAt: FieldValue.serverTimestamp() })
  })
  return fetchEditResponse({ context, boothId, setIds: [setId] })
}

export async function createSet ({ context, caller: { boothId }, input: { setId, name } }) {
  await addRecordsToSet({ context, boothId, setId, name, origin: 'manual', recordIds: [] })
  return fetchEditResponse({ context, boothId, setIds: [setId] })
}

export function renameSet (request) {
  return updateSet(request, () => ({ name: request.input.name }))
}

export function addSetRecords (request) {
  const { context, caller: { boothId }, input } = request
  return updateSet(request, async ({ transaction, set }) => {
    const records = await fetchEditedRecords({ context, transaction, boothId, recordIds: input.recordIds })
    const recordIds = getIdUnion(set.recordIds, records.map((record) => record.id))
    assertSetSize(recordIds)
    return { recordIds }
  })
}

export function removeSetRecords (request) {
  return updateSet(request, ({ set }) => ({ recordIds: getIdDifference(set.recordIds, request.input.recordIds) }))
}

/** Deleting the open set opens the whole crate. */
export async function deleteSet ({ context, caller: { boothId }, input: { operationId, setId } }) {
  const boothRef = context.firestore.doc(getBoothPath(boothId))
  const setRef = boothRef.collection('sets').doc(setId)
  await runOperation({ context, boothId, operationId }, async (transaction) => {
    const [booth, set] = await fetchDocuments(transaction, [boothRef, setRef])
    if (isLiveDocument(set)) transaction.set(setRef, createTombstone())
    if (booth.activeSetId === setId) transaction.update(boothRef, { activeSetId: null })
  })
  return fetchEditResponse({ context, boothId, setIds: [setId] })
}

export async function openSet ({ context, caller: { boothId }, input: { setId } }) {
  const boothRef = context.firestore.doc(getBoothPath(boothId))
  await context.firestore.runTransaction(async (transaction) => {
    if (setId !== null) await fetchLiveSet({ transaction, setRef: boothRef.collection('sets').doc(setId) })
    transaction.update(boothRef, { activeSetId: setId })
  })
}
