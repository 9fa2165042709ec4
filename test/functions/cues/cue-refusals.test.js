import { describe, expect, test } from 'vitest'

import { CUE_RATE_LIMIT } from '#functions/cues/create-cue.js'
import { MAX_WAITING_CUE_COUNT } from '#functions/cues/queue-limit.js'
import { getBoothRefs } from '#functions/sessions/booth-transaction.js'
import { clock, context, createGuestClient } from '#test/support/backend.js'
import { createRecordFields, createTestBooth } from '#test/support/booths.js'
import { createBoothWithCues, cueRecord } from '#test/support/cues.js'

import { fetchBoothState } from './support/booth-state.js'
import { getResultCode } from './support/result-code.js'

function requestCue ({ boothId, recordIds }, { recordIndex = 0, ...input } = {}) {
  return getResultCode(cueRecord({ boothId, recordId: recordIds[recordIndex], ...input }))
}

test.each([
  ['an unknown booth', { boothId: 'unknown' }, 'BOOTH_NOT_FOUND'],
  ['an unknown record', { recordId: 'unknown' }, 'RECORD_NOT_FOUND'],
  ['an unknown track', { trackPosition: 'Z9' }, 'TRACK_NOT_FOUND'],
  ['a blank nickname', { nickname: ' ' }, 'INVALID_INPUT'],
  ['a nickname of 25 characters', { nickname: 'n'.repeat(25) }, 'INVALID_INPUT'],
  ['a note of 281 characters', { note: '곡'.repeat(281) }, 'INVALID_INPUT'],
  ['a cueId that is a path', { cueId: 'cue/hearts/guest' }, 'INVALID_INPUT']
])('createCue rejects %s', async (_, input, expectedCode) => {
  expect(await requestCue(await createBoothWithCues(), input)).toBe(expectedCode)
})

test('createCue rejects with WINDOW_CLOSED and writes nothing', async () => {
  const booth = await createTestBooth({ recordCount: 1 })
  const initialState = await fetchBoothState(booth.boothId)

  expect(await requestCue(booth)).toBe('WINDOW_CLOSED')
  expect(await fetchBoothState(booth.boothId)).toEqual(initialState)
})

test('createCue rejects a waiting record with DUPLICATE_CUE and its position', async () => {
  const { boothId, recordIds } = await createBoothWithCues({ cueCount: 3 })

  await expect(cueRecord({ boothId, recordId: recordIds[1] })).rejects.toMatchObject({ details: { code: 'DUPLICATE_CUE', position: 2 } })
})

test('createCue rejects the cueId of another guest with ID_CONFLICT', async () => {
  const booth = await createBoothWithCues({ cueCount: 1 })

  expect(await requestCue(booth, { cueId: booth.cues[0].cueId })).toBe('ID_CONFLICT')
})

test('createCue rejects an unavailable record with RECORD_NOT_OPEN', async () => {
  const booth = await createBoothWithCues({ records: [{ ...createRecordFields(0), isAvailable: false }] })

  expect(await requestCue(booth)).toBe('RECORD_NOT_OPEN')
})

test.each([
  { name: 'only its own records', getSetFields: (recordIds) => ({ recordIds: [recordIds[0]], isDeleted: false }), expectedCodes: ['OK', 'RECORD_NOT_OPEN'] },
  { name: 'the whole crate once it is deleted', getSetFields: () => ({ isDeleted: true }), expectedCodes: ['OK', 'OK'] }
])('the active set opens $name', async ({ getSetFields, expectedCodes }) => {
  const booth = await createBoothWithCues({ settings: { activeSetId: 'jazz' } })
  await getBoothRefs({ context, ...booth }).sets.doc('jazz').create(getSetFields(booth.recordIds))

  expect([await requestCue(booth), await requestCue(booth, { recordIndex: 1 })]).toEqual(expectedCodes)
})

