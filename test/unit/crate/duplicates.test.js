import { expect, test } from 'vitest'

import { getDuplicateRecord } from '#shared/crate/duplicates.js'

import { createRecords } from './support.js'

const NAMES = { artist: 'Peter Gabriel', title: 'Peter Gabriel' }

test.each([
  [1977, 1977, true], [1977, null, true], [null, 1980, true], [null, null, true], [1977, 1980, false]
])('with the same names, stored year=%s and new year=%s give isDuplicate=%s', (storedYear, year, isDuplicate) => {
  const records = createRecords([{ ...NAMES, year: storedYear }])

  expect(getDuplicateRecord({ records, fields: { ...NAMES, year } })).toBe(isDuplicate ? records[0] : undefined)
})

test('the same barcode is a duplicate whatever the years', () => {
  const records = createRecords([{ ...NAMES, year: 1977, barcode: '0036000291452' }])

  expect(getDuplicateRecord({ records, fields: { ...NAMES, year: 1980, barcode: '036000291452' } })).toBe(records[0])
})
