// A booth as schemaVersion 1 stored it, in the middle of a night and an import. Never edit the fixture: a release
// that changes the format must still pass these tests, through a migration if it needs one.

import { beforeEach, expect, test } from 'vitest'

import { createCallableClient, createLocalGuestClient } from '#dev/functions/local-clients.js'
import { loadGuestPage } from '#functions/guest-server/load-guest-page.js'
import { getBoothPath } from '#shared/documents/paths.js'
import fixture from '#test/fixtures/firestore-v1.json'
import { backend, clock, context, fetchBoothDocument } from '#test/support/backend.js'
import { startGuestServer } from '#test/support/guest-server.js'
import { fetchRecordTitles, runImportJobs } from '#test/support/imports.js'

import { buildGuestPage } from '../../../scripts/build-guest-page.js'

const { boothId, qrPath } = fixture

function createMemberClient ({ uid, role }) {
  return createCallableClient({ backend, getAuth: () => ({ uid, token: { email: `${role}@cueslip.test`, boothId, role } }) })
}

function decodeValue (value) {
  if (value?.timestampMs) return new Date(value.timestampMs)
  return value?.bytesBase64 ? Buffer.from(value.bytesBase64, 'base64') : value
}

const ownerClient = createMemberClient({ uid: fixture.ownerId, role: 'owner' })
const staffClient = createMemberClient({ uid: fixture.staffId, role: 'staff' })

beforeEach(async () => {
  clock.setNowMs(fixture.savedAtMs)
  await context.firestore.recursiveDelete(context.firestore.doc(getBoothPath(boothId)))
  const batch = context.firestore.batch()
  for (const [path, fields] of Object.entries(fixture.documents)) {
    batch.set(context.firestore.doc(path), Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, decodeValue(value)])))
  }
  await batch.commit()
})

test('its printed QR code opens the guest page with the open set', async () => {
  const directory = 'build/guest-stored-formats'
  await buildGuestPage({ outputDirectory: directory })
  const { fetchPageData } = await startGuestServer({ guestPage: loadGuestPage({ directory, firebaseConfig: {} }) })

  expect((await fetchPageData(qrPath)).catalog.rows).toHaveLength(3)
})

test('its stored catalog is served', async () => {
  const { fetchJson } = await startGuestServer()
  const { qrSlug } = await fetchBoothDocument(boothId)

  expect((await fetchJson(`/api/${qrSlug}/track-titles`)).trackTitles).toEqual([['Opening'], ['Opening'], ['Opening']])
})

test('its guest is still at the cap', async () => {
  const request = createLocalGuestClient({ backend, uid: 'guest' }).createCue({ boothId, cueId: 'new', recordId: 'third', nickname: 'Mina' })

  await expect(request).rejects.toMatchObject({ details: { code: 'CAP_REACHED' } })
})

test('its staff can finish the night, which adds to the stored totals', async () => {
  await staffClient.playCue({ cueId: 'waiting' })
  await staffClient.endSession({ sessionId: (await fetchBoothDocument(boothId)).activeSessionId })

  expect(await fetchBoothDocument(boothId, 'aggregates', 'allTime')).toMatchObject({ sessionCount: 2, playedCount: 3, heartCount: 1 })
})

test('deleting one of its records passes that record’s waiting cue', async () => {
  await ownerClient.deleteRecords({ operationId: 'delete', recordIds: ['second'] })

  expect(await fetchBoothDocument(boothId, 'cues', 'waiting')).toMatchObject({ status: 'passed' })
})

test('its unfinished import completes', async () => {
  await runImportJobs(boothId)

  expect(await fetchRecordTitles(boothId)).toContain('Ege Bamyasi')
})
