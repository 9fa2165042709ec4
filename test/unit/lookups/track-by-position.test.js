import { expect, test } from 'vitest'

import { getTrackByPosition } from '#shared/crate/track-by-position.js'

const TRACKS = [{ position: 'A1', previousPosition: '1' }, { position: 'A2', previousPosition: '2' }, { position: '2' }]

test('a track is found by its previous position', () => {
  expect(getTrackByPosition({ tracks: TRACKS, position: '1' })).toBe(TRACKS[0])
})

test('a current position takes precedence over a previous one', () => {
  expect(getTrackByPosition({ tracks: TRACKS, position: '2' })).toBe(TRACKS[2])
})

test('an undefined position matches no track', () => {
  expect(getTrackByPosition({ tracks: TRACKS, position: undefined })).toBeUndefined()
})
