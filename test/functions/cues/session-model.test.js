// Runs seeded random commands against the real handlers and a reference model. After each command the two agree on
// the result and on the status of every cue, and the booth's invariants hold.

import { randomUUID } from 'node:crypto'

import fc from 'fast-check'
import { expect, test } from 'vitest'

import { createGuestClient } from '#test/support/backend.js'
import { createOpenBooth } from '#test/support/booths.js'

import { assertBoothInvariants, fetchBoothState } from './support/booth-state.js'
import { getResultCode } from './support/result-code.js'
import { createSessionModel, MODEL_COMMANDS } from './support/session-model.js'

const SEEDS = [1, 2, 3]
const COMMAND_COUNT = 100
const CAP_PER_GUEST = 2
const GUEST_COUNT = 5
const RECORD_COUNT = 8

const COMMAND_WEIGHTS = {
  createCue: 18,
  createOperatorCue: 3,
  playCue: 9,
  undoCueAction: 7,
  passCue: 5,
  heartCue: 5,
  finishCue: 2,
  withdrawCue: 2,
  moveCue: 2,
  setWindowState: 6,
  setGuestMuted: 2,
  deleteRecords: 1,
  endSession: 1
}

// Most commands target a cue that accepts them. Uniformly chosen targets would mostly be refused.
const TARGET_STATUSES = {
  playCue: ['waiting'],
  passCue: ['waiting'],
  moveCue: ['waiting'],
  withdrawCue: ['waiting'],
  finishCue: ['playing'],
  heartCue: ['playing'],
  undoCueAction: ['playing', 'passed']
}

const commandArbitrary = fc.record({
  functionName: fc.oneof(...Object.entries(COMMAND_WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight }))),
  guestIndex: fc.nat(GUEST_COUNT - 1),
  recordIndex: fc.nat(RECORD_COUNT - 1),
  cueIndex: fc.nat(),
  canTargetAnyCue: fc.constantFrom(false, false, false, true),
  order: fc.nat(),
  windowState: fc.constantFrom('open', 'open', 'open', 'open', 'open', 'closed'),
  isMuted: fc.constantFrom(false, false, true),
  shouldPlayNow: fc.boolean()
})

function getTargetCue ({ command, model }) {
  const targetStatuses = TARGET_STATUSES[command.functionName]
  if (!targetStatuses) return { cueId: randomUUID() }
  const candidateCues = model.cues.filter((cue) => command.canTargetAnyCue || (!cue.isSessionEnded && targetStatuses.includes(cue.status)))
  return candidateCues[command.cueIndex % candidateCues.length]
}

/** Returns `{ client, input }`, or null when command has no target. Each callable ignores the inputs of the others. */
function createRequest ({ command, model, booth, guestClients, sessionId }) {
  const { functionName } = command
  const guestClient = guestClients[command.guestIndex]
  const recordId = booth.recordIds[command.recordIndex]
  const cue = getTargetCue({ command, model })
  const guestClientsByFunctionName = {
    createCue: guestClient,
    heartCue: createGuestClient(),
    withdrawCue: guestClients.find(({ uid }) => uid === cue?.guestId)
  }
  const client = functionName in guestClientsByFunctionName ? guestClientsByFunctionName[functionName] : booth.ownerClient
  if (!cue || !client || (functionName === 'endSession' && !sessionId)) return null

  const ids = { boothId: booth.boothId, sessionId, recordId, recordIds: [recordId], cueId: cue.cueId, guestId: guestClient.uid }
  return { client, input: { ...command, ...ids, cue, operationId: randomUUID(), nickname: 'Mina', shouldPassCues: true } }
}

test.concurrent.for(SEEDS)('the handlers follow the model for seed %i', async (seed) => {
  const booth = await createOpenBooth({ recordCount: RECORD_COUNT, capPerGuest: CAP_PER_GUEST })
  const guestClients = Array.from({ length: GUEST_COUNT }, createGuestClient)
  const model = createSessionModel({ capPerGuest: CAP_PER_GUEST })
  let boothState = await fetchBoothState(booth.boothId)

  for (const [commandIndex, command] of fc.sample(commandArbitrary, { seed, numRuns: COMMAND_COUNT, unbiased: true }).entries()) {
    const request = createRequest({ command, model, booth, guestClients, sessionId: boothState.booth.activeSessionId })
    if (!request) continue

    const { functionName } = command
    const commandLabel = `${functionName} at commandIndex=${commandIndex}`
    const previousState = boothState
    const resultCode = await getResultCode(request.client[functionName](request.input))
    boothState = await fetchBoothState(booth.boothId)

    expect(resultCode, commandLabel).toBe(MODEL_COMMANDS[functionName](model, request.input))
    expect(boothState.cues.map(({ id, status }) => [id, status]).sort(), commandLabel).toEqual(model.cues.map(({ cueId, status }) => [cueId, status]).sort())
    if (resultCode !== 'OK') expect(boothState, commandLabel).toEqual(previousState)
    assertBoothInvariants(boothState)
  }
})
