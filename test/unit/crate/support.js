import { getCompleteRecordFields } from '#shared/crate/record-defaults.js'

export const PROPERTY_OPTIONS = { seed: 3, numRuns: 100 }

/** Returns a synced record for each of fieldsList, numbered and added in that order. */
export function createRecords (fieldsList) {
  return fieldsList.map((fields, index) => (
    { id: `record-${index}`, addedAt: index, updatedAt: 1, ...getCompleteRecordFields({ artist: 'Artist', title: `Album ${index}`, ...fields }) }
  ))
}

export function createNumberedRecords (recordCount) {
  return createRecords(Array.from({ length: recordCount }, () => ({})))
}
