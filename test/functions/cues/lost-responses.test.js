// A client whose response was lost after the commit sends the same request again.

import { expect, test } from 'vitest'

import { CALLABLES } from '#functions/function-registry.js'
import { createBoothWithCues } from '#test/support/cues.js'

import { fetchBoothState } from './support/booth-state.js'

async function createSessionInProgress () {
  const { boothId, sessionId, recordIds, ownerClient, cues: [waitingCue, playingCue] } = await createBoothWithCues({ cueCount: 2 })
  const { cueId, guestClient } = waitingCue
  await ownerClient.playCue({ cueId: playingCue.cueId })
  await guestClient.sendGuestMessage({ boothId, messageId: 'unread', text: 'Hello', nickname: 'Mina' })
  return { boothId, sessionId, ownerClient, guestClient, guestId: guestClient.uid, cueId, playingCueId: playingCue.cueId, recordId: recordIds[2] }
}

test.each(Object.entries({
  createCue: ({ boothId, recordId }) => ({ boothId, recordId, cueId: 'new', nickname: 'Mina' }),
  withdrawCue: ({ boothId, cueId }) => ({ boothId, cueId }),
  heartCue: ({ boothId, playingCueId }) => ({ boothId, cueId: playingCueId }),
  sendGuestMessage: ({ boothId }) => ({ boothId, messageId: 'new', text: 'Side B please', nickname: 'Mina' }),
  createOperatorCue: ({ recordId }) => ({ recordId, cueId: 'new', shouldPlayNow: true }),
  playCue: ({ cueId }) => ({ cueId }),
  finishCue: ({ playingCueId }) => ({ cueId: playingCueId }),
  passCue: ({ cueId }) => ({ cueId, reply: 'Not tonight' }),
  replyToCue: ({ cueId }) => ({ cueId, reply: 'Soon' }),
  moveCue: ({ cueId }) => ({ cueId, order: 1 }),
  undoCueAction: ({ playingCueId }) => ({ cueId: playingCueId }),
  sendBoothMessage: ({ guestId }) => ({ guestId, messageId: 'new', text: 'Thanks' }),
  markThreadRead: ({ guestId }) => ({ guestId }),
  setGuestMuted: ({ guestId }) => ({ guestId, isMuted: true, shouldPassCues: true }),
  setWindowState: () => ({ windowState: 'closed' }),
  setSchedule: () => ({ schedule: { start: '19:00', end: '02:00', tz: 'Asia/Tokyo' } }),
  endSession: ({ sessionId }) => ({ sessionId })
}))('a retried %s returns the same response and changes nothing', async (functionName, getInput) => {
  const session = await createSessionInProgress()
  const client = CALLABLES[functionName].access === 'guest' ? session.guestClient : session.ownerClient
  const lostResponse = await client[functionName](getInput(session))
  const committedState = await fetchBoothState(session.boothId)

  expect(await client[functionName](getInput(session))).toEqual(lostResponse)
  expect(await fetchBoothState(session.boothId)).toEqual(committedState)
})
