import fc from 'fast-check'
import Papa from 'papaparse'
import { expect, test } from 'vitest'

import { parseCrateCsv } from '#functions/imports/parse-crate-csv.js'
import { formatCrateCsv } from '#shared/crate/format-crate-csv.js'
import { normalizeUserText } from '#shared/text/user-text.js'

const RECORD = {
  artist: '山下達郎', title: '사랑하기 때문에', year: 1987, barcode: '0888751119215', genre: 'Pop, "City"', bpm: 112.5, shelfLocation: 'K-01', discogsId: 1001
}

const TEXT_FRAGMENTS = ['=', '+', '-', '@', '＝', "'", '"', ',', ';', ' ', 'A', '1', ' (2)', '유재하', 'レコード', '🎷', '</script>']
const storedText = fc.string({ unit: fc.constantFrom(...TEXT_FRAGMENTS), minLength: 1, maxLength: 6 }).map(normalizeUserText).filter(Boolean)
const storedRecord = fc.record(
  { artist: storedText, title: storedText, genre: storedText, shelfLocation: storedText, year: fc.integer({ min: 1900, max: 2027 }) },
  { requiredKeys: ['artist', 'title'] }
)

function getExportedCells (record) {
  return Papa.parse(formatCrateCsv([record]), { header: true }).data[0]
}

function getReimportedRecords (records) {
  return parseCrateCsv({ bytes: Buffer.from(formatCrateCsv(records)) }).records
}

test('the export starts with the UTF-8 byte order mark', () => {
  expect([...Buffer.from(formatCrateCsv([RECORD])).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf])
})

test.each(['=1+1', '+44', '-M-', '@home', '＝LOVE'])('the export keeps the title %s from being evaluated', (title) => {
  expect(getExportedCells({ ...RECORD, title }).title).toBe(`'${title}`)
})

test('the export groups the digits of a barcode, which keeps it text', () => {
  expect(getExportedCells(RECORD).barcode).toBe('0 888751 119215')
})

test('every exported column imports back to the same value', () => {
  expect(getReimportedRecords([RECORD])).toEqual([RECORD])
})

test('any mix of formula signs, quotes and separators imports back unchanged', () => {
  fc.assert(fc.property(fc.array(storedRecord, { minLength: 1, maxLength: 5 }), (records) => {
    expect(getReimportedRecords(records)).toEqual(records)
  }), { seed: 7, numRuns: 300 })
})
