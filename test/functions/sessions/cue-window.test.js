import { describe, expect, test } from 'vitest'

import { getBoothRefs } from '#functions/sessions/booth-transaction.js'
import { applyScheduleEdges } from '#functions/sessions/cue-window.js'
import { getResultCode } from '#test/functions/cues/support/result-code.js'
import { clock, context, fetchBoothCollection, fetchBoothDocument } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'
import { createBoothWithCues, cueRecord, fetchQueueEntries } from '#test/support/cues.js'

const HOUR_MS = 3_600_000
const SCHEDULE = { start: '19:00', end: '02:00', tz: 'Asia/Seoul' }
const START_MS = Date.parse('2027-01-09T19:00+09:00')
const END_MS = Date.parse('2027-01-10T02:00+09:00')
const NEXT_START_MS = START_MS + 24 * HOUR_MS

async function createScheduledBooth ({ nowMs }) {
  clock.setNowMs(nowMs)
  const booth = await createTestBooth({ recordCount: 2 })
  const { boothId, recordIds, ownerClient } = booth
  await ownerClient.setSchedule({ schedule: SCHEDULE })

  function requestCueAt (timeMs) {
    clock.setNowMs(timeMs)
    return getResultCode(cueRecord({ boothId, recordId: recordIds.pop() }))
  }
  return { ...booth, requestCueAt }
}

describe('setWindowState', () => {
  test('starts one session however often the window opens', async () => {
    const { boothId, sessionId, ownerClient } = await createBoothWithCues()

    for (const windowState of ['open', 'closed', 'open']) await ownerClient.setWindowState({ windowState })

    expect(await fetchBoothCollection(boothId, 'sessions')).toMatchObject([{ id: sessionId, endedAt: null }])
  })

  test('keeps the queue when the window closes', async () => {
    const booth = await createBoothWithCues({ cueCount: 1 })

    await booth.ownerClient.setWindowState({ windowState: 'closed' })

    expect(await fetchQueueEntries(booth)).toHaveLength(1)
  })

  test('holds a scheduled window closed until the next start', async () => {
    const { ownerClient, requestCueAt } = await createScheduledBooth({ nowMs: START_MS })

    await ownerClient.setWindowState({ windowState: 'closed' })

    expect([await requestCueAt(END_MS - HOUR_MS), await requestCueAt(NEXT_START_MS)]).toEqual(['WINDOW_CLOSED', 'OK'])
  })

  test('opens a scheduled window early, and the schedule still closes it', async () => {
    const { ownerClient, requestCueAt } = await createScheduledBooth({ nowMs: START_MS - 2 * HOUR_MS })

    await ownerClient.setWindowState({ windowState: 'open' })

    expect([await requestCueAt(START_MS - HOUR_MS), await requestCueAt(END_MS)]).toEqual(['OK', 'WINDOW_CLOSED'])
  })
})

describe('setSchedule', () => {
  test('applies the schedule and its time zone at once', async () => {
    const { boothId } = await createScheduledBooth({ nowMs: START_MS + HOUR_MS })

    expect(await fetchBoothDocument(boothId)).toMatchObject({ schedule: SCHEDULE, timeZone: SCHEDULE.tz, windowState: 'open', nextScheduleEdgeAt: END_MS })
  })

  test('keeps the state in effect when the schedule is removed', async () => {
    const { boothId, ownerClient } = await createScheduledBooth({ nowMs: START_MS - HOUR_MS })
    clock.setNowMs(START_MS)

    await ownerClient.setSchedule({ schedule: null })

    expect(await fetchBoothDocument(boothId)).toMatchObject({ schedule: null, windowState: 'open', nextScheduleEdgeAt: null })
  })

  test('keeps a manual override when the schedule is saved unchanged', async () => {
    const { ownerClient, requestCueAt } = await createScheduledBooth({ nowMs: START_MS })
    await ownerClient.setWindowState({ windowState: 'closed' })

    await ownerClient.setSchedule({ schedule: SCHEDULE })

    expect(await requestCueAt(START_MS + HOUR_MS)).toBe('WINDOW_CLOSED')
  })

  test.each([{ start: '24:00' }, { start: '7:00' }, { start: '19:00:00' }, { end: SCHEDULE.start }, { tz: 'Mars/Olympus' }])('rejects %o', async (fields) => {
    const { ownerClient } = await createTestBooth()

    expect(await getResultCode(ownerClient.setSchedule({ schedule: { ...SCHEDULE, ...fields } }))).toBe('INVALID_INPUT')
  })
})

test('createCue follows both schedule edges when the scheduled job is late', async () => {
  const { requestCueAt } = await createScheduledBooth({ nowMs: START_MS - HOUR_MS })

  expect([await requestCueAt(START_MS), await requestCueAt(END_MS)]).toEqual(['OK', 'WINDOW_CLOSED'])
})

describe('applyScheduleEdges', () => {
  test.each([
    { edgeName: 'start', edgeMs: START_MS, expectedFields: { windowState: 'open', nextScheduleEdgeAt: END_MS } },
    { edgeName: 'end', edgeMs: END_MS, expectedFields: { windowState: 'closed', nextScheduleEdgeAt: NEXT_START_MS } }
  ])('stores the state after the $edgeName, with a session active', async ({ edgeMs, expectedFields }) => {
    const { boothId } = await createScheduledBooth({ nowMs: edgeMs - HOUR_MS })
    clock.setNowMs(edgeMs)

    await applyScheduleEdges({ context })

    expect(await fetchBoothDocument(boothId)).toMatchObject({ ...expectedFields, activeSessionId: expect.any(String) })
  })

  test('keeps a toggle made between the edge and the job', async () => {
    const { boothId, ownerClient } = await createScheduledBooth({ nowMs: END_MS - HOUR_MS })
    clock.setNowMs(END_MS)
    await ownerClient.setWindowState({ windowState: 'open' })

    await applyScheduleEdges({ context })

    expect(await fetchBoothDocument(boothId)).toMatchObject({ windowState: 'open' })
  })

  test('does not visit a booth that is not due', async () => {
    const { boothId } = await createScheduledBooth({ nowMs: START_MS - HOUR_MS })
    await getBoothRefs({ context, boothId }).booth.update({ nextScheduleEdgeAt: new Date(END_MS) })
    clock.setNowMs(START_MS)

    await applyScheduleEdges({ context })

    expect(await fetchBoothDocument(boothId)).toMatchObject({ windowState: 'closed' })
  })
})
