import fc from 'fast-check'
import Papa from 'papaparse'
import { expect, test } from 'vitest'

import { parseCrateCsv } from '#functions/imports/parse-crate-csv.js'
import { getErrorCode } from '#shared/error-codes.js'
import { recordFieldsSchema } from '#shared/schemas/record.js'

const RUN_OPTIONS = { seed: 4, numRuns: 200 }

function createTextArbitrary (units) {
  return fc.string({ unit: fc.constantFrom(...units), minLength: 1, maxLength: 12 })
}

const wordArbitrary = createTextArbitrary([...'aZ7é한あ達🎷,;|"<&'])
const nameArbitrary = fc.array(wordArbitrary, { minLength: 1, maxLength: 3 }).map((words) => words.join(' '))
const recordArbitrary = fc.record({ artist: nameArbitrary, title: nameArbitrary, year: fc.integer({ min: 1900, max: 2030 }), genre: wordArbitrary })
const formatArbitrary = fc.record({
  columns: fc.shuffledSubarray(['artist', 'title', 'year', 'genre'], { minLength: 4 }),
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean()
})

function parseLines (lines) {
  return parseCrateCsv({ bytes: Buffer.from(['artist,title,year,bpm,barcode', ...lines].join('\n')), encoding: 'UTF-8' })
}

test('records are read back in any delimiter, quoting, line end and column order', () => {
  fc.assert(fc.property(fc.array(recordArbitrary, { minLength: 1 }), formatArbitrary, (records, format) => {
    const bytes = Buffer.from(`\ufeff${Papa.unparse(records, format)}`)

    expect(parseCrateCsv({ bytes }).records).toEqual(records)
  }), RUN_OPTIONS)
})

test('every non-empty row is either a record or a skipped row', () => {
  // A quote is always followed by a letter, so it never closes a cell that spans lines.
  const lineArbitrary = createTextArbitrary([...'a1 ,,', '"a']).map((line) => `${line}z`)

  fc.assert(fc.property(fc.array(lineArbitrary, { minLength: 1 }), (lines) => {
    const { recordRowNumbers, skippedRows } = parseLines(lines)

    const rowNumbers = [...recordRowNumbers, ...skippedRows.map((row) => row.rowNumber)].sort((first, second) => first - second)
    expect(rowNumbers).toEqual(lines.map((line, lineIndex) => lineIndex + 2))
  }), RUN_OPTIONS)
})

test('every record is valid and normalized, whatever text its cells hold', () => {
  const cellArbitrary = fc.oneof(fc.string({ unit: 'grapheme' }), createTextArbitrary([..."0129.,E+-'= \u202e\u0301"]))

  fc.assert(fc.property(fc.array(fc.array(cellArbitrary, { minLength: 2, maxLength: 5 })), (rows) => {
    const { records } = parseLines(['Can,Tago Mago', Papa.unparse(rows)])

    expect(records.map((record) => recordFieldsSchema.parse(record))).toEqual(records)
  }), RUN_OPTIONS)
})

function getOutcome (bytes) {
  try {
    parseCrateCsv({ bytes })
    return 'parsed'
  } catch (error) {
    return getErrorCode(error)
  }
}

test('any bytes are parsed or refused with a code', () => {
  fc.assert(fc.property(fc.uint8Array({ maxLength: 300, size: 'max' }), (bytes) => {
    expect(['parsed', 'FILE_EMPTY', 'NOT_A_TEXT_FILE']).toContain(getOutcome(bytes))
  }), RUN_OPTIONS)
})