describe('a second cue after a first one', () => {
  const FIRST_CUE_OUTCOMES = {
    waiting: () => {},
    playing: ({ ownerClient, cueId }) => ownerClient.playCue({ cueId }),
    played: ({ ownerClient, cueId }) => ownerClient.playCue({ cueId }).then(() => ownerClient.finishCue({ cueId })),
    passed: ({ ownerClient, cueId }) => ownerClient.passCue({ cueId }),
    withdrawn: ({ guestClient, boothId, cueId }) => guestClient.withdrawCue({ boothId, cueId }),
    async 'played in an earlier session' ({ ownerClient, sessionId, cueId }) {
      await ownerClient.playCue({ cueId })
      await ownerClient.endSession({ sessionId })
      await ownerClient.setWindowState({ windowState: 'open' })
    }
  }

  async function createBoothAfterFirstCue ({ outcome, ...boothOptions }) {
    const booth = await createBoothWithCues({ cueCount: 1, ...boothOptions })
    await FIRST_CUE_OUTCOMES[outcome]({ ...booth, ...booth.cues[0] })
    return booth
  }

  test.each([
    ['waiting', 'CAP_REACHED'], ['playing', 'CAP_REACHED'], ['played', 'CAP_REACHED'], ['passed', 'OK'], ['withdrawn', 'OK'], ['played in an earlier session', 'OK']
  ])('that is %s gives %s under capPerGuest=1', async (outcome, expectedCode) => {
    const booth = await createBoothAfterFirstCue({ outcome, capPerGuest: 1 })

    expect(await requestCue(booth, { recordIndex: 1, guestClient: booth.cues[0].guestClient })).toBe(expectedCode)
  })

  test.each([
    ['playing', 'ALREADY_PLAYED'], ['played', 'ALREADY_PLAYED'], ['passed', 'OK'], ['played in an earlier session', 'OK']
  ])('that is %s gives %s for the same record under no repeats', async (outcome, expectedCode) => {
    const booth = await createBoothAfterFirstCue({ outcome, settings: { isNoRepeatsEnabled: true } })

    expect(await requestCue(booth)).toBe(expectedCode)
  })

  test('that is played is accepted for the same record by default', async () => {
    expect(await requestCue(await createBoothAfterFirstCue({ outcome: 'played' }))).toBe('OK')
  })
})

test('createCue rejects with RATE_LIMITED until the rate window of that guest ends', async () => {
  const { maxCount, windowMs } = CUE_RATE_LIMIT
  const booth = await createBoothWithCues({ recordCount: maxCount + 1 })
  const guestClient = createGuestClient()
  for (let recordIndex = 0; recordIndex < maxCount; recordIndex++) await requestCue(booth, { recordIndex, guestClient })

  expect(await requestCue(booth, { recordIndex: maxCount, guestClient })).toBe('RATE_LIMITED')
  clock.advanceByMs(windowMs)
  expect(await requestCue(booth, { recordIndex: maxCount, guestClient })).toBe('OK')
})

describe('a queue with one free slot', () => {
  async function createNearlyFullBooth () {
    const booth = await createBoothWithCues()
    const { cues } = getBoothRefs({ context, ...booth })
    const batch = context.firestore.batch()
    for (let cueCount = 1; cueCount < MAX_WAITING_CUE_COUNT; cueCount++) batch.create(cues.doc(), { sessionId: booth.sessionId, status: 'waiting' })
    await batch.commit()
    return booth
  }

  test('takes one cue and rejects the next with QUEUE_FULL, from a guest or the operator', async () => {
    const booth = await createNearlyFullBooth()

    expect([
      await requestCue(booth),
      await requestCue(booth, { recordIndex: 1 }),
      await getResultCode(booth.ownerClient.createOperatorCue({ cueId: 'own', recordId: booth.recordIds[1], shouldPlayNow: false }))
    ]).toEqual(['OK', 'QUEUE_FULL', 'QUEUE_FULL'])
  })

  test('takes another cue as soon as one is passed', async () => {
    const booth = await createNearlyFullBooth()
    await requestCue(booth, { cueId: 'last' })

    await booth.ownerClient.passCue({ cueId: 'last' })

    expect(await requestCue(booth, { recordIndex: 1 })).toBe('OK')
  })
})
