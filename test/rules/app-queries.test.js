// The queries that the two apps run. Rules judge a query by its filters, so each needs its own check.

import { expect, test } from 'vitest'

import {
  getMessagesQuery, getMostCuedQuery, getMutedGuestsQuery, getSessionCuesQuery, getSessionsQuery, getThreadsQuery, getTopGuestsQuery
} from '#booth/backend/night-queries.js'
import { getBoothPath, getQueueEntriesPath } from '#shared/documents/paths.js'

import { EVERYONE, fetchAllowedCallers, MEMBERS, OWNERS } from './rules-environment.js'

const CRATE_CHANGES = { filters: [['updatedAt', '>', new Date(0)]], order: [['updatedAt'], ['__name__']] }
const GUEST_DOCUMENTS = { filters: [['guestId', '==', 'guest']], order: [['createdAt', 'desc']] }

function createQueryGetter (collectionPath, constraints) {
  return (boothId) => ({ path: getBoothPath(boothId, collectionPath), ...constraints })
}

function runQuery ({ firestore, descriptor: { path, filters = [], order = [] } }) {
  const filteredQuery = filters.reduce((query, filter) => query.where(...filter), firestore.collection(path))
  return order.reduce((query, ordering) => query.orderBy(...ordering), filteredQuery).get()
}

test.each([
  ['the cues of the active session', (boothId) => getSessionCuesQuery({ boothId, sessionId: 'active' }), MEMBERS],
  ['the cues of the last session with a play', (boothId) => getSessionCuesQuery({ boothId, sessionId: 'previous' }), MEMBERS],
  ['the cues of an older session', (boothId) => getSessionCuesQuery({ boothId, sessionId: 'older' }), ['owner']],
  ['past sessions', getSessionsQuery, ['owner']],
  ['message threads', getThreadsQuery, MEMBERS],
  ['the messages of one thread', (boothId) => getMessagesQuery({ boothId, guestId: 'guest' }), ['guest', ...MEMBERS]],
  ['the most cued records', getMostCuedQuery, MEMBERS],
  ['the top guests', getTopGuestsQuery, MEMBERS],
  ['muted guests', getMutedGuestsQuery, MEMBERS],
  ['changed records', createQueryGetter('records', CRATE_CHANGES), MEMBERS],
  ['changed sets', createQueryGetter('sets', CRATE_CHANGES), MEMBERS],
  ['staff seats', createQueryGetter('staffMembers', { filters: [['status', 'in', ['invited', 'active']]] }), OWNERS],
  ['entitlements', createQueryGetter('entitlements'), OWNERS],
  ['the import history', createQueryGetter('imports', { order: [['createdAt', 'desc']] }), OWNERS],
  ['running imports', createQueryGetter('imports', { filters: [['status', 'in', ['pending', 'running']]] }), OWNERS],
  ['the items of an import', createQueryGetter('imports/import/itemChunks', { filters: [['listNames', 'array-contains', 'skipped']] }), OWNERS],
  ['the public queue', (boothId) => ({ path: getQueueEntriesPath({ boothId, sessionId: 'active' }) }), EVERYONE],
  ['the cues of one guest', createQueryGetter('cues', GUEST_DOCUMENTS), ['guest', 'owner']],
  ['the messages of one guest', createQueryGetter('messages', GUEST_DOCUMENTS), ['guest', ...MEMBERS]]
])('only the expected callers query %s', async (description, getDescriptor, expectedCallers) => {
  const callers = await fetchAllowedCallers(({ firestore, boothId }) => runQuery({ firestore, descriptor: getDescriptor(boothId) }))

  expect(callers).toEqual(expectedCallers)
})
