// Reads a record collection from a CSV file, as Discogs exports it or as a person saves it from a spreadsheet.

import chardet from 'chardet'
import iconv from 'iconv-lite'

import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'
import { assertFileSize, MAX_CSV_COLUMN_COUNT } from '#shared/imports/csv-file.js'

import { findHeaderRow, getHeaderMapping, isDiscogsHeader } from './csv/csv-header.js'
import { getRowNames, parseRecordRow } from './csv/csv-record.js'
import { assertRowCount, parseCsvRows } from './csv/csv-rows.js'
import { getExcerpt } from './import-items.js'

// Control, private-use and unassigned code points. Not U+0080-U+009F, which text in a misdetected encoding has too.
const NON_TEXT_PATTERN = /(?![\s\x80-\x9f])[\p{Cc}\p{Co}\p{Cn}]/gu
const SAMPLE_BYTE_COUNT = 65_536
// In compressed data, such as a workbook or a photo, about one byte in ten is a control character.
const MAX_NON_TEXT_RATIO = 0.03

function createNotTextError (message) {
  return createCodedError({ code: ERROR_CODES.NOT_A_TEXT_FILE, message })
}

function decodeBytes ({ bytes, chosenEncoding }) {
  const encoding = chosenEncoding ?? chardet.detect(bytes)
  if (!iconv.encodingExists(encoding)) throw createNotTextError(`encoding=${encoding} is not supported`)
  return { encoding, text: iconv.decode(bytes, encoding) }
}

/** Reads only the start of bytes, since chardet takes seconds over a large binary file. */
function assertIsText ({ bytes, chosenEncoding }) {
  const { text: sample } = decodeBytes({ bytes: bytes.subarray(0, SAMPLE_BYTE_COUNT), chosenEncoding })
  const nonTextCount = sample.match(NON_TEXT_PATTERN)?.length ?? 0
  if (nonTextCount > sample.length * MAX_NON_TEXT_RATIO) {
    throw createNotTextError(`nonTextCount=${nonTextCount} in the first ${sample.length} characters`)
  }
}

/** Returns the most frequent cell count of rows. On a tie it is the smaller, since a stray delimiter adds a cell. */
function getTypicalCellCount (rows) {
  const rowCountsByCellCount = new Map()
  for (const { cells } of rows) rowCountsByCellCount.set(cells.length, (rowCountsByCellCount.get(cells.length) ?? 0) + 1)
  const [[cellCount]] = [...rowCountsByCellCount].sort((first, second) => second[1] - first[1] || first[0] - second[0])
  return cellCount
}

function getColumns ({ layout, dataRows }) {
  return Array.from({ length: Math.min(layout.columnCount, MAX_CSV_COLUMN_COUNT) }, (_, columnIndex) => ({
    name: getExcerpt(layout.headerRow?.cells[columnIndex]),
    sampleValue: getExcerpt(dataRows.find((row) => row.cells[columnIndex]?.trim())?.cells[columnIndex])
  }))
}

/** A row above the header is the sheet's title, unless it has both an artist and a title like a record. */
function isHeadingRow ({ row, layout }) {
  if (!layout.headerRow || row.rowNumber > layout.headerRow.rowNumber) return false
  return row === layout.headerRow || !Object.values(getRowNames({ row, layout })).every(Boolean)
}

function parseRecordRows ({ rows, layout }) {
  const results = rows.map((row) => ({ rowNumber: row.rowNumber, ...parseRecordRow({ row, layout }) }))
  const recordResults = results.filter((result) => result.record)
  return {
    records: recordResults.map((result) => result.record),
    recordRowNumbers: recordResults.map((result) => result.rowNumber),
    skippedRows: results.flatMap((result) => result.skippedRow ?? []),
    warnings: recordResults.flatMap((result) => result.warnings)
  }
}

/**
 * columnMapping (field name to 0-based column index) and encoding override what is detected. isFirstRowHeader
 * applies when no header is recognized. Returns:
 * - records, and the row of each in recordRowNumbers;
 * - skippedRows, `[{ rowNumber, reason, artist, title, fields }]`, which is every row while artist or title is unmapped;
 * - warnings, `[{ rowNumber, field, reason, value }]`, on the cells of records;
 * - the encoding and columnMapping in effect, isHeaderRecognized, and columns, `[{ name, sampleValue }]`.
 */
export function parseCrateCsv ({ bytes, columnMapping, encoding: chosenEncoding, isFirstRowHeader = false }) {
  assertFileSize(bytes.length)
  assertIsText({ bytes, chosenEncoding })
  const { encoding, text } = decodeBytes({ bytes, chosenEncoding })

  const rows = parseCsvRows(text)
  const recognizedHeaderRow = findHeaderRow(rows)
  const headerRow = recognizedHeaderRow ?? (isFirstRowHeader ? rows[0] : null)
  const dataRows = rows.slice(rows.indexOf(headerRow) + 1)
  if (dataRows.length === 0) throw createCodedError({ code: ERROR_CODES.FILE_EMPTY, message: 'file has no data rows' })
  assertRowCount(dataRows.length)

  const headerCells = headerRow?.cells ?? []
  const layout = {
    headerRow,
    columnCount: Math.max(headerCells.length, getTypicalCellCount(dataRows)),
    columnMapping: columnMapping ?? getHeaderMapping(headerCells),
    isDiscogsExport: isDiscogsHeader(headerCells)
  }
  return {
    ...parseRecordRows({ rows: rows.filter((row) => !isHeadingRow({ row, layout })), layout }),
    encoding,
    columnMapping: layout.columnMapping,
    isHeaderRecognized: recognizedHeaderRow !== null,
    columns: getColumns({ layout, dataRows })
  }
}
