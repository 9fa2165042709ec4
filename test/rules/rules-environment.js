// Two booths with the same documents, one on Pro and one downgraded, and a Firestore client for each kind of caller.

import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'

import { initializeTestEnvironment } from '@firebase/rules-unit-testing'
import { setLogLevel } from 'firebase/firestore'
import { afterAll } from 'vitest'

const BOOTH = {
  name: 'Side B',
  type: 'venue',
  language: 'en',
  capPerGuest: null,
  isNoRepeatsEnabled: false,
  isQuietRoom: false,
  activeSessionId: 'active',
  lastPlayedSessionId: 'previous'
}

/** By path below the booth document. Rules read no other fields than these. */
export const DOCUMENTS_BY_PATH = {
  'staffMembers/staff': { role: 'staff', status: 'active' },
  'staffMembers/removed-staff': { role: 'staff', status: 'removed' },
  'staffMembers/owner': { role: 'owner', status: 'active' },
  'staffMembers/invite': { role: 'staff', status: 'invited' },
  'entitlements/pro_yearly': {},
  'planUsage/imports': {},
  'imports/import': {},
  'imports/import/itemChunks/0': {},
  'importJobs/import': {},
  'records/record': {},
  'sets/set': {},
  'recordStats/record': {},
  'aggregates/allTime': {},
  'guests/guest': { nickname: 'Mina', badges: [], cueCountSession: 1, isMuted: true },
  'cues/active': { guestId: 'guest', sessionId: 'active' },
  'cues/previous': { guestId: 'guest', sessionId: 'previous' },
  'cues/older': { guestId: 'guest', sessionId: 'older' },
  'cues/operator': { guestId: null, sessionId: 'active' },
  'cues/active/hearts/guest': {},
  'messages/message': { guestId: 'guest' },
  'sessions/active': {},
  'sessions/previous': {},
  'sessions/older': {},
  'sessions/active/queueEntries/record': {},
  'sessions/active/playedRecords/record': {},
  'playback/current': {},
  'operations/operation': {},
  'insertLocks/records': {},
  'catalogChunks/0': {},
  'images/image': {},
  'rateLimits/imports': {}
}

// boothId is the booth that the caller addresses. Every token is unexpired.
const CALLERS = {
  signedOut: { boothId: 'pro' },
  guest: { boothId: 'pro', uid: 'guest' },
  otherGuest: { boothId: 'pro', uid: 'other-guest' },
  staff: { boothId: 'pro', uid: 'staff', claims: { boothId: 'pro', role: 'staff' } },
  removedStaff: { boothId: 'pro', uid: 'removed-staff', claims: { boothId: 'pro', role: 'staff' } },
  downgradedStaff: { boothId: 'free', uid: 'staff', claims: { boothId: 'free', role: 'staff' } },
  owner: { boothId: 'pro', uid: 'owner', claims: { boothId: 'pro', role: 'owner' } },
  downgradedOwner: { boothId: 'free', uid: 'owner', claims: { boothId: 'free', role: 'owner' } },
  otherOwner: { boothId: 'pro', uid: 'other-owner', claims: { boothId: 'other', role: 'owner' } }
}

export const EVERYONE = Object.keys(CALLERS)
export const OWNERS = ['owner', 'downgradedOwner']
export const MEMBERS = ['staff', ...OWNERS]

// The SDK logs a warning for each denied write.
setLogLevel('error')

const environment = await initializeTestEnvironment({
  projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
  firestore: { rules: readFileSync('firestore.rules', 'utf8') }
})
afterAll(() => environment.cleanup())

await environment.withSecurityRulesDisabled(async (adminContext) => {
  const firestore = adminContext.firestore()
  const batch = firestore.batch().set(firestore.doc('booths/other/staffMembers/other-owner'), { role: 'owner', status: 'active' })
  for (const [boothId, plan] of Object.entries({ pro: 'pro', free: 'free', other: 'pro' })) {
    batch.set(firestore.doc(`booths/${boothId}`), { ...BOOTH, plan })
    for (const [path, fields] of Object.entries(DOCUMENTS_BY_PATH)) batch.set(firestore.doc(`booths/${boothId}/${path}`), fields)
  }
  await batch.commit()
})

const clients = Object.values(CALLERS).map(({ boothId, uid, claims }) => {
  const firestore = (uid ? environment.authenticatedContext(uid, claims) : environment.unauthenticatedContext()).firestore()
  return { firestore, boothId, boothPath: `booths/${boothId}` }
})

async function isRequestAllowed (request) {
  try {
    await request
    return true
  } catch (error) {
    if (error.code === 'permission-denied') return false
    throw error
  }
}

/** Runs sendRequest({ firestore, boothId, boothPath }) as every caller. Returns the names of those allowed, in the order of EVERYONE. */
export async function fetchAllowedCallers (sendRequest) {
  const results = await Promise.all(clients.map((client) => isRequestAllowed(sendRequest(client))))
  return EVERYONE.filter((_, callerIndex) => results[callerIndex])
}
