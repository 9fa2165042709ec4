// Queued edits on disk. Each has its own key, so a corrupt value costs one edit and no value nears the size limit.

import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'
import { CRATE_EDIT_SCHEMAS } from '#shared/schemas/crate-edits.js'

import { evictCachedRecords } from './collection-cache.js'
import { fetchStoredValue, getBoothStorageKey, writeStoredValue } from './stored-values.js'

export const UNREADABLE_EDIT_TYPE = 'unreadable'

function getEditKey ({ boothId, operationId }) {
  return getBoothStorageKey({ boothId, name: `edits/${operationId}` })
}

/** A corrupt edit is returned as a refused one of UNREADABLE_EDIT_TYPE, so that the owner learns of the loss. */
async function fetchStoredEdit ({ storage, boothId, operationId }) {
  const edit = await fetchStoredValue({ storage, key: getEditKey({ boothId, operationId }) })
  if (CRATE_EDIT_SCHEMAS[edit?.type]?.safeParse({ ...edit.input, operationId }).success) return edit
  return { operationId, type: UNREADABLE_EDIT_TYPE, input: {}, subject: null, queuedAtMs: 0, status: 'refused', errorCode: null }
}

export async function fetchStoredEdits ({ storage, boothId }) {
  const keyPrefix = getEditKey({ boothId, operationId: '' })
  const editKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix))
  return Promise.all(editKeys.map((key) => fetchStoredEdit({ storage, boothId, operationId: key.slice(keyPrefix.length) })))
}

/** On a full disk, it evicts part of the cached crate before it rejects with STORAGE_FULL. */
export async function writeStoredEdit ({ storage, boothId, edit }) {
  const { operationId } = edit
  const writeEdit = () => writeStoredValue({ storage, key: getEditKey({ boothId, operationId }), value: edit })
  try {
    await writeEdit().catch(() => evictCachedRecords({ storage, boothId }).then(writeEdit))
  } catch (error) {
    throw createCodedError({ code: ERROR_CODES.STORAGE_FULL, message: `operationId=${operationId} was not stored: ${error.message}` })
  }
}

export function removeStoredEdit ({ storage, boothId, operationId }) {
  return storage.multiRemove([getEditKey({ boothId, operationId })])
}
