// A Map from each id, record key, barcode and provider id of the stored records to the records that have it.

import { fetchDocuments, fetchQueryDocuments } from '#functions/common/documents.js'
import { getBatches } from '#shared/crate/batches.js'
import { getDuplicateRecord, PROVIDER_ID_FIELDS } from '#shared/crate/duplicates.js'

const QUERIED_FIELDS = ['barcode', 'recordKey', ...PROVIDER_ID_FIELDS]
const MAX_IN_FILTER_VALUE_COUNT = 30
// Above this count, one scan of the projection is faster than a query for every 30 values.
const MAX_QUERIED_RECORD_COUNT = 300

function getIndexKeys (record) {
  return ['id', ...QUERIED_FIELDS].filter((field) => record[field]).map((field) => `${field}=${record[field]}`)
}

async function fetchPossibleDuplicates ({ recordsRef, records }) {
  const projection = recordsRef.select(...QUERIED_FIELDS, 'year')
  if (records.length > MAX_QUERIED_RECORD_COUNT) return fetchQueryDocuments(projection)

  const queries = QUERIED_FIELDS.flatMap((field) => {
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
  for (const key of getIndexKeys(record)) duplicateIndex.set(key, [...duplicateIndex.get(key) ?? [], record])
}

/** Returns record's own id if it is stored (or deleted), else the id of its duplicate, else undefined. */
export function getStoredRecordId ({ duplicateIndex, record }) {
  const candidates = getIndexKeys(record).flatMap((key) => duplicateIndex.get(key) ?? [])
  if (candidates.some((candidate) => candidate.id === record.id)) return record.id
  return getDuplicateRecord({ records: candidates, fields: record })?.id
}

/** The index covers at least every stored record that one of records could duplicate. */
export async function fetchDuplicateIndex ({ recordsRef, records }) {
  const duplicateIndex = new Map()
  for (const record of await fetchPossibleDuplicates({ recordsRef, records })) addToDuplicateIndex({ duplicateIndex, record })
  return duplicateIndex
}
