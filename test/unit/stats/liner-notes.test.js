import { expect, test } from 'vitest'

import { getBinCounts, getGenreCounts, getNeverCuedRecords } from '#shared/stats/crate-stats.js'
import { getHourSeries, getMonthSeries } from '#shared/stats/cue-trends.js'

test('getGenreCounts orders genres by count and skips records with none', () => {
  const records = ['Soul', 'Jazz', null, 'Jazz'].map((genre) => ({ genre }))

  expect(getGenreCounts(records)).toEqual([{ genres: ['Jazz'], count: 2 }, { genres: ['Soul'], count: 1 }])
})

test('getGenreCounts merges the genres past the sixth', () => {
  const records = [...'abcdefghi'].map((genre) => ({ genre }))

  expect(getGenreCounts(records).slice(6)).toEqual([{ genres: ['g', 'h', 'i'], count: 3 }])
})

test('getBinCounts includes the empty bins between values', () => {
  expect(getBinCounts([99.9, 90, null, 110])).toEqual([{ start: 90, count: 2 }, { start: 100, count: 0 }, { start: 110, count: 1 }])
})

test('getBinCounts is empty when no record has the value', () => {
  expect(getBinCounts([null])).toEqual([])
})

test('getHourSeries continues across midnight', () => {
  expect(getHourSeries({ 1: 2, 23: 5 })).toEqual([{ hour: 23, count: 5 }, { hour: 0, count: 0 }, { hour: 1, count: 2 }])
})

test('getMonthSeries covers the latest year, with its gaps', () => {
  const series = getMonthSeries({ '2025-06': 9, '2026-11': 1, '2027-01': 4 })

  expect(series).toEqual([{ month: '2026-11', count: 1 }, { month: '2026-12', count: 0 }, { month: '2027-01', count: 4 }])
})

test('getNeverCuedRecords counts only guest requests as cues', () => {
  const records = ['past', 'tonight', 'withdrawn', 'operator'].map((id) => ({ id }))
  const activeCues = [
    { recordId: 'tonight', guestId: 'guest', status: 'waiting' },
    { recordId: 'withdrawn', guestId: 'guest', status: 'withdrawn' },
    { recordId: 'operator', guestId: null, status: 'played' }
  ]

  expect(getNeverCuedRecords({ records, aggregate: { cuedRecordIds: ['past'] }, activeCues })).toEqual([{ id: 'withdrawn' }, { id: 'operator' }])
})
