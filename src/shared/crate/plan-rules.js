// How a plan's limits apply to the `records` and `sets` collections, on the phone and on the server.

import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'
import { getPlanLimits } from '#shared/plans/plans.js'

const COLLECTION_RULES = {
  records: { limitName: 'recordCount', creationField: 'addedAt', limitCode: ERROR_CODES.RECORD_LIMIT_REACHED },
  sets: { limitName: 'setCount', creationField: 'createdAt', limitCode: ERROR_CODES.SET_LIMIT_REACHED }
}

export function getMaxDocumentCount ({ booth, collectionName }) {
  return getPlanLimits(booth)[COLLECTION_RULES[collectionName].limitName]
}

export function getCreationField (collectionName) {
  return COLLECTION_RULES[collectionName].creationField
}

export function createLimitError ({ collectionName, maxCount }) {
  return createCodedError({ code: COLLECTION_RULES[collectionName].limitCode, message: `collection=${collectionName} has reached maxCount=${maxCount}` })
}

export function createReadOnlyError ({ collectionName, id }) {
  return createCodedError({ code: ERROR_CODES.READ_ONLY_ON_FREE, message: `${collectionName}/${id} is above the limit of plan=free` })
}

/** Returns documents oldest first. Ties sort by id, as they do in a Firestore query. */
export function sortByCreation ({ documents, collectionName }) {
  const field = getCreationField(collectionName)
  return [...documents].sort((first, second) => first[field] - second[field] || (first.id < second.id ? -1 : 1))
}

/** After a downgrade the oldest maxCount documents stay editable. Returns the ids of the others, as a Set. */
export function getReadOnlyIds ({ documents, collectionName, maxCount }) {
  if (documents.length <= maxCount) return new Set()
  return new Set(sortByCreation({ documents, collectionName }).slice(maxCount).map((document) => document.id))
}
