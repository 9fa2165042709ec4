import { expect, test } from 'vitest'

import { TRIGGERS } from '#functions/function-registry.js'
import { publishHeartCount, scheduleHeartCountUpdate } from '#functions/hearts/heart-count.js'
import { clock, context, createGuestClient, fetchBoothCollection, fetchBoothDocument } from '#test/support/backend.js'
import { createBoothWithCues } from '#test/support/cues.js'

async function createPlayingBooth ({ cueCount = 1 } = {}) {
  const booth = await createBoothWithCues({ cueCount })
  const { boothId, ownerClient, cues: [{ cueId }] } = booth
  await ownerClient.playCue({ cueId })
  return {
    ...booth,
    cueId,
    sendHeart: (guestClient = createGuestClient()) => guestClient.heartCue({ boothId, cueId }),
    scheduleUpdate: () => scheduleHeartCountUpdate({ context, boothId, cueId }),
    deliverTrigger: () => TRIGGERS.updateHeartCount.handler({ context, params: { boothId, cueId } }),
    fetchPlayback: () => fetchBoothDocument(boothId, 'playback', 'current')
  }
}

test('a cue ends with the exact number of guests who hearted it', async () => {
  const { ownerClient, cueId, sendHeart, fetchPlayback } = await createPlayingBooth()
  const repeatingGuestClient = createGuestClient()
  await sendHeart(repeatingGuestClient)
  await sendHeart(repeatingGuestClient)
  await sendHeart()

  await ownerClient.finishCue({ cueId })

  expect(await fetchPlayback()).toMatchObject({ playedCues: [{ cueId, heartCount: 2 }] })
})

test('heartCue rejects a finished cue with CUE_STATUS_CHANGED', async () => {
  const { ownerClient, cueId, sendHeart } = await createPlayingBooth()
  await ownerClient.finishCue({ cueId })

  await expect(sendHeart()).rejects.toMatchObject({ details: { code: 'CUE_STATUS_CHANGED' } })
})

test('a heart whose trigger is delivered twice is counted once', async () => {
  const { sendHeart, deliverTrigger, fetchPlayback } = await createPlayingBooth()
  await sendHeart()

  await deliverTrigger()
  await deliverTrigger()

  expect(await fetchPlayback()).toMatchObject({ heartCount: 1 })
})

test('the pending update counts a heart that arrives during its delay', async () => {
  const { boothId, sendHeart, scheduleUpdate, fetchPlayback } = await createPlayingBooth()
  await sendHeart()
  await scheduleUpdate()
  await sendHeart()

  await publishHeartCount({ context, boothId })

  expect(await fetchPlayback()).toMatchObject({ heartCount: 2 })
})

test('simultaneous hearts schedule one update', async () => {
  const { boothId, cueId } = await createPlayingBooth()
  const nowMs = clock.getNowMs()
  const fixedClockContext = { ...context, getNowMs: () => nowMs }

  const delaysMs = await Promise.all(Array.from({ length: 10 }, () => scheduleHeartCountUpdate({ context: fixedClockContext, boothId, cueId })))

  expect(delaysMs.filter((delayMs) => delayMs !== null)).toHaveLength(1)
})

test('a heart after the delay schedules another update', async () => {
  const { scheduleUpdate } = await createPlayingBooth()
  const delayMs = await scheduleUpdate()

  clock.advanceByMs(delayMs)

  expect(await scheduleUpdate()).toBeGreaterThan(0)
})

test('the delay grows with the guest count of the session', async () => {
  const [smallBooth, largeBooth] = await Promise.all([createPlayingBooth(), createPlayingBooth({ cueCount: 3 })])

  expect(await largeBooth.scheduleUpdate()).toBeGreaterThan(await smallBooth.scheduleUpdate())
})

test('a late update does not show the hearts of one cue on the next', async () => {
  const { boothId, ownerClient, cues, sendHeart, fetchPlayback } = await createPlayingBooth({ cueCount: 2 })
  await sendHeart()
  await ownerClient.playCue({ cueId: cues[1].cueId })

  await publishHeartCount({ context, boothId })

  expect(await fetchPlayback()).toMatchObject({ heartCount: 0 })
})

test('a trigger for a deleted booth writes nothing', async () => {
  await TRIGGERS.updateHeartCount.handler({ context, params: { boothId: 'deleted', cueId: 'cue' } })

  expect(await fetchBoothCollection('deleted', 'rateLimits')).toEqual([])
})
