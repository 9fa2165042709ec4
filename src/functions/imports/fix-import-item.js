// Adds the record that the owner names for an item that the import could not add.

import { fetchDocument } from '#functions/common/documents.js'
import { enrichRecord } from '#functions/lookups/enrich-record.js'
import { createLimitError } from '#shared/crate/plan-rules.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'
import { isItemInCrate } from '#shared/imports/import-status.js'
import { getPlanLimits } from '#shared/plans/plans.js'

import { fetchImport, getChunkRef } from './import-documents.js'
import { commitItems } from './item-chunks.js'
import { saveItems } from './save-items.js'

/** Returns `{ recordId, status }`. A retry returns the result of the first call. */
export async function fixImportItem ({ target, booth, input: { chunkIndex, itemNumber, artist, title } }) {
  const { context, boothId } = target
  const chunkRef = getChunkRef({ target, chunkIndex })
  const [importDocument, chunk] = await Promise.all([fetchImport({ target }), fetchDocument(context.firestore, chunkRef)])
  const item = chunk?.items.find(({ number }) => number === itemNumber)
  if (!item) throw createCodedError({ code: ERROR_CODES.INVALID_INPUT, message: `chunkIndex=${chunkIndex} has no itemNumber=${itemNumber}` })
  if (isItemInCrate(item)) return { recordId: item.recordId, status: item.status }

  // A skipped row keeps its other cells. Any other item's fields describe the album that is being replaced.
  const fields = { ...(item.status === 'skipped' && item.fields), artist, title }
  const [savedItem] = await saveItems({ target, importDocument, items: [{ ...item, fields }] })
  if (savedItem.status === 'overLimit') throw createLimitError({ collectionName: 'records', maxCount: getPlanLimits(booth).recordCount })

  await commitItems({ target, chunkRefs: [chunkRef], changedItems: [savedItem] })
  if (savedItem.status === 'added') await enrichRecord({ context, boothId, recordId: savedItem.recordId })
  return { recordId: savedItem.recordId, status: savedItem.status }
}
