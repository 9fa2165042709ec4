import { expect, test } from 'vitest'

import { addLocalStaff } from '#dev/functions/local-staff.js'
import { backend } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'
import { createBoothWithCues } from '#test/support/cues.js'

import { getResultCode } from './support/result-code.js'

const { ownerClient, sessionId, recordIds, cues: [{ cueId, guestClient }] } = await createBoothWithCues({ cueCount: 1, plan: 'pro' })
const staffClient = await addLocalStaff({ backend, ownerClient })
const guestId = guestClient.uid

// In an order in which each call is valid.
const MEMBER_CALLS = Object.entries({
  replyToCue: { cueId, reply: 'Soon' },
  moveCue: { cueId, order: 1 },
  passCue: { cueId },
  undoCueAction: { cueId },
  playCue: { cueId },
  finishCue: { cueId },
  createOperatorCue: { cueId: 'own', recordId: recordIds[1], shouldPlayNow: true },
  sendBoothMessage: { messageId: 'message', guestId, text: 'Thanks' },
  markThreadRead: { guestId },
  setWindowState: { windowState: 'closed' },
  endSession: { sessionId }
})
const OWNER_CALLS = Object.entries({ setSchedule: { schedule: null }, setGuestMuted: { guestId, isMuted: true } })

test.each([...MEMBER_CALLS, ...OWNER_CALLS])('%s is denied to a guest', async (functionName, input) => {
  expect(await getResultCode(guestClient[functionName](input))).toBe('PERMISSION_DENIED')
})

test.each(OWNER_CALLS)('%s is denied to staff', async (functionName, input) => {
  expect(await getResultCode(staffClient[functionName](input))).toBe('PERMISSION_DENIED')
})

test('staff can run a session to its end', async () => {
  for (const [functionName, input] of MEMBER_CALLS) {
    expect(await getResultCode(staffClient[functionName](input)), functionName).toBe('OK')
  }
})

test('the owner of another booth cannot reach a cue by its id', async () => {
  const otherBooth = await createTestBooth()

  expect(await getResultCode(otherBooth.ownerClient.passCue({ cueId }))).toBe('CUE_NOT_FOUND')
})
