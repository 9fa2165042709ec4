import { expect, test } from 'vitest'

import { parseYoutubeSong } from '#functions/imports/youtube/youtube-song.js'

test('a generated description gives the first credited artist and the album', () => {
  const description = 'Provided to YouTube by A Label\n\nPeg · Steely Dan · Walter Becker\n\nAja\n\n℗ 1977\n\nReleased on: 1977-09-23'

  const song = parseYoutubeSong({ title: 'Peg', description, videoOwnerChannelTitle: 'Release - Topic' })

  expect(song).toEqual({ artist: 'Steely Dan', title: 'Peg', albumTitle: 'Aja', isOrderUncertain: false })
})

test.each([
  ['Dreams - 2004 Remaster', 'Fleetwood Mac - Topic', 'Fleetwood Mac', 'Dreams - 2004 Remaster'],
  ['Sade - Smooth Operator (Official Video) [HD]', 'SadeVEVO', 'Sade', 'Smooth Operator'],
  ["Blue Öyster Cult – (Don't Fear) The Reaper", 'A Fan', 'Blue Öyster Cult', "(Don't Fear) The Reaper"],
  ["Guns 'N Roses - Used to Lovin'", 'A Fan', "Guns 'N Roses", "Used to Lovin'"],
  ['山下達郎「SPARKLE」Music Video (2023)', 'A Label', '山下達郎', 'SPARKLE'],
  ['[MV] 아이유 _ 나의 옛날이야기', 'A Label', '아이유', '나의 옛날이야기'],
  ["NewJeans 'Ditto' Official MV", 'A Label', 'NewJeans', 'Ditto'],
  ['Nespole (Official Audio)', 'Floating Points', 'Floating Points', 'Nespole']
])('reads the video "%s" of the channel "%s"', (videoTitle, channelTitle, artist, title) => {
  expect(parseYoutubeSong({ title: videoTitle, description: '', videoOwnerChannelTitle: channelTitle })).toMatchObject({ artist, title, albumTitle: null })
})
