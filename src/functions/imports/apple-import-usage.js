// Counts a booth's Apple Music imports against its plan.

import { FieldValue } from 'firebase-admin/firestore'

import { fetchDocument } from '#functions/common/documents.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'
import { getPlanLimits } from '#shared/plans/plans.js'

function getUsageRef ({ context, boothId }) {
  return context.firestore.doc(getBoothPath(boothId, 'planUsage', 'imports'))
}

/** Inside a transaction, the read locks the count, so two imports cannot both take the last one. */
export async function assertAppleImportAvailable ({ target, booth, transaction }) {
  const usage = await fetchDocument(transaction ?? target.context.firestore, getUsageRef(target))
  const maxCount = getPlanLimits(booth).appleImportCount
  if ((usage?.appleImportCount ?? 0) < maxCount) return
  throw createCodedError({
    code: ERROR_CODES.APPLE_IMPORT_LIMIT_REACHED,
    message: `appleImportCount=${usage.appleImportCount} has reached maxCount=${maxCount}`
  })
}

export function changeAppleImportCount ({ target, transaction, delta }) {
  transaction.set(getUsageRef(target), { appleImportCount: FieldValue.increment(delta) }, { merge: true })
}
