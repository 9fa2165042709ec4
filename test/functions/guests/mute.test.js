import { expect, test } from 'vitest'

import { fetchBoothDocument } from '#test/support/backend.js'
import { createBoothWithCues, cueRecord, fetchQueueEntries } from '#test/support/cues.js'

/** Returns a booth with two waiting cues, whose first guest is muted. */
async function createBoothWithMutedGuest ({ shouldPassCues = false } = {}) {
  const booth = await createBoothWithCues({ cueCount: 2 })
  const { guestClient } = booth.cues[0]
  await booth.ownerClient.setGuestMuted({ guestId: guestClient.uid, isMuted: true, shouldPassCues })
  return { ...booth, guestClient }
}

test.each(['createCue', 'sendGuestMessage'])('%s rejects a muted guest with GUEST_MUTED', async (functionName) => {
  const { boothId, recordIds, guestClient } = await createBoothWithMutedGuest()

  const request = guestClient[functionName]({ boothId, nickname: 'Ren', cueId: 'new', recordId: recordIds[2], messageId: 'new', text: 'Hello' })

  await expect(request).rejects.toMatchObject({ details: { code: 'GUEST_MUTED' } })
})

test('muting keeps the waiting cues of the guest by default', async () => {
  expect(await fetchQueueEntries(await createBoothWithMutedGuest())).toHaveLength(2)
})

test('shouldPassCues passes the waiting cues of that guest only', async () => {
  const booth = await createBoothWithMutedGuest({ shouldPassCues: true })

  expect(await fetchQueueEntries(booth)).toMatchObject([{ cueId: booth.cues[1].cueId }])
})

test('an unmuted guest can cue again', async () => {
  const { boothId, recordIds, ownerClient, guestClient } = await createBoothWithMutedGuest()
  await ownerClient.setGuestMuted({ guestId: guestClient.uid, isMuted: false })

  const { cueId } = await cueRecord({ boothId, recordId: recordIds[2], guestClient })

  expect(await fetchBoothDocument(boothId, 'cues', cueId)).toMatchObject({ status: 'waiting' })
})
