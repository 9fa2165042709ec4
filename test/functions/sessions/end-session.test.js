import { describe, expect, test, vi } from 'vitest'

import { endIdleSessions } from '#functions/sessions/end-session.js'
import { SESSION_IDLE_TIMEOUT_MS } from '#functions/sessions/start-session.js'
import { fetchBoothState } from '#test/functions/cues/support/booth-state.js'
import { getResultCode } from '#test/functions/cues/support/result-code.js'
import { clock, context, createGuestClient, fetchBoothDocument } from '#test/support/backend.js'
import { createBoothWithCues, cueRecord, fetchQueueEntries } from '#test/support/cues.js'

/** Returns a booth whose first cue is playing with one heart, and whose second cue is waiting. */
async function createPlayingSession (options) {
  const booth = await createBoothWithCues({ cueCount: 2, ...options })
  const { boothId, sessionId, ownerClient, cues: [{ cueId }] } = booth
  await ownerClient.playCue({ cueId })
  await createGuestClient().heartCue({ boothId, cueId })
  return { ...booth, endSession: () => ownerClient.endSession({ sessionId }) }
}

async function startNextSession ({ boothId, ownerClient, endSession }) {
  await endSession()
  await ownerClient.setWindowState({ windowState: 'open' })
  return (await fetchBoothDocument(boothId)).activeSessionId
}

describe('endSession', () => {
  test('returns the summary, with the hearts of the playing cue', async () => {
    const { endSession } = await createPlayingSession()

    expect(await endSession()).toEqual({ playedCount: 1, cueCount: 2, guestCount: 2, heartCount: 1 })
  })

  test('finishes the playing cue and passes the waiting ones', async () => {
    const { boothId, sessionId, cues, endSession } = await createPlayingSession()

    await endSession()

    const storedCues = await Promise.all(cues.map(({ cueId }) => fetchBoothDocument(boothId, 'cues', cueId)))
    expect(storedCues).toMatchObject([{ status: 'played' }, { status: 'passed', passReason: 'sessionEnded' }])
    expect(await fetchQueueEntries({ boothId, sessionId })).toEqual([])
  })

  test('leaves the booth closed, with the session as its last played one', async () => {
    const { boothId, sessionId, endSession } = await createPlayingSession()

    await endSession()

    expect(await fetchBoothDocument(boothId)).toMatchObject({ windowState: 'closed', activeSessionId: null, lastPlayedSessionId: sessionId })
  })

  test('leaves a session with no cues out of the history', async () => {
    const booth = await createPlayingSession()

    await booth.ownerClient.endSession({ sessionId: await startNextSession(booth) })

    expect(await fetchBoothState(booth.boothId)).toMatchObject({ booth: { lastPlayedSessionId: booth.sessionId }, aggregates: [{ sessionCount: 1 }] })
  })

  test('leaves a newer session running when it is retried', async () => {
    const booth = await createPlayingSession()
    const activeSessionId = await startNextSession(booth)

    await booth.endSession()

    expect(await fetchBoothDocument(booth.boothId)).toMatchObject({ windowState: 'open', activeSessionId })
  })

  test('refuses a cue that arrives while it holds its locks', async () => {
    const { boothId, recordIds, endSession } = await createPlayingSession()
    const runTransaction = context.firestore.runTransaction.bind(context.firestore)
    let resultCode
    const transactionSpy = vi.spyOn(context.firestore, 'runTransaction').mockImplementation((updateDocuments) => runTransaction(async (transaction) => {
      const summary = await updateDocuments(transaction)
      if (summary) resultCode = await getResultCode(cueRecord({ boothId, recordId: recordIds[2] }))
      return summary
    }))

    await endSession()
    transactionSpy.mockRestore()

    expect(resultCode).toBe('WINDOW_CLOSED')
  })

  test('adds each session to the all-time aggregate, in the time zone of the booth', async () => {
    clock.setNowMs(Date.parse('2027-01-31T23:10+09:00'))
    const booth = await createPlayingSession({ timeZone: 'Asia/Tokyo' })
    const { boothId, recordIds, ownerClient } = booth
    const sessionId = await startNextSession(booth)
    clock.setNowMs(Date.parse('2027-02-01T00:10+09:00'))
    await cueRecord({ boothId, recordId: recordIds[0] })

    await ownerClient.endSession({ sessionId })

    expect(await fetchBoothDocument(boothId, 'aggregates', 'allTime')).toEqual({
      id: 'allTime',
      sessionCount: 2,
      cueCount: 3,
      playedCount: 1,
      heartCount: 1,
      cueCountsByHour: { 23: 2, 0: 1 },
      cueCountsByMonth: { '2027-01': 2, '2027-02': 1 },
      cuedRecordIds: recordIds.slice(0, 2)
    })
  })
})

describe('endIdleSessions', () => {
  async function runJobAfter (durationMs) {
    clock.advanceByMs(durationMs)
    await endIdleSessions({ context })
  }

  test.each([
    ['cue', ({ boothId, recordIds }) => cueRecord({ boothId, recordId: recordIds[1] })],
    ['play', ({ ownerClient, cues }) => ownerClient.playCue({ cueId: cues[0].cueId })]
  ])('ends a session 6 hours after its last %s', async (_, runActivity) => {
    const booth = await createBoothWithCues({ cueCount: 1 })
    clock.advanceByMs(SESSION_IDLE_TIMEOUT_MS / 2)
    await runActivity(booth)

    await runJobAfter(SESSION_IDLE_TIMEOUT_MS / 2)
    expect(await fetchBoothDocument(booth.boothId)).toMatchObject({ windowState: 'open', activeSessionId: booth.sessionId })
    await runJobAfter(SESSION_IDLE_TIMEOUT_MS / 2)
    expect(await fetchBoothDocument(booth.boothId)).toMatchObject({ windowState: 'closed', activeSessionId: null })
  })

  test('leaves the window open while the schedule holds it open', async () => {
    clock.setNowMs(Date.parse('2027-03-01T10:00Z'))
    const { boothId, ownerClient } = await createBoothWithCues()
    await ownerClient.setSchedule({ schedule: { start: '09:00', end: '23:00', tz: 'UTC' } })

    await runJobAfter(SESSION_IDLE_TIMEOUT_MS)

    expect(await fetchBoothDocument(boothId)).toMatchObject({ windowState: 'open', windowOverride: null, activeSessionId: null })
  })

  test('adds a session to the aggregate once when its first run crashes before the commit', async () => {
    const { boothId } = await createPlayingSession()
    const runTransaction = context.firestore.runTransaction.bind(context.firestore)
    const transactionSpy = vi.spyOn(context.firestore, 'runTransaction').mockImplementation((updateDocuments) => runTransaction(async (transaction) => {
      await updateDocuments(transaction)
      throw new Error('simulated crash before commit')
    }))
    await expect(runJobAfter(SESSION_IDLE_TIMEOUT_MS)).rejects.toThrow(AggregateError)
    transactionSpy.mockRestore()

    await endIdleSessions({ context })

    expect(await fetchBoothDocument(boothId, 'aggregates', 'allTime')).toMatchObject({ sessionCount: 1, cueCount: 2 })
  })
})
