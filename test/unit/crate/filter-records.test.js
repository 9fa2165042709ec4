import { expect, test } from 'vitest'

import { filterRecords } from '#shared/crate/filter-records.js'

import { createRecords } from './support.js'

const records = createRecords([
  { title: 'Head Hunters', genre: 'Jazz', year: 1973, bpm: 110 },
  { title: 'Rumours', genre: 'Rock', year: 1979, bpm: 120 },
  { title: 'Diamond Life', genre: 'Soul', year: 1980, bpm: 119.5 },
  { title: 'White Label' }
])

test.each([
  [{ genres: ['Jazz', 'Soul'] }, ['Head Hunters', 'Diamond Life']],
  [{ decade: 1970 }, ['Head Hunters', 'Rumours']],
  [{ bpm: 110 }, ['Head Hunters', 'Diamond Life']],
  [{ decade: 1970, bpm: 120 }, ['Rumours']]
])('the filter %j matches %j', (filter, expectedTitles) => {
  const matches = filterRecords({ records, genres: [], decade: null, bpm: null, ...filter })

  expect(matches.map((record) => record.title)).toEqual(expectedTitles)
})
