// Splits the text of a CSV file into numbered rows.

import Papa from 'papaparse'

import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'
import { MAX_CSV_ROW_COUNT } from '#shared/imports/csv-file.js'

import { findHeaderRow, MAX_HEADER_ROW_NUMBER } from './csv-header.js'

const DELIMITERS = [',', ';', '\t', '|']
const NEWLINE = '\n'
const DELIMITER_SAMPLE_LENGTH = 20_000
// In `"Can", "Tago Mago"`, Papa Parse keeps the quotes that follow the space as text.
const PADDED_QUOTES_PATTERN = /^ +"([^"]*)" *$/

export function assertRowCount (rowCount) {
  if (rowCount <= MAX_CSV_ROW_COUNT) return
  throw createCodedError({ code: ERROR_CODES.TOO_MANY_ROWS, message: `file has more rows than MAX_CSV_ROW_COUNT=${MAX_CSV_ROW_COUNT}` })
}

// Papa Parse guesses from field counts, which a title row or decimal commas mislead. A header is better evidence.
function getDelimiter (text) {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH)
  const parseSample = (options) => Papa.parse(sample, { newline: NEWLINE, skipEmptyLines: 'greedy', ...options })
  const hasHeader = (delimiter) => findHeaderRow(parseSample({ delimiter }).data.map((cells) => ({ cells })))
  return DELIMITERS.find(hasHeader) ?? parseSample({ delimitersToGuess: DELIMITERS }).meta.delimiter
}

/** Returns the non-empty rows as `{ rowNumber, cells, hasQuoteError }`, numbered as a spreadsheet numbers them. */
export function parseCsvRows (fileText) {
  const text = fileText.replace(/\r*\n|\r/g, NEWLINE)
  const options = { delimiter: getDelimiter(text), newline: NEWLINE }
  const rows = []
  let rowNumber = 0
  let rowStartIndex = 0

  function addRow ({ cells = [], errors }) {
    rowNumber++
    if (!cells.some((cell) => cell.trim())) return
    rows.push({ rowNumber, cells: cells.map((cell) => cell.replace(PADDED_QUOTES_PATTERN, '$1')), hasQuoteError: errors.length > 0 })
    assertRowCount(rows.length - MAX_HEADER_ROW_NUMBER)
  }

  function addLine (line) {
    const { data: [cells], errors } = Papa.parse(line, options)
    addRow({ cells, errors })
  }

  function handleParsedRow ({ data: cells, errors, meta }) {
    // An unbalanced quote pulls the following lines into its cell. Parsed one by one, only the faulty line is lost.
    if (errors.length > 0) text.slice(rowStartIndex, meta.cursor).replace(/\n$/, '').split(NEWLINE).forEach(addLine)
    else addRow({ cells, errors })
    rowStartIndex = meta.cursor
  }

  Papa.parse(text, { ...options, step: handleParsedRow })
  return rows
}
