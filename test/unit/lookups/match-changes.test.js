import { expect, test } from 'vitest'

import { getMatchChanges, getMatchFields } from '#shared/crate/match-changes.js'
import { getCompleteRecordFields } from '#shared/crate/record-defaults.js'

function getChanges (recordFields, albumFields) {
  const [record, album] = [recordFields, albumFields].map((fields) => getCompleteRecordFields({ artist: 'Sade', title: 'Promise', ...fields }))
  return getMatchChanges({ record, album })
}

test('a different value is a suggested change', () => {
  expect(getChanges({ year: 1984 }, { year: 1985 })).toEqual([{ name: 'year', isSuggested: true }])
})

test('tracks that differ only in the order of their keys are no change', () => {
  expect(getChanges({ tracks: [{ title: 'Fear', position: 'B1' }] }, { tracks: [{ position: 'B1', title: 'Fear' }] })).toEqual([])
})

test.each([
  ['name', { title: 'Promis' }, {}],
  ['cover', { coverUrl: '/images/booth/photo' }, { coverUrl: 'https://art.test/1.jpg' }],
  ['aliases', { aliases: ['샤데이'] }, { aliases: ['シャーデー'] }],
  ['bpm', { bpm: 96 }, { bpm: null }]
])('the owner must opt in to losing their own %s', (name, recordFields, albumFields) => {
  expect(getChanges(recordFields, albumFields)).toEqual([{ name, isSuggested: false }])
})

test('getMatchFields replaces every provider id and takes only the chosen values', () => {
  const album = { artist: 'Sade', title: 'Promise', year: 1985, genre: 'Soul', deezerAlbumId: 2 }

  expect(getMatchFields({ album, changeNames: ['year'] })).toEqual({
    year: 1985, deezerAlbumId: 2, appleAlbumId: null, appleStorefront: null, discogsId: null, sourceLinks: [], enrichmentStatus: 'matched'
  })
})
