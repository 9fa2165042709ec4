import { expect, test } from 'vitest'

import { createGuestClient, fetchBoothDocument } from '#test/support/backend.js'
import { createBoothWithCues, cueRecord } from '#test/support/cues.js'

/** A new guest cues the first record, which then plays to its end. Returns that guest's badges. */
async function playGuestCue ({ booth, heartCount = 0 }) {
  const { boothId, recordIds, ownerClient } = booth
  const { cueId, guestClient } = await cueRecord({ boothId, recordId: recordIds[0] })
  await ownerClient.playCue({ cueId })
  await Promise.all(Array.from({ length: heartCount }, () => createGuestClient().heartCue({ boothId, cueId })))
  await ownerClient.finishCue({ cueId })
  return (await fetchBoothDocument(boothId, 'guests', guestClient.uid)).badges
}

test('only the first two cues of a record earn Deep Cut', async () => {
  const booth = await createBoothWithCues()

  const badgesByGuest = [await playGuestCue({ booth }), await playGuestCue({ booth }), await playGuestCue({ booth })]

  expect(badgesByGuest).toEqual([['firstSpin', 'deepCut'], ['firstSpin', 'deepCut'], ['firstSpin']])
})

test('withdrawn cues do not count against Deep Cut', async () => {
  const booth = await createBoothWithCues({ cueCount: 1 })
  const { boothId, cues: [{ cueId, guestClient }] } = booth
  await guestClient.withdrawCue({ boothId, cueId })
  await playGuestCue({ booth })

  expect(await playGuestCue({ booth })).toContain('deepCut')
})

test('ten hearts earn Crowd Pleaser even when the public count was never updated', async () => {
  expect(await playGuestCue({ booth: await createBoothWithCues(), heartCount: 10 })).toContain('crowdPleaser')
})
