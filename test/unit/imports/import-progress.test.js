import { expect, test } from 'vitest'

import { getImportProgress } from '#shared/imports/import-status.js'

const SAVED_IMPORT = {
  kind: 'csv', status: 'running', itemCount: 10, processedCount: 10, itemCounts: { added: 8 }, matchedLookupCount: 3, unmatchedLookupCount: 1
}

test('progress counts items until all are processed', () => {
  expect(getImportProgress({ ...SAVED_IMPORT, processedCount: 2 })).toEqual({ phase: 'saving', completedCount: 2, totalCount: 10 })
})

test('progress then counts the lookups of the added records', () => {
  expect(getImportProgress(SAVED_IMPORT)).toEqual({ phase: 'enriching', completedCount: 4, totalCount: 8 })
})

test('progress ends with the last lookup, before the scheduler marks the import done', () => {
  expect(getImportProgress({ ...SAVED_IMPORT, matchedLookupCount: 7 })).toBeNull()
})

test('a cancelled import has no progress', () => {
  expect(getImportProgress({ ...SAVED_IMPORT, status: 'cancelled' })).toBeNull()
})
