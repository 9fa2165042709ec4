import { expect, test } from 'vitest'

import { createSearchIndex, searchRecords } from '#shared/search/search-records.js'

import { generateQueries } from '../../../bench/support/generate-queries.js'
import { generateRecords } from '../../../bench/support/generate-records.js'

test('an index that has served earlier keystrokes returns the results of a new index', () => {
  const records = generateRecords({ recordCount: 300, seed: 1 })
  const usedIndex = createSearchIndex({ records })
  const prefixes = generateQueries({ records, queryCount: 40 }).flatMap((query) => [...query].map((_, index) => query.slice(0, index + 1)))
  const getTitles = (searchIndex, query) => searchRecords({ searchIndex, query }).map((record) => record.title)

  for (const query of prefixes) expect(getTitles(usedIndex, query)).toEqual(getTitles(createSearchIndex({ records }), query))
})
