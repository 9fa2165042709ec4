import { expect, test } from 'vitest'

import { createGuestClient, fetchBoothCollection, fetchBoothDocument } from '#test/support/backend.js'
import { createRecordFields } from '#test/support/booths.js'
import { createBoothWithCues, cueRecord, fetchQueueEntries } from '#test/support/cues.js'

const RECORD_FIELDS = { ...createRecordFields(0), coverUrl: 'https://covers.test/1.jpg', shelfLocation: 'Back wall 3' }
const PUBLIC_FIELDS = { title: 'Album 1', artist: 'Artist 1', coverUrl: RECORD_FIELDS.coverUrl, trackPosition: 'A2', trackTitle: 'Track 1 A2', durationSec: 240 }

async function createBoothWithTrackCue (input) {
  const booth = await createBoothWithCues({ records: [RECORD_FIELDS], language: 'ja' })
  const { boothId, recordIds: [recordId] } = booth
  return { ...booth, recordId, ...await cueRecord({ boothId, recordId, trackPosition: 'A2', note: 'For table 4', ...input }) }
}

test('createCue stores a waiting cue with its record, track and note', async () => {
  const { boothId, sessionId, cueId, guestClient } = await createBoothWithTrackCue()

  expect(await fetchBoothDocument(boothId, 'cues', cueId)).toMatchObject({
    ...PUBLIC_FIELDS, sessionId, guestId: guestClient.uid, nickname: 'Mina', note: 'For table 4', bpm: 90, status: 'waiting'
  })
})

test('a queue entry holds only the public fields of its cue', async () => {
  const { boothId, sessionId, recordId, cueId } = await createBoothWithTrackCue()

  expect(await fetchQueueEntries({ boothId, sessionId })).toEqual([{ ...PUBLIC_FIELDS, id: recordId, recordId, cueId, order: expect.any(Number) }])
})

test('a cue does not copy the shelfLocation of its record', async () => {
  const { boothId, cueId } = await createBoothWithTrackCue()

  expect(JSON.stringify(await fetchBoothDocument(boothId, 'cues', cueId))).not.toContain(RECORD_FIELDS.shelfLocation)
})

test.each([
  { name: 'keeps markup as text', note: '</script><b>loud</b>', expectedNote: '</script><b>loud</b>' },
  { name: 'is trimmed and loses bidirectional controls', note: '  \u202eloud\n', expectedNote: 'loud' },
  { name: 'is null when blank', note: '   ', expectedNote: null },
  { name: 'may hold 280 multi-code-point emoji', note: '👩‍🎤'.repeat(280), expectedNote: '👩‍🎤'.repeat(280) }
])('a note $name', async ({ note, expectedNote }) => {
  const { boothId, cueId } = await createBoothWithTrackCue({ note })

  expect(await fetchBoothDocument(boothId, 'cues', cueId)).toMatchObject({ note: expectedNote })
})

test('the first cue creates the guest, in the language of the booth by default', async () => {
  const { boothId, sessionId, guestClient } = await createBoothWithTrackCue()

  expect(await fetchBoothDocument(boothId, 'guests', guestClient.uid)).toMatchObject({
    nickname: 'Mina', language: 'ja', sessionId, cueCountSession: 1, cueCount: 1, badges: [], isMuted: false
  })
})

test('cues are queued in order of arrival', async () => {
  const booth = await createBoothWithCues({ cueCount: 3 })

  expect((await fetchQueueEntries(booth)).map(({ cueId }) => cueId)).toEqual(booth.cues.map(({ cueId }) => cueId))
})

test('createCue accepts null for each optional input, which is how the client SDK sends undefined', async () => {
  const { boothId, recordIds } = await createBoothWithCues()

  await createGuestClient().createCue({ boothId, cueId: 'cue', recordId: recordIds[0], nickname: 'Ren', trackPosition: null, note: null, language: null })

  expect(await fetchBoothCollection(boothId, 'cues')).toMatchObject([{ trackPosition: null, durationSec: null, note: null }])
})
