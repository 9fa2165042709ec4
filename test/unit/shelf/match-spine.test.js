import { expect, test } from 'vitest'

import { getSpineAlbum } from '#functions/shelf/match-spine.js'

const ALBUMS = [
  ['Fleetwood Mac', 'Fleetwood Mac'],
  ['Fleetwood Mac', 'Rumours (Super Deluxe)'],
  ['Fleetwood Mac', 'Rumours'],
  ['Fleetwood Mac', 'Tusk (2015 Remaster)'],
  ['Led Zeppelin', 'Led Zeppelin'],
  ['Led Zeppelin', 'Led Zeppelin III'],
  ['Led Zeppelin', 'Led Zeppelin II'],
  ['Prince & The Revolution', 'Purple Rain'],
  ['잔나비', '전설']
].map(([artist, title]) => ({ artist, title }))

test.each([
  ['without spaces', 'FLEETWOODMACRUMOURS', 'Rumours'],
  ['with misread letters', 'FLEETW0OD MAC RUMDURS', 'Rumours'],
  ['with the title first and a label name', 'Rumours Fleetwood Mac Warner Bros', 'Rumours'],
  ['whose album exists only as a later edition', 'FLEETWOOD MAC TUSK', 'Tusk (2015 Remaster)'],
  ['of a self-titled album', 'FLEETWOOD MAC', 'Fleetwood Mac'],
  ['of a numbered album', 'LED ZEPPELIN II', 'Led Zeppelin II'],
  ['that names only the band leader', 'PRINCE PURPLE RAIN', 'Purple Rain'],
  ['with one misread Hangul stroke', '잘나비 전설', '전설']
])('getSpineAlbum matches a spine %s', (description, text, expectedTitle) => {
  expect(getSpineAlbum({ phrases: [text], albums: ALBUMS }).title).toBe(expectedTitle)
})

test.each([
  ['another album of the artist', 'FLEETWOOD MAC MIRAGE'],
  ['the same title by another artist', 'TIMEX SOCIAL CLUB RUMOURS']
])('getSpineAlbum returns null for %s', (description, text) => {
  expect(getSpineAlbum({ phrases: [text], albums: ALBUMS })).toBeNull()
})
