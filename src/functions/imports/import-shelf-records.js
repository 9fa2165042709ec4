// Imports the shelf-photo candidates that the owner confirmed.

import { createRecordItem } from './import-items.js'
import { startImport } from './import-lifecycle.js'

export function importShelfRecords ({ target, booth, input }) {
  const items = input.records.map((record, recordIndex) => createRecordItem({ number: recordIndex + 1, record }))
  return startImport({ target, booth, kind: 'photo', fetchContent: async () => ({ items }) })
}
