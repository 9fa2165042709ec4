import { expect, test } from 'vitest'

import { getNewBadges } from '#shared/badges/badges.js'

test.each([
  { priorCueCount: 2, hearts: 9, expectedBadges: ['firstSpin'] },
  { priorCueCount: 1, hearts: 9, expectedBadges: ['firstSpin', 'deepCut'] },
  { priorCueCount: 2, hearts: 10, expectedBadges: ['firstSpin', 'crowdPleaser'] }
])('priorCueCount=$priorCueCount and hearts=$hearts earn $expectedBadges', ({ expectedBadges, ...playedCue }) => {
  expect(getNewBadges({ playedCue, ownedBadges: [] })).toEqual(expectedBadges)
})

test('an owned badge is not earned again', () => {
  expect(getNewBadges({ playedCue: { priorCueCount: 0, hearts: 10 }, ownedBadges: ['firstSpin', 'crowdPleaser'] })).toEqual(['deepCut'])
})
