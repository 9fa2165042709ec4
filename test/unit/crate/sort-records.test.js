import fc from 'fast-check'
import { expect, test } from 'vitest'

import { createRecordSorter, SORT_NAMES } from '#shared/crate/sort-records.js'

import { createRecords, PROPERTY_OPTIONS } from './support.js'

function sortByField ({ field, values, language = 'en' }) {
  const { records, sections } = createRecordSorter({ sortName: field, language })(createRecords(values.map((value) => ({ [field]: value }))))
  return { values: records.map((record) => record[field]), sections }
}

test('the recent sort puts the newest record first', () => {
  const { records } = createRecordSorter({ sortName: 'recent', language: 'en' })(createRecords([{ title: 'Old' }, { title: 'New' }]))

  expect(records.map((record) => record.title)).toEqual(['New', 'Old'])
})

test('the artist sort ignores a leading "The", case and accents', () => {
  const { values } = sortByField({ field: 'artist', values: ['Thelonious Monk', 'Édith Piaf', 'The Beatles', 'a-ha', 'Faust'] })

  expect(values).toEqual(['a-ha', 'The Beatles', 'Édith Piaf', 'Faust', 'Thelonious Monk'])
})

test('the title sort orders numbers by value', () => {
  expect(sortByField({ field: 'title', values: ['Vol. 10', 'Vol. 2'] }).values).toEqual(['Vol. 2', 'Vol. 10'])
})

test.each([
  ['en', ['Sade', '유재하', 'カシオペア', '山下達郎', '10cc']],
  ['ko', ['유재하', 'Sade', 'カシオペア', '山下達郎', '10cc']],
  ['ja', ['カシオペア', '山下達郎', 'Sade', '유재하', '10cc']]
])('language=%s lists its own script first', (language, expectedArtists) => {
  expect(sortByField({ field: 'artist', values: expectedArtists.toReversed(), language }).values).toEqual(expectedArtists)
})

test.each([['year', [1958, 1982, null]], ['bpm', [75, 134, null]]])('the %s sort puts missing values last', (field, expectedValues) => {
  expect(sortByField({ field, values: expectedValues.toReversed() }).values).toEqual(expectedValues)
})

test.each([
  ['“Heroes”', 'H'], ['까치', 'ㄱ'], ['혁오', 'ㅎ'], ['ゴダイゴ', 'か'], ['はっぴいえんど', 'は'], ['ｻﾞﾎﾞﾝ', 'さ'], ['ヴィーナス', 'あ'], ['山下', '漢'], ['!!!', '#']
])('%s is in section %s', (title, expectedLabel) => {
  expect(sortByField({ field: 'title', values: [title] }).sections).toEqual([{ label: expectedLabel, startIndex: 0 }])
})

test('the year sort has one section for each decade', () => {
  expect(sortByField({ field: 'year', values: [1982, 1971, null, 1979] }).sections).toEqual([
    { label: '1970', startIndex: 0 }, { label: '1980', startIndex: 2 }, { label: '?', startIndex: 3 }
  ])
})

test('a sorter that has sorted other records returns the same result as a new one', () => {
  const name = fc.constantFrom('Sade', 'sade', 'The Smiths', '유재하', 'カシオペア', '10cc')
  const number = fc.constantFrom(null, 90, 95, 120)
  const fieldsList = fc.array(fc.record({ artist: name, title: name, year: number, bpm: number }), { maxLength: 20 })

  fc.assert(fc.property(fieldsList, fc.constantFrom(...SORT_NAMES), (fields, sortName) => {
    const allRecords = createRecords(fields)
    const records = allRecords.filter((record, index) => index % 3 !== 0)
    const sortRecords = createRecordSorter({ sortName, language: 'ko' })
    sortRecords(allRecords.filter((record, index) => index % 2 === 0))

    expect(sortRecords(records)).toEqual(createRecordSorter({ sortName, language: 'ko' })(records))
  }), PROPERTY_OPTIONS)
})
