import fc from 'fast-check'
import { expect, test } from 'vitest'

import { mergeStoredTracks, mergeTracks } from '#functions/lookups/merge-tracks.js'

/** Each row is [position, title, other fields]. */
function createTracks (...rows) {
  return rows.map(([position, title, fields]) => ({ position, title, ...fields }))
}

test('the vinyl order keeps each title with its own preview', () => {
  const digitalTracks = createTracks(['1', 'Dreams (2004 Remaster)', { previewUrl: 'dreams' }], ['2', 'The Chain', { previewUrl: 'chain' }])
  const vinylTracks = createTracks(['A1', 'The Chain'], ['B1', 'Dreams'])

  expect(mergeTracks([digitalTracks, vinylTracks])).toMatchObject([
    { position: 'A1', title: 'The Chain', previewUrl: 'chain' },
    { position: 'B1', title: 'Dreams', previewUrl: 'dreams' }
  ])
})

test('a digital bonus track is left out', () => {
  const tracks = mergeTracks([createTracks(['1', 'Dreams'], ['2', 'Silver Springs']), createTracks(['A1', 'Dreams'])])

  expect(tracks).toMatchObject([{ title: 'Dreams' }])
})

test('a track that is only on the vinyl gets no preview', () => {
  const digitalTracks = createTracks(['1', 'Dreams', { durationSec: 200, previewUrl: 'dreams' }])

  expect(mergeTracks([digitalTracks, createTracks(['A1', 'Songbird', { durationSec: 200 }])])).toMatchObject([{ previewUrl: null }])
})

test('a translated title is matched by its index and duration', () => {
  const digitalTracks = createTracks(['1', 'Plastic Love', { durationSec: 294, previewUrl: 'plastic' }])
  const vinylTracks = createTracks(['A1', 'プラスティック・ラブ', { durationSec: 291 }])

  expect(mergeTracks([digitalTracks, vinylTracks])).toMatchObject([{ previewUrl: 'plastic' }])
})

test('a reprise gets its own preview', () => {
  const digitalTracks = createTracks(['1', 'Theme', { previewUrl: 'first' }], ['2', 'Theme', { previewUrl: 'second' }])

  const tracks = mergeTracks([digitalTracks, createTracks(['A1', 'Theme'], ['B1', 'Theme'])])

  expect(tracks.map((track) => track.previewUrl)).toEqual(['first', 'second'])
})

test('Deezer supplies only the previews that Apple Music lacks', () => {
  const appleTracks = createTracks(['1', 'Dreams', { previewUrl: 'dreams' }], ['2', 'Songbird'])
  const deezerTracks = createTracks(['1', 'Dreams', { deezerTrackId: 21 }], ['2', 'Songbird', { deezerTrackId: 22 }])

  expect(mergeTracks([appleTracks, deezerTracks]).map((track) => track.deezerTrackId)).toEqual([null, 22])
})

test('a CD tracklist on Discogs does not replace the digital one', () => {
  expect(mergeTracks([createTracks(['1', 'Dreams']), createTracks(['CD1-1', 'Dreams'])])).toMatchObject([{ position: '1' }])
})

test('repeated and empty positions are numbered within their side', () => {
  const tracks = mergeTracks([createTracks(['A', 'One'], ['A', 'Two'], ['B', 'Three'], ['', 'Four'])])

  expect(tracks.map((track) => track.position)).toEqual(['A1', 'A2', 'B1', 'B2'])
})

test('positions are always unique', () => {
  fc.assert(fc.property(fc.array(fc.constantFrom('', ' ', 'A', 'AA', 'A1', 'a1', 'B2', '1', '1-1', 'CD1-1')), (positions) => {
    const tracks = mergeTracks([positions.map((position) => ({ position, title: 'Untitled' }))])

    expect(new Set(tracks.map((track) => track.position)).size).toBe(positions.length)
  }), { seed: 1 })
})

test('a title with a typo is matched at another index', () => {
  const digitalTracks = createTracks(['1', 'Dreams'], ['2', 'Gold Dust Woman', { previewUrl: 'gold' }])

  expect(mergeTracks([digitalTracks, createTracks(['A1', 'Gold Dust Women'])])).toMatchObject([{ previewUrl: 'gold' }])
})

test('200 tracks in reverse order each get their own preview', () => {
  const titles = Array.from({ length: 200 }, (_, index) => `Variation ${index + 1}`)
  const digitalTracks = titles.map((title, index) => ({ position: String(index), title, previewUrl: title })).reverse()

  const tracks = mergeTracks([digitalTracks, titles.map((title, index) => ({ position: `A${index}`, title }))])

  expect(tracks.map((track) => track.previewUrl)).toEqual(titles)
})

test('a stored track that moves to a side keeps its number and its preview', () => {
  const tracks = mergeStoredTracks(createTracks(['2', 'Dreams', { previewUrl: 'dreams' }]), createTracks(['B1', 'Dreams']))

  expect(tracks).toMatchObject([{ position: 'B1', previousPosition: '2', previewUrl: 'dreams' }])
})

test('a stored track whose title is translated is identified by its preview', () => {
  const tracks = mergeStoredTracks(createTracks(['2', 'Tokai', { previewUrl: 'tokai' }]), createTracks(['A3', '都会', { previewUrl: 'tokai' }]))

  expect(tracks).toMatchObject([{ position: 'A3', previousPosition: '2' }])
})

test('previousPosition survives a second merge', () => {
  const tracks = mergeStoredTracks(createTracks(['B1', 'Dreams', { previousPosition: '2' }]), createTracks(['B1', 'Dreams']))

  expect(tracks).toMatchObject([{ previousPosition: '2' }])
})

test('another digital edition does not renumber stored tracks', () => {
  const tracks = mergeStoredTracks(createTracks(['1', 'Dreams']), createTracks(['1', 'Intro'], ['2', 'Dreams']))

  expect(tracks).toMatchObject([{ position: '1', title: 'Dreams' }])
})
