import { expect, test } from 'vitest'

import { fetchBoothDocument } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'
import { createBoothWithCues, cueRecord, fetchQueueEntries } from '#test/support/cues.js'

import { getResultCode } from './support/result-code.js'

const cueId = 'operator-cue'

test('"Play now" starts a session and leaves a closed window closed', async () => {
  const { boothId, recordIds, ownerClient } = await createTestBooth({ recordCount: 1 })

  await ownerClient.createOperatorCue({ cueId, recordId: recordIds[0], shouldPlayNow: true })

  const { sessionId } = await fetchBoothDocument(boothId, 'cues', cueId)
  expect(sessionId).toEqual(expect.any(String))
  expect(await fetchBoothDocument(boothId)).toMatchObject({ windowState: 'closed', activeSessionId: sessionId })
})

test('"Play now" replaces the playing cue', async () => {
  const { boothId, recordIds, ownerClient, cues: [guestCue] } = await createBoothWithCues({ cueCount: 1 })
  await ownerClient.playCue({ cueId: guestCue.cueId })

  await ownerClient.createOperatorCue({ cueId, recordId: recordIds[1], trackPosition: 'B1', shouldPlayNow: true })

  expect(await fetchBoothDocument(boothId, 'playback', 'current')).toMatchObject({
    nowPlaying: { cueId, trackTitle: 'Track 2 B1' }, playedCues: [{ cueId: guestCue.cueId }]
  })
})

test('"Add to cue" joins the end of the queue', async () => {
  const booth = await createBoothWithCues({ cueCount: 1 })

  await booth.ownerClient.createOperatorCue({ cueId, recordId: booth.recordIds[1], shouldPlayNow: false })

  expect(await fetchQueueEntries(booth)).toMatchObject([{ cueId: booth.cues[0].cueId }, { cueId }])
})

test('an operator cue is not counted as a request for its record', async () => {
  const { boothId, recordIds: [recordId], ownerClient } = await createBoothWithCues({ cueCount: 1 })

  await ownerClient.createOperatorCue({ cueId, recordId, shouldPlayNow: true })

  expect(await fetchBoothDocument(boothId, 'recordStats', recordId)).toMatchObject({ cueCount: 1 })
})

test.each([[false, 'DUPLICATE_CUE'], [true, 'ALREADY_PLAYED']])('after shouldPlayNow=%s, a guest who cues the record gets %s', async (shouldPlayNow, expectedCode) => {
  const { boothId, recordIds: [recordId], ownerClient } = await createBoothWithCues({ settings: { isNoRepeatsEnabled: true } })
  await ownerClient.createOperatorCue({ cueId, recordId, shouldPlayNow })

  expect(await getResultCode(cueRecord({ boothId, recordId }))).toBe(expectedCode)
})
