import { expect, test } from 'vitest'

import { assignColumn } from '#shared/imports/csv-file.js'

const columnMapping = { artist: 0, title: 1, genre: 2 }

test('assignColumn takes the column from the field that had it', () => {
  expect(assignColumn({ columnMapping, field: 'shelfLocation', columnIndex: 2 })).toEqual({ artist: 0, title: 1, shelfLocation: 2 })
})

test('assignColumn unmaps a field for a null columnIndex', () => {
  expect(assignColumn({ columnMapping, field: 'genre', columnIndex: null })).toEqual({ artist: 0, title: 1 })
})
