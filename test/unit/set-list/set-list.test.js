import { expect, test } from 'vitest'

import { formatSetList, getSetList, getStoryCards } from '#shared/set-list/set-list.js'

test('getSetList holds the played and playing cues in play order', () => {
  const cues = [{ status: 'playing', playedAt: 2 }, { status: 'passed' }, { status: 'played', playedAt: 1 }, { status: 'waiting' }]

  expect(getSetList(cues).map((cue) => cue.status)).toEqual(['played', 'playing'])
})

test.each([1, 3, 5, 6, 60])('the story cards of %i records hold each once, in order', (recordCount) => {
  const setList = Array.from({ length: recordCount }, (_, id) => ({ id }))

  expect(getStoryCards(setList).flatMap((card) => card.cues)).toEqual(setList)
})

test.each([[7, [7]], [8, [4, 4]], [16, [4, 6, 6]]])('%i records leave no story card nearly empty', (recordCount, expectedRowCounts) => {
  const setList = Array.from({ length: recordCount }, (_, id) => ({ id }))

  expect(getStoryCards(setList).map((card) => card.cues.length)).toEqual(expectedRowCounts)
})

test('formatSetList gives each record a line with its local time', () => {
  const setList = [{ playedAt: Date.parse('2027-01-09T15:05:00Z'), artist: '山下達郎', title: 'For You', trackTitle: 'Sparkle' }]

  const text = formatSetList({ setList, boothName: 'Side B', dateText: 'Sat, Jan 9', timeZone: 'Asia/Seoul' })

  expect(text).toBe('Side B · Sat, Jan 9\n\n00:05  山下達郎 – Sparkle')
})
