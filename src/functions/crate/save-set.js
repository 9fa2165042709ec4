// Creates a set under the plan's limit, for the owner's edits and for playlist imports.

import { FieldValue } from 'firebase-admin/firestore'

import { fetchDocument } from '#functions/common/documents.js'
import { getIdUnion } from '#shared/crate/apply-edits.js'
import { assertSetSize } from '#shared/crate/crate-limits.js'
import { createLimitError } from '#shared/crate/plan-rules.js'
import { getBoothPath } from '#shared/documents/paths.js'

import { fetchCapacity, runWithInsertLock } from './plan-limits.js'

export async function assertCanCreateSet ({ context, boothId }) {
  const { maxCount, remainingCount } = await fetchCapacity({ context, boothId, collectionName: 'sets' })
  if (remainingCount === 0) throw createLimitError({ collectionName: 'sets', maxCount })
}

/** Adds recordIds to the set, and creates it with name and origin when it is absent. A deleted set stays deleted. */
export async function addRecordsToSet ({ context, boothId, setId, name, origin, recordIds }) {
  const setRef = context.firestore.doc(getBoothPath(boothId, 'sets', setId))

  await runWithInsertLock({ context, boothId, collectionName: 'sets' }, async ({ transaction }) => {
    const set = await fetchDocument(transaction, setRef)
    if (set?.isDeleted) return
    if (!set) await assertCanCreateSet({ context, boothId })

    const changes = { recordIds: getIdUnion(set?.recordIds ?? [], recordIds), updatedAt: FieldValue.serverTimestamp() }
    assertSetSize(changes.recordIds)
    if (set) transaction.update(setRef, changes)
    else transaction.create(setRef, { boothId, name, origin, isDeleted: false, createdAt: new Date(context.getNowMs()), ...changes })
  })
}
