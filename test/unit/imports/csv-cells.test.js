import { expect, test } from 'vitest'

import { parseCell } from '#functions/imports/csv/csv-cells.js'

test.each([
  ['year', '20.11.1971', 1971],
  ['year', 'Nov 20, 1971', 1971],
  ['year', '19711120', 1971],
  ['year', '1987년', 1987],
  ['year', '1,973.00', 1973],
  ['bpm', '112,5', 112.5],
  ['bpm', '１２０ BPM', 120],
  ['bpm', '1.365E+02', 136.5],
  ['barcode', '74646493526', '0074646493526'],
  ['barcode', '="888751119215"', '0888751119215'],
  ['barcode', '0 888751 119215', '0888751119215'],
  ['barcode', '8.88751119215E+11', '0888751119215'],
  ['discogsId', '[r249504]', 249504],
  ['discogsId', 'https://www.discogs.com/ja/release/249504-Rick-Astley', 249504],
  ['title', "'=Equals", '=Equals'],
  ['title', "'Round About Midnight", "'Round About Midnight"],
  ['title', '<b>Low</b>', '<b>Low</b>']
])('reads the %s %s', (field, cell, value) => {
  expect(parseCell({ field, cell })).toEqual({ value })
})

test.each([
  ['year', '1970s', 'invalidValue'],
  ['year', '11/20/71', 'invalidValue'],
  ['year', '26257', 'invalidValue'],
  ['bpm', '120-124', 'invalidValue'],
  ['bpm', '1,200', 'invalidValue'],
  ['barcode', '888751119216', 'invalidValue'],
  ['barcode', '8.88751E+11', 'roundedNumber'],
  ['genre', 'a'.repeat(61), 'textTooLong']
])('does not guess at the %s %s', (field, cell, reason) => {
  expect(parseCell({ field, cell })).toEqual({ reason })
})

test.each([' ', '0', '-', 'N/A', '不明'])('reads the year "%s" as empty', (cell) => {
  expect(parseCell({ field: 'year', cell })).toEqual({})
})
