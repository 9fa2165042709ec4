import { describe, expect, test } from 'vitest'

import { getOrderBetween } from '#shared/queue/queue-order.js'
import { createGuestClient, fetchBoothDocument } from '#test/support/backend.js'
import { createBoothWithCues, fetchQueueEntries } from '#test/support/cues.js'

import { getResultCode } from './support/result-code.js'

/** Returns a booth with two waiting cues, and the first of them as `cueId`, `guestClient` and `fetchCue()`. */
async function createQueue () {
  const booth = await createBoothWithCues({ cueCount: 2 })
  const [firstCue, secondCue] = booth.cues
  return { ...booth, ...firstCue, secondCueId: secondCue.cueId, fetchCue: () => fetchBoothDocument(booth.boothId, 'cues', firstCue.cueId) }
}

test('playCue moves any waiting cue from the queue to now playing', async () => {
  const { boothId, sessionId, ownerClient, cueId, secondCueId } = await createQueue()

  await ownerClient.playCue({ cueId: secondCueId })

  expect(await fetchBoothDocument(boothId, 'playback', 'current')).toMatchObject({ nowPlaying: { cueId: secondCueId, title: 'Album 2' } })
  expect(await fetchQueueEntries({ boothId, sessionId })).toMatchObject([{ cueId }])
})

test('playCue finishes the playing cue', async () => {
  const { ownerClient, cueId, secondCueId, fetchCue } = await createQueue()
  await ownerClient.playCue({ cueId })

  await ownerClient.playCue({ cueId: secondCueId })

  expect(await fetchCue()).toMatchObject({ status: 'played', playedAt: expect.any(Number), endedAt: expect.any(Number) })
})

test('playback/current does not identify any guest', async () => {
  const { boothId, ownerClient, cueId, secondCueId, guestClient } = await createQueue()
  await ownerClient.playCue({ cueId })
  await ownerClient.playCue({ cueId: secondCueId })

  expect(JSON.stringify(await fetchBoothDocument(boothId, 'playback', 'current'))).not.toMatch(new RegExp(`Mina|${guestClient.uid}`))
})

test('finishCue moves the playing cue to playedCues', async () => {
  const { boothId, ownerClient, cueId } = await createQueue()
  await ownerClient.playCue({ cueId })

  await ownerClient.finishCue({ cueId })

  expect(await fetchBoothDocument(boothId, 'playback', 'current')).toMatchObject({ nowPlaying: null, playedCues: [{ cueId }] })
})

test('passCue stores the reason and the reply', async () => {
  const { ownerClient, cueId, fetchCue } = await createQueue()

  await ownerClient.passCue({ cueId, reply: 'That side skips' })

  expect(await fetchCue()).toMatchObject({ status: 'passed', passReason: 'operator', reply: 'That side skips' })
})

test('deleting a record passes its waiting cue', async () => {
  const { ownerClient, recordIds, fetchCue } = await createQueue()

  await ownerClient.deleteRecords({ operationId: 'deletion', recordIds: [recordIds[0]] })

  expect(await fetchCue()).toMatchObject({ status: 'passed', passReason: 'recordDeleted' })
})

test('replyToCue leaves the cue waiting', async () => {
  const { ownerClient, cueId, fetchCue } = await createQueue()

  await ownerClient.replyToCue({ cueId, reply: 'Coming up' })

  expect(await fetchCue()).toMatchObject({ status: 'waiting', reply: 'Coming up' })
})

test('replyToCue rejects a reply of 141 characters', async () => {
  const { ownerClient, cueId } = await createQueue()

  expect(await getResultCode(ownerClient.replyToCue({ cueId, reply: 'r'.repeat(141) }))).toBe('INVALID_INPUT')
})

test('moveCue changes the order that guests see', async () => {
  const { boothId, sessionId, ownerClient, cueId, secondCueId, fetchCue } = await createQueue()

  await ownerClient.moveCue({ cueId: secondCueId, order: getOrderBetween({ nextOrder: (await fetchCue()).order }) })

  expect(await fetchQueueEntries({ boothId, sessionId })).toMatchObject([{ cueId: secondCueId }, { cueId }])
})

test.each(['playCue', 'finishCue', 'passCue', 'moveCue', 'undoCueAction'])('%s rejects a withdrawn cue with CUE_STATUS_CHANGED', async (functionName) => {
  const { boothId, ownerClient, guestClient, cueId } = await createQueue()
  await guestClient.withdrawCue({ boothId, cueId })

  expect(await getResultCode(ownerClient[functionName]({ cueId, order: 1 }))).toBe('CUE_STATUS_CHANGED')
})

test('playCue rejects a cue of an ended session with SESSION_ENDED', async () => {
  const { ownerClient, sessionId, cueId } = await createQueue()
  await ownerClient.endSession({ sessionId })

  expect(await getResultCode(ownerClient.playCue({ cueId }))).toBe('SESSION_ENDED')
})

describe('withdrawCue', () => {
  test('removes the cue from the queue', async () => {
    const { boothId, sessionId, guestClient, cueId, secondCueId, fetchCue } = await createQueue()

    await guestClient.withdrawCue({ boothId, cueId })

    expect(await fetchCue()).toMatchObject({ status: 'withdrawn' })
    expect(await fetchQueueEntries({ boothId, sessionId })).toMatchObject([{ cueId: secondCueId }])
  })

  test('rejects the cue of another guest with PERMISSION_DENIED', async () => {
    const { boothId, cueId } = await createQueue()

    expect(await getResultCode(createGuestClient().withdrawCue({ boothId, cueId }))).toBe('PERMISSION_DENIED')
  })

  test('rejects a playing cue with CUE_STATUS_CHANGED', async () => {
    const { boothId, ownerClient, guestClient, cueId } = await createQueue()
    await ownerClient.playCue({ cueId })

    expect(await getResultCode(guestClient.withdrawCue({ boothId, cueId }))).toBe('CUE_STATUS_CHANGED')
  })
})
