// A Map from each id, record key and barcode of the stored records to the id of the record that has it.

import { fetchDocuments, fetchQueryDocuments } from '#functions/common/documents.js'
import { getBatches } from '#shared/crate/batches.js'
import { DUPLICATE_FIELDS } from '#shared/crate/record-key.js'

const MAX_IN_FILTER_VALUE_COUNT = 30
// Above this count, one scan of two fields is faster than a query for every 30 values.
const MAX_QUERIED_RECORD_COUNT = 300

function getIndexKeys (record) {
  return ['id', ...DUPLICATE_FIELDS].filter((field) => record[field]).map((field) => `${field}=${record[field]}`)
}

async function fetchPossibleDuplicates ({ recordsRef, records }) {
  const projection = recordsRef.select(...DUPLICATE_FIELDS)
  if (records.length > MAX_QUERIED_RECORD_COUNT) return fetchQueryDocuments(projection)

  const queries = DUPLICATE_FIELDS.flatMap((field) => {
    const values = records.map((record) => record[field]).filter(Boolean)
    return getBatches({ values, batchSize: MAX_IN_FILTER_VALUE_COUNT }).map((batch) => projection.where(field, 'in', batch))
  })
  const results = await Promise.all([
    fetchDocuments(recordsRef.firestore, records.map((record) => recordsRef.doc(record.id))),
    ...queries.map((query) => fetchQueryDocuments(query))
  ])
  return results.flat().filter(Boolean)
}

export function addToDuplicateIndex ({ duplicateIndex, record }) {
  for (const key of getIndexKeys(record)) duplicateIndex.set(key, record.id)
}

/** Returns record's own id if it is stored (or deleted), else the id of its duplicate, else undefined. */
export function getStoredRecordId ({ duplicateIndex, record }) {
  return getIndexKeys(record).map((key) => duplicateIndex.get(key)).find(Boolean)
}

/** The index covers at least every stored record that one of records could duplicate. */
export async function fetchDuplicateIndex ({ recordsRef, records }) {
  const duplicateIndex = new Map()
  for (const record of await fetchPossibleDuplicates({ recordsRef, records })) addToDuplicateIndex({ duplicateIndex, record })
  return duplicateIndex
}
