import { describe, expect, test } from 'vitest'

import { LANGUAGES } from '#shared/locales/languages.js'
import { MAX_CAP_PER_GUEST } from '#shared/schemas/booth.js'
import { MAX_BYTES_PER_GRAPHEME, TEXT_LIMITS } from '#shared/text/text-limits.js'

import { DOCUMENTS_BY_PATH, fetchAllowedCallers, OWNERS } from './rules-environment.js'

function fetchAllowedUpdaters ({ path = '', fields }) {
  return fetchAllowedCallers(({ firestore, boothPath }) => firestore.doc(`${boothPath}/${path}`).update(fields))
}

describe.each(['', ...Object.keys(DOCUMENTS_BY_PATH)])('booths/{boothId}/%s', (path) => {
  test('no client creates a document in its collection', async () => {
    const createSibling = ({ firestore, boothPath }) => firestore.doc(`${boothPath}/${path}`).parent.doc('other-guest').set(DOCUMENTS_BY_PATH[path] ?? {})

    expect(await fetchAllowedCallers(createSibling)).toEqual([])
  })

  test('no client adds a field', async () => {
    expect(await fetchAllowedUpdaters({ path, fields: { cueCount: 99 } })).toEqual([])
  })

  test('no client deletes it', async () => {
    expect(await fetchAllowedCallers(({ firestore, boothPath }) => firestore.doc(`${boothPath}/${path}`).delete())).toEqual([])
  })
})

test.each([
  { name: '사이드 비' },
  ...LANGUAGES.map((language) => ({ language })),
  { capPerGuest: 1 },
  { capPerGuest: MAX_CAP_PER_GUEST },
  { capPerGuest: null },
  { isNoRepeatsEnabled: true },
  { isQuietRoom: true }
])('only its owner updates a booth with %j', async (fields) => {
  expect(await fetchAllowedUpdaters({ fields })).toEqual(OWNERS)
})

test.each([
  { plan: 'unlimited' },
  { proSource: 'lifetime' },
  { type: 'dj' },
  { ownerId: 'staff' },
  { accentColor: '#2cc5c9' },
  { tipUrl: 'https://pay.example' },
  { qrSlug: 'another-slug' },
  { windowState: 'open' },
  { lastPlayedSessionId: 'older' },
  { name: 'Side A', type: 'dj' }
])('no client updates a booth with the server-owned %j', async (fields) => {
  expect(await fetchAllowedUpdaters({ fields })).toEqual([])
})

test.each([
  ['a blank name', { name: '  ' }],
  ['a name over the byte limit', { name: 'x'.repeat(TEXT_LIMITS.boothName * MAX_BYTES_PER_GRAPHEME + 1) }],
  ['an unknown language', { language: 'fr' }],
  ['a cap of 0', { capPerGuest: 0 }],
  ['a cap over MAX_CAP_PER_GUEST', { capPerGuest: MAX_CAP_PER_GUEST + 1 }],
  ['a fractional cap', { capPerGuest: 1.5 }],
  ['a flag that is not a boolean', { isQuietRoom: 'yes' }]
])('no client updates a booth with %s', async (description, fields) => {
  expect(await fetchAllowedUpdaters({ fields })).toEqual([])
})

test('only that guest updates their nickname', async () => {
  expect(await fetchAllowedUpdaters({ path: 'guests/guest', fields: { nickname: '구석자리' } })).toEqual(['guest'])
})

test.each([
  ['guests/guest', { nickname: ' ' }],
  ['guests/guest', { badges: ['firstSpin'] }],
  ['guests/guest', { cueCountSession: 0 }],
  ['guests/guest', { isMuted: false }],
  ['staffMembers/staff', { role: 'owner' }],
  ['staffMembers/removed-staff', { status: 'active' }],
  ['entitlements/pro_yearly', { active: true }],
  ['planUsage/imports', { appleImportCount: 0 }],
  ['cues/active', { hearts: 10 }],
  ['sessions/active/queueEntries/record', { order: 0 }]
])('no client updates %s with %j', async (path, fields) => {
  expect(await fetchAllowedUpdaters({ path, fields })).toEqual([])
})
