import { expect, test } from 'vitest'

import { DOCUMENTS_BY_PATH, EVERYONE, fetchAllowedCallers, MEMBERS, OWNERS } from './rules-environment.js'

const READERS_BY_DOCUMENT = {
  'staffMembers/staff': ['staff', 'downgradedStaff', ...OWNERS],
  'staffMembers/removed-staff': ['removedStaff', ...OWNERS],
  'staffMembers/owner': OWNERS,
  'staffMembers/invite': OWNERS,
  'entitlements/pro_yearly': OWNERS,
  'planUsage/imports': OWNERS,
  'imports/import': OWNERS,
  'imports/import/itemChunks/0': OWNERS,
  'importJobs/import': [],
  'records/record': MEMBERS,
  'sets/set': MEMBERS,
  'recordStats/record': MEMBERS,
  'aggregates/allTime': ['owner'],
  'guests/guest': ['guest', ...MEMBERS],
  'cues/active': ['guest', ...MEMBERS],
  'cues/previous': ['guest', ...MEMBERS],
  'cues/older': ['guest', 'owner'],
  'cues/operator': MEMBERS,
  'cues/active/hearts/guest': ['guest'],
  'messages/message': ['guest', ...MEMBERS],
  'sessions/active': MEMBERS,
  'sessions/previous': MEMBERS,
  'sessions/older': ['owner'],
  'sessions/active/queueEntries/record': EVERYONE,
  'sessions/active/playedRecords/record': [],
  'playback/current': EVERYONE,
  'operations/operation': [],
  'insertLocks/records': [],
  'catalogChunks/0': [],
  'images/image': [],
  'rateLimits/imports': []
}

// No client lists a collection that is absent here.
const LISTERS_BY_COLLECTION = {
  staffMembers: OWNERS,
  entitlements: OWNERS,
  planUsage: OWNERS,
  imports: OWNERS,
  'imports/import/itemChunks': OWNERS,
  records: MEMBERS,
  sets: MEMBERS,
  recordStats: MEMBERS,
  guests: MEMBERS,
  messages: MEMBERS,
  aggregates: ['owner'],
  cues: ['owner'],
  sessions: ['owner'],
  'sessions/active/queueEntries': EVERYONE
}

const DOCUMENT_PATHS = Object.keys(DOCUMENTS_BY_PATH)
const COLLECTION_PATHS = [...new Set(DOCUMENT_PATHS.map((path) => path.slice(0, path.lastIndexOf('/'))))]

test('anyone with its id reads the booth document', async () => {
  expect(await fetchAllowedCallers(({ firestore, boothPath }) => firestore.doc(boothPath).get())).toEqual(EVERYONE)
})

test.each(DOCUMENT_PATHS)('only the expected callers read %s', async (path) => {
  const readers = await fetchAllowedCallers(({ firestore, boothPath }) => firestore.doc(`${boothPath}/${path}`).get())

  expect(readers).toEqual(READERS_BY_DOCUMENT[path])
})

test.each(COLLECTION_PATHS)('only the expected callers list %s', async (path) => {
  const listers = await fetchAllowedCallers(({ firestore, boothPath }) => firestore.collection(`${boothPath}/${path}`).get())

  expect(listers).toEqual(LISTERS_BY_COLLECTION[path] ?? [])
})

test('no client lists the booths', async () => {
  expect(await fetchAllowedCallers(({ firestore }) => firestore.collection('booths').get())).toEqual([])
})

test.each(['accounts/owner', 'boothDeletions/pro'])('no client reads the top-level %s', async (path) => {
  expect(await fetchAllowedCallers(({ firestore }) => firestore.doc(path).get())).toEqual([])
})

test.each(['staffMembers', 'cues', 'messages', 'queueEntries'])('no client queries %s across booths', async (collectionId) => {
  expect(await fetchAllowedCallers(({ firestore }) => firestore.collectionGroup(collectionId).get())).toEqual([])
})
