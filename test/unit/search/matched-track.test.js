import { expect, test } from 'vitest'

import { getMatchedTrack } from '#shared/search/matched-track.js'

import { RECORDS } from './records.js'

const record = RECORDS.find(({ title }) => title === 'Kind of Blue')

test.each([
  ['its title', 'so what', 'So What'],
  ['the word that is not in the names', 'davis green', 'Blue in Green'],
  ['a word with a typo', 'freeloadre', 'Freddie Freeloader']
])('getMatchedTrack finds a track by %s', (description, query, expectedTitle) => {
  expect(getMatchedTrack({ record, query }).title).toBe(expectedTitle)
})

test.each([
  ['the album title has the word too', 'blue'],
  ['the query is the artist with a typo', 'mlies'],
  ['no track matches', 'parklife'],
  ['the query is blank', '']
])('getMatchedTrack returns null when %s', (description, query) => {
  expect(getMatchedTrack({ record, query })).toBeNull()
})

test('getMatchedTrack returns null for a record whose tracks are not loaded', () => {
  expect(getMatchedTrack({ record: { artist: 'Can', title: 'Tago Mago' }, query: 'mushroom' })).toBeNull()
})
