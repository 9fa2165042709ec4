// Previews and imports a CSV file.

import { consumeBoothRateLimit } from '#functions/common/rate-limit.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'
import { hasRequiredColumns } from '#shared/imports/csv-file.js'
import { isItemInList } from '#shared/imports/import-status.js'

import { createRecordItem, createSkippedItem, getExcerpt } from './import-items.js'
import { startImport } from './import-lifecycle.js'
import { getItemCounts } from './item-chunks.js'

const PREVIEW_RATE_LIMIT = { name: 'csvPreviews', maxCount: 30, windowMs: 60_000 }
const PREVIEW_ITEM_COUNT = 5

async function parseUploadedCsv ({ fileBase64, columnMapping, encoding, isFirstRowHeader }) {
  const { parseCrateCsv } = await import('./parse-crate-csv.js')
  return parseCrateCsv({ bytes: Buffer.from(fileBase64, 'base64'), columnMapping, encoding, isFirstRowHeader })
}

function createCsvItems ({ records, recordRowNumbers, skippedRows, warnings }) {
  const itemsByNumber = new Map(recordRowNumbers.map((number, index) => [number, createRecordItem({ number, record: records[index] })]))
  for (const { rowNumber, ...warning } of warnings) {
    const item = itemsByNumber.get(rowNumber)
    item.warnings = [...item.warnings ?? [], warning]
  }
  const skippedItems = skippedRows.map(({ rowNumber, ...row }) => createSkippedItem({ number: rowNumber, ...row }))
  return [...itemsByNumber.values(), ...skippedItems].sort((first, second) => first.number - second.number)
}

/** Returns how the file would be read, with the first items of each list. It saves nothing. */
export async function previewCsv ({ context, caller, input }) {
  await consumeBoothRateLimit({ context, boothId: caller.boothId, limit: PREVIEW_RATE_LIMIT })
  const csv = await parseUploadedCsv(input)
  const items = createCsvItems(csv)
  const getFirstItems = (listName) => items.filter((item) => isItemInList({ item, listName })).slice(0, PREVIEW_ITEM_COUNT)
  return {
    encoding: csv.encoding,
    isHeaderRecognized: csv.isHeaderRecognized,
    columns: csv.columns,
    columnMapping: csv.columnMapping,
    itemCounts: getItemCounts(items),
    firstItems: { pending: getFirstItems('pending'), skipped: getFirstItems('skipped'), warning: getFirstItems('warning') }
  }
}

export function importCsv ({ target, booth, input }) {
  async function fetchContent () {
    const csv = await parseUploadedCsv(input)
    if (!hasRequiredColumns(csv.columnMapping)) {
      throw createCodedError({ code: ERROR_CODES.COLUMN_MAPPING_REQUIRED, message: 'columnMapping lacks artist or title' })
    }
    return { name: getExcerpt(input.fileName), items: createCsvItems(csv) }
  }

  return startImport({ target, booth, kind: 'csv', fetchContent })
}
