import { expect, test } from 'vitest'

import { formatRecordForm, recordFormSchema, tracksFormSchema } from '#shared/schemas/record-form.js'

const FIELDS = {
  artist: 'The Beatles', title: 'Abbey Road', year: 1969, genre: null, bpm: 82.5, shelfLocation: 'R-02', barcode: null, aliases: ['비틀즈', 'ビートルズ']
}
const TRACK_VALUES = { position: 'A1', title: 'Come Together', durationSec: '4:20' }

function getIssuePaths (result) {
  return result.error.issues.map((issue) => issue.path.join('.'))
}

test('an unchanged record form parses to the fields that it was formatted from', () => {
  expect(recordFormSchema.parse(formatRecordForm(FIELDS))).toEqual(FIELDS)
})

test('the record form accepts a decimal comma in the BPM', () => {
  expect(recordFormSchema.parse({ ...formatRecordForm(FIELDS), bpm: '98,5' }).bpm).toBe(98.5)
})

test.each([['title', ' '], ['year', '69'], ['year', 'late'], ['bpm', '999'], ['barcode', '4006381333932']])('the record form rejects %s=%j', (name, text) => {
  expect(getIssuePaths(recordFormSchema.safeParse({ ...formatRecordForm(FIELDS), [name]: text }))).toEqual([name])
})

test.each([['4:20', 260], ['4.20', 260], ['12', 720], ['', null]])('the track length %j parses to %s', (durationSec, expectedSeconds) => {
  expect(tracksFormSchema.parse({ tracks: [{ ...TRACK_VALUES, durationSec }] }).tracks[0].durationSec).toBe(expectedSeconds)
})

test('the tracks form rejects a length with more than 59 seconds', () => {
  expect(getIssuePaths(tracksFormSchema.safeParse({ tracks: [{ ...TRACK_VALUES, durationSec: '4:75' }] }))).toEqual(['tracks.0.durationSec'])
})

test('the tracks form rejects the second use of a position', () => {
  expect(getIssuePaths(tracksFormSchema.safeParse({ tracks: [TRACK_VALUES, TRACK_VALUES] }))).toEqual(['tracks.1.position'])
})
