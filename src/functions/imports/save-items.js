// Puts the records of an import's items into the crate and into the import's set.

import { addRecords } from '#functions/crate/add-records.js'
import { addRecordsToSet } from '#functions/crate/save-set.js'
import { ERROR_CODES, getErrorCode } from '#shared/error-codes.js'
import { isItemInCrate } from '#shared/imports/import-status.js'

import { getImportRef } from './import-documents.js'

const RECORD_SOURCES_BY_KIND = { csv: 'csv', photo: 'photo', apple: 'playlist', youtube: 'playlist' }
const SET_LIMIT_CODES = [ERROR_CODES.SET_LIMIT_REACHED, ERROR_CODES.SET_TOO_LARGE]

// The id follows from the item, so a step that is repeated after a crash finds its own records.
function createRecord ({ importDocument, item }) {
  const { id: importId, kind } = importDocument
  return {
    recordId: `${importId}-${item.number}`,
    fields: { artist: item.artist, title: item.title, ...item.fields, source: RECORD_SOURCES_BY_KIND[kind], enrichmentStatus: 'pending', importId }
  }
}

function getSavedItem ({ importId, item, result: { recordId, status } }) {
  if (status === 'overLimit') return { ...item, status }
  const { fields, song, reason, ...savedItem } = item
  const isMerged = status === 'duplicate' && recordId.startsWith(`${importId}-`)
  return { ...savedItem, recordId, status: isMerged ? 'merged' : status }
}

// The last free set can be taken after the import was accepted. The records stay, and the import says why it has no set.
async function addItemsToSet ({ target, importDocument, items }) {
  const { context, boothId } = target
  const { kind, name, setId } = importDocument
  const recordIds = [...new Set(items.filter(isItemInCrate).map((item) => item.recordId))]
  if (!setId || recordIds.length === 0) return

  try {
    await addRecordsToSet({ context, boothId, setId, name, origin: `${kind}_playlist`, recordIds })
  } catch (error) {
    if (!SET_LIMIT_CODES.includes(getErrorCode(error))) throw error
    await getImportRef(target).update({ setErrorCode: getErrorCode(error) })
  }
}

/** Saves items, which all have `fields`, and returns them with their new status. */
export async function saveItems ({ target, importDocument, items }) {
  const { context, boothId, importId } = target
  const results = await addRecords({ context, boothId, records: items.map((item) => createRecord({ importDocument, item })) })
  const savedItems = items.map((item, itemIndex) => getSavedItem({ importId, item, result: results[itemIndex] }))
  await addItemsToSet({ target, importDocument, items: savedItems })
  return savedItems
}
