// Whole files: samples, encodings, layouts and refusals.

import { readFileSync } from 'node:fs'
import { gzipSync } from 'node:zlib'

import iconv from 'iconv-lite'
import { describe, expect, test } from 'vitest'

import { parseCrateCsv } from '#functions/imports/parse-crate-csv.js'
import { MAX_CSV_BYTES, MAX_CSV_ROW_COUNT } from '#shared/imports/csv-file.js'

const AJA = { artist: 'Steely Dan', title: 'Aja' }

function readSample (fileName) {
  return readFileSync(new URL(`../../fixtures/csv/${fileName}`, import.meta.url))
}

function parseText (text) {
  return parseCrateCsv({ bytes: Buffer.from(text) })
}

const sampleResults = Object.entries(JSON.parse(readSample('expected.json'))).filter(([, expected]) => expected.records)

describe.each(sampleResults)('%s', (fileName, expected) => {
  const { records, skippedRows } = parseCrateCsv({ bytes: readSample(fileName) })

  test('gives the expected records', () => {
    expect(records).toEqual(expected.records)
  })

  test('skips the expected rows', () => {
    expect(skippedRows.map((row) => row.rowNumber)).toEqual(expected.skippedRowNumbers)
  })
})

test('a barcode that the spreadsheet rounded gets a warning', () => {
  const { warnings } = parseCrateCsv({ bytes: readSample('excel-semicolon-title-row.csv') })

  expect(warnings).toEqual([{ rowNumber: 6, field: 'barcode', reason: 'roundedNumber', value: '5,01696E+12' }])
})

test('a file with no header gives no record, and its columns to choose from', () => {
  const { records, columns } = parseCrateCsv({ bytes: readSample('no-header.csv') })

  expect(records).toEqual([])
  expect(columns.map((column) => column.sampleValue)).toEqual(['LP', 'Alice Coltrane', 'Journey in Satchidananda', 'US'])
})

test('a file with no header is read from its first row with a columnMapping', () => {
  const { records } = parseCrateCsv({ bytes: readSample('no-header.csv'), columnMapping: { artist: 1, title: 2 } })

  expect(records.map((record) => record.artist)).toEqual(['Alice Coltrane', 'Fela Kuti'])
})

test('a partly recognized header is not imported as a record', () => {
  const bytes = Buffer.from('Interpret,Platte,Genre,BPM\nSteely Dan,Aja,Rock,112')

  expect(parseCrateCsv({ bytes, columnMapping: { artist: 0, title: 1 } }).records).toEqual([AJA])
})

test('an unrecognized header is not imported as a record with isFirstRowHeader', () => {
  const bytes = Buffer.from('Interpret,Platte\nSteely Dan,Aja')

  expect(parseCrateCsv({ bytes, columnMapping: { artist: 0, title: 1 }, isFirstRowHeader: true }).records).toEqual([AJA])
})

test('a chosen encoding replaces the detected one', () => {
  const bytes = iconv.encode('artist,title\nBjörk,Début', 'Macintosh')

  expect(parseCrateCsv({ bytes, encoding: 'Macintosh' }).records).toEqual([{ artist: 'Björk', title: 'Début' }])
})

test('rows that are not valid in the chosen encoding are skipped', () => {
  const { skippedRows } = parseCrateCsv({ bytes: readSample('excel-korean-cp949.csv'), encoding: 'UTF-8', columnMapping: { artist: 0, title: 1 } })

  expect(skippedRows.map((row) => row.reason)).toEqual(Array(4).fill('unreadableText'))
})

test('a tab-separated track list in UTF-16 is read by album', () => {
  const bytes = iconv.encode('#\tTitle\tArtist\tAlbum\r\n1\tPeg\tSteely Dan\tAja\r\n', 'UTF-16')

  expect(parseCrateCsv({ bytes }).records).toEqual([AJA])
})

test.each([
  ['another column order', 'Title,Artist\nAja,Steely Dan'],
  ['vertical bars', 'artist|title\nSteely Dan|Aja'],
  ['a sep= line', 'sep=;\nartist;title\nSteely Dan;Aja'],
  ['a title with commas above semicolons', 'Jazz, rock, soul\nartist;title\nSteely Dan;Aja'],
  ['mixed line ends', 'artist,title\r\r\n\rSteely Dan,Aja\n'],
  ['a separator after each data row', 'artist,title\nSteely Dan,Aja,\n'],
  ['a space before a quoted cell', '"artist", "title"\n"Steely Dan", "Aja"'],
  ['a line break in a column that is not imported', 'artist,title,notes\nSteely Dan,Aja,"first\nsecond"'],
  ['half-width katakana headers', 'ｱｰﾃｨｽﾄ,ﾀｲﾄﾙ\nSteely Dan,Aja'],
  ['notes in the header names', '가수 (필수),앨범명（Album）\nSteely Dan,Aja']
])('reads a file with %s', (description, text) => {
  expect(parseText(text)).toMatchObject({ records: [AJA], skippedRows: [], warnings: [] })
})

test.each([
  ['missingArtist', ',Low,1977'],
  ['missingTitle', 'David Bowie,,1977'],
  ['tooManyFields', 'Earth, Wind & Fire,I Am,'],
  ['unbalancedQuotes', 'David Bowie,"Heroes,1977'],
  ['textTooLong', `David Bowie,${'a'.repeat(301)},1977`],
  ['repeatedHeader', 'artist,title,year'],
  ['totalRow', 'Total,2,']
])('skips a row with the reason %s and reads the next one', (reason, line) => {
  const { records, skippedRows } = parseText(`artist,title,year\n${line}\nSteely Dan,Aja,`)

  expect(skippedRows).toMatchObject([{ rowNumber: 2, reason }])
  expect(records).toEqual([AJA])
})

test('a row above the header that looks like a record is reported', () => {
  expect(parseText('Can,Tago Mago\nartist,title\nSteely Dan,Aja').skippedRows).toMatchObject([{ rowNumber: 1, reason: 'aboveHeader' }])
})

test('rows that two stray quotes join into one cell get a warning', () => {
  expect(parseText('artist,title\nDavid Bowie,"Heroes\nNew Order,Blue Monday 12"').warnings).toMatchObject([{ rowNumber: 2, reason: 'joinedLines' }])
})

test('a file of exactly MAX_CSV_ROW_COUNT rows is read', () => {
  expect(parseText(`artist,title${'\na,b'.repeat(MAX_CSV_ROW_COUNT)}`).records).toHaveLength(MAX_CSV_ROW_COUNT)
})

test.each([
  ['FILE_EMPTY', 'no bytes', Buffer.alloc(0)],
  ['FILE_EMPTY', 'a header alone', Buffer.from('artist,title\n,\n')],
  ['FILE_TOO_LARGE', 'one byte too many', Buffer.alloc(MAX_CSV_BYTES + 1, 'a')],
  ['TOO_MANY_ROWS', 'one row too many', Buffer.from(`artist,title${'\na,b'.repeat(MAX_CSV_ROW_COUNT + 1)}`)],
  ['NOT_A_TEXT_FILE', 'compressed data', gzipSync(readSample('expected.json'))]
])('throws %s for %s', (code, description, bytes) => {
  expect(() => parseCrateCsv({ bytes })).toThrow(expect.objectContaining({ details: { code } }))
})
