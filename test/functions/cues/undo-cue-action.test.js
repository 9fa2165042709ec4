import { expect, test } from 'vitest'

import { createGuestClient, fetchBoothDocument } from '#test/support/backend.js'
import { createBoothWithCues, cueRecord } from '#test/support/cues.js'

import { fetchBoothState } from './support/booth-state.js'
import { getResultCode } from './support/result-code.js'

test('undo after Pass restores every document', async () => {
  const { boothId, ownerClient, cues: [, { cueId }] } = await createBoothWithCues({ cueCount: 3 })
  const initialState = await fetchBoothState(boothId)
  await ownerClient.passCue({ cueId, reply: 'Not tonight' })

  await ownerClient.undoCueAction({ cueId })

  expect(await fetchBoothState(boothId)).toEqual(initialState)
})

test('undo after Play restores the queue, the previously playing cue, and the badges and counts of its guest', async () => {
  const { boothId, ownerClient, cues: [previousCue, { cueId }] } = await createBoothWithCues({ cueCount: 3 })
  await ownerClient.playCue({ cueId: previousCue.cueId })
  const { playedRecords, ...initialState } = await fetchBoothState(boothId)
  await ownerClient.playCue({ cueId })

  await ownerClient.undoCueAction({ cueId })

  expect(await fetchBoothState(boothId)).toMatchObject(initialState)
})

test('undo after Play restores the heart count of the previously playing cue', async () => {
  const { boothId, ownerClient, cues: [previousCue, { cueId }] } = await createBoothWithCues({ cueCount: 2 })
  await ownerClient.playCue({ cueId: previousCue.cueId })
  await createGuestClient().heartCue({ boothId, cueId: previousCue.cueId })
  await ownerClient.playCue({ cueId })

  await ownerClient.undoCueAction({ cueId })

  expect(await fetchBoothDocument(boothId, 'playback', 'current')).toMatchObject({ nowPlaying: { cueId: previousCue.cueId }, heartCount: 1 })
})

test('undo after Play keeps the badges that an earlier cue earned', async () => {
  const { boothId, recordIds, ownerClient, cues: [earlierCue, undoneCue] } = await createBoothWithCues({ cueCount: 2 })
  const { guestClient } = earlierCue
  const previousCue = await cueRecord({ boothId, recordId: recordIds[2], guestClient })
  for (const { cueId } of [earlierCue, previousCue, undoneCue]) await ownerClient.playCue({ cueId })

  await ownerClient.undoCueAction({ cueId: undoneCue.cueId })

  expect(await fetchBoothDocument(boothId, 'guests', guestClient.uid)).toMatchObject({ badges: ['firstSpin', 'deepCut'], playedCount: 1 })
})

test('an undone play does not count under no repeats', async () => {
  const { boothId, recordIds, ownerClient, cues: [{ cueId }] } = await createBoothWithCues({ cueCount: 1, settings: { isNoRepeatsEnabled: true } })
  await ownerClient.playCue({ cueId })
  await ownerClient.undoCueAction({ cueId })
  await ownerClient.passCue({ cueId })

  expect(await getResultCode(cueRecord({ boothId, recordId: recordIds[0] }))).toBe('OK')
})

test.each(['passCue', 'playCue'])('undo after %s rejects with DUPLICATE_CUE once another guest has cued the record', async (functionName) => {
  const { boothId, recordIds, ownerClient, cues: [{ cueId }] } = await createBoothWithCues({ cueCount: 1 })
  await ownerClient[functionName]({ cueId })
  await cueRecord({ boothId, recordId: recordIds[0] })

  expect(await getResultCode(ownerClient.undoCueAction({ cueId }))).toBe('DUPLICATE_CUE')
})

test('undo after Pass rejects with CAP_REACHED once the guest has used the freed cue', async () => {
  const { boothId, recordIds, ownerClient, cues: [{ cueId, guestClient }] } = await createBoothWithCues({ cueCount: 1, capPerGuest: 1 })
  await ownerClient.passCue({ cueId })
  await cueRecord({ boothId, recordId: recordIds[1], guestClient })

  expect(await getResultCode(ownerClient.undoCueAction({ cueId }))).toBe('CAP_REACHED')
})
