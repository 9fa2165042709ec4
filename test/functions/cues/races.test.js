// Simultaneous requests against the real handlers in one process. The tests run concurrently, because the emulator
// resolves each lock conflict only after a 2-second timeout.

import { expect, test } from 'vitest'

import { createGuestClient } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'
import { createBoothWithCues, cueRecord } from '#test/support/cues.js'

import { assertBoothInvariants, fetchBoothState } from './support/booth-state.js'
import { getResultCode } from './support/result-code.js'

/** Awaits requests and asserts the invariants. Returns the booth's state with the sorted `resultCodes`. */
async function runRace (boothId, requests) {
  const resultCodes = await Promise.all(requests.map(getResultCode))
  const boothState = await fetchBoothState(boothId)
  assertBoothInvariants(boothState)
  return { ...boothState, resultCodes: resultCodes.sort() }
}

function cueEveryRecord ({ boothId, recordIds, guestClient }) {
  return recordIds.map((recordId) => cueRecord({ boothId, recordId, guestClient }))
}

/** Asserts that each request was rejected with refusalCode or succeeded, and that expectedSuccessCount succeeded. */
function assertResultCodes ({ resultCodes, refusalCode, expectedSuccessCount }) {
  expect(resultCodes.filter((code) => code !== refusalCode)).toEqual(Array(expectedSuccessCount).fill('OK'))
}

test.concurrent('one guest sending ten cues against a cap of 2 gets two', async () => {
  const booth = await createBoothWithCues({ recordCount: 10, capPerGuest: 2 })

  const { resultCodes } = await runRace(booth.boothId, cueEveryRecord({ ...booth, guestClient: createGuestClient() }))

  assertResultCodes({ resultCodes, refusalCode: 'CAP_REACHED', expectedSuccessCount: 2 })
})

test.concurrent('of twenty guests on one record, one succeeds', async () => {
  const { boothId, recordIds } = await createBoothWithCues()

  const { resultCodes } = await runRace(boothId, cueEveryRecord({ boothId, recordIds: Array(20).fill(recordIds[0]) }))

  assertResultCodes({ resultCodes, refusalCode: 'DUPLICATE_CUE', expectedSuccessCount: 1 })
})

test.concurrent('a double tap makes one cue', async () => {
  const { boothId, recordIds } = await createBoothWithCues()
  const input = { boothId, recordId: recordIds[0], cueId: 'tapped', guestClient: createGuestClient() }

  expect(await runRace(boothId, [cueRecord(input), cueRecord(input)])).toMatchObject({ resultCodes: ['OK', 'OK'], cues: [{ id: 'tapped' }] })
})

test.concurrent('the first cues of a night share one new session', async () => {
  const booth = await createTestBooth({ recordCount: 10, settings: { windowState: 'open' } })

  const { sessions, cues } = await runRace(booth.boothId, cueEveryRecord(booth))

  expect(cues.map(({ sessionId }) => sessionId)).toEqual(Array(10).fill(sessions[0].id))
})

test.concurrent('two devices pressing Play on different cues leave one playing', async () => {
  const { boothId, ownerClient, cues: waitingCues } = await createBoothWithCues({ cueCount: 2 })

  const { cues } = await runRace(boothId, waitingCues.map(({ cueId }) => ownerClient.playCue({ cueId })))

  expect(cues.map(({ status }) => status).sort()).toEqual(['played', 'playing'])
})

test.concurrent('two devices pressing Play on one cue both succeed', async () => {
  const { boothId, ownerClient, cues: [{ cueId }] } = await createBoothWithCues({ cueCount: 1 })

  const result = await runRace(boothId, [ownerClient.playCue({ cueId }), ownerClient.playCue({ cueId })])

  expect(result).toMatchObject({ resultCodes: ['OK', 'OK'], cues: [{ status: 'playing' }] })
})

test.concurrent('of Play and withdraw on one cue, one succeeds', async () => {
  const { boothId, ownerClient, cues: [{ cueId, guestClient }] } = await createBoothWithCues({ cueCount: 1 })

  const { resultCodes } = await runRace(boothId, [ownerClient.playCue({ cueId }), guestClient.withdrawCue({ boothId, cueId })])

  expect(resultCodes).toEqual(['CUE_STATUS_CHANGED', 'OK'])
})

test.concurrent('each cue against a closing window is either stored or refused', async () => {
  const booth = await createBoothWithCues({ recordCount: 6 })

  const { resultCodes, cues } = await runRace(booth.boothId, [booth.ownerClient.setWindowState({ windowState: 'closed' }), ...cueEveryRecord(booth)])

  assertResultCodes({ resultCodes, refusalCode: 'WINDOW_CLOSED', expectedSuccessCount: cues.length + 1 })
})

test.concurrent('no cue stays waiting against the deletion of its record', async () => {
  const booth = await createBoothWithCues({ recordCount: 6 })
  const deletion = booth.ownerClient.deleteRecords({ operationId: 'deletion', recordIds: booth.recordIds })

  const { resultCodes, cues, queueEntries } = await runRace(booth.boothId, [deletion, ...cueEveryRecord(booth)])

  assertResultCodes({ resultCodes, refusalCode: 'RECORD_NOT_FOUND', expectedSuccessCount: cues.length + 1 })
  expect(queueEntries).toEqual([])
})

test.concurrent('the summary counts every cue that was accepted against End night', async () => {
  const booth = await createBoothWithCues({ recordCount: 6 })
  const { boothId, sessionId, ownerClient } = booth

  const { resultCodes, sessions: [{ summary }] } = await runRace(boothId, [ownerClient.endSession({ sessionId }), ...cueEveryRecord(booth)])

  assertResultCodes({ resultCodes, refusalCode: 'WINDOW_CLOSED', expectedSuccessCount: summary.cueCount + 1 })
})

test.concurrent('of an undo and the cue of another guest for the same record, one succeeds', async () => {
  const { boothId, recordIds, ownerClient, cues: [{ cueId }] } = await createBoothWithCues({ cueCount: 1 })
  await ownerClient.passCue({ cueId })

  const { resultCodes } = await runRace(boothId, [ownerClient.undoCueAction({ cueId }), cueRecord({ boothId, recordId: recordIds[0] })])

  expect(resultCodes).toEqual(['DUPLICATE_CUE', 'OK'])
})

test.concurrent('the final count has every heart that was accepted against Done', async () => {
  const { boothId, ownerClient, cues: [{ cueId }] } = await createBoothWithCues({ cueCount: 1 })
  await ownerClient.playCue({ cueId })
  const sendHeart = () => createGuestClient().heartCue({ boothId, cueId })

  const { resultCodes, cues: [{ hearts }] } = await runRace(boothId, [ownerClient.finishCue({ cueId }), ...Array.from({ length: 20 }, sendHeart)])

  assertResultCodes({ resultCodes, refusalCode: 'CUE_STATUS_CHANGED', expectedSuccessCount: hearts + 1 })
})
