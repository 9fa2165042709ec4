import { expect, test, vi } from 'vitest'

import { addLocalStaff } from '#dev/functions/local-staff.js'
import { deleteBooth, LATE_WRITE_WINDOW_MS, resumeBoothDeletions } from '#functions/booths/booth-deletion.js'
import { MAX_SIGN_IN_AGE_MS } from '#functions/booths/delete-account.js'
import { fetchQueryDocuments } from '#functions/common/documents.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { backend, clock, context, createAccountClient, fetchBoothCollection, fetchBoothDocument } from '#test/support/backend.js'
import { createOpenBooth, createTestBooth, insertRecords } from '#test/support/booths.js'
import { cueRecord } from '#test/support/cues.js'

const { auth, firestore } = context

async function fetchCollectionIds (boothId) {
  const collections = await firestore.doc(getBoothPath(boothId)).listCollections()
  return collections.map((collection) => collection.id)
}

async function createStaffedVenue () {
  const booth = await createTestBooth({ plan: 'pro' })
  return { ...booth, staffClient: await addLocalStaff({ backend, ownerClient: booth.ownerClient }) }
}

test('deleteAccount by an owner deletes every document and image of the booth', async () => {
  const { boothId, ownerClient, recordIds } = await createOpenBooth({ plan: 'pro', recordCount: 1 })
  await cueRecord({ boothId, recordId: recordIds[0] })
  await firestore.doc(getBoothPath(boothId, 'images', 'image-1')).set({ purpose: 'cover', bytes: Buffer.alloc(8) })

  await ownerClient.deleteAccount()

  expect(await fetchBoothDocument(boothId)).toBeNull()
  expect(await fetchCollectionIds(boothId)).toEqual([])
})

test('deleteAccount by an owner keeps other booths', async () => {
  const { ownerClient } = await createTestBooth()
  const otherBooth = await createTestBooth({ recordCount: 1 })

  await ownerClient.deleteAccount()

  expect(await fetchBoothCollection(otherBooth.boothId, 'records')).toHaveLength(1)
})

test.each(['ownerClient', 'staffClient'])('deleteAccount by %s deletes their user', async (clientName) => {
  const { [clientName]: client } = await createStaffedVenue()

  await client.deleteAccount()

  await expect(auth.getUser(client.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' })
})

test.each(['ownerClient', 'staffClient'])('deleteAccount by %s succeeds on a retry', async (clientName) => {
  const { [clientName]: client } = await createStaffedVenue()
  await client.deleteAccount()

  await expect(client.deleteAccount()).resolves.toBeNull()
})

test('deleteAccount by an owner leaves staff with a user that belongs to no booth', async () => {
  const { boothId, ownerClient, staffClient } = await createStaffedVenue()

  await ownerClient.deleteAccount()

  expect(await auth.getUser(staffClient.uid)).not.toHaveProperty('customClaims.boothId')
  expect(await fetchQueryDocuments(firestore.collection('accounts').where('boothId', '==', boothId))).toEqual([])
})

test('deleteAccount by staff frees their seat', async () => {
  const { boothId, staffClient } = await createStaffedVenue()

  await staffClient.deleteAccount()

  expect(await fetchBoothCollection(boothId, 'staffMembers')).toMatchObject([{ role: 'owner' }])
})

test('deleteAccount rejects with REAUTHENTICATION_REQUIRED after MAX_SIGN_IN_AGE_MS', async () => {
  const { ownerClient } = await createTestBooth()

  clock.advanceByMs(MAX_SIGN_IN_AGE_MS + 1)

  await expect(ownerClient.deleteAccount()).rejects.toMatchObject({ details: { code: 'REAUTHENTICATION_REQUIRED' } })
})

test('createBooth rejects the unexpired token of a deleted user', async () => {
  const accountClient = await createAccountClient()
  await accountClient.deleteAccount()

  const request = accountClient.createBooth({ name: 'Side B', type: 'venue', language: 'en', timeZone: 'UTC' })

  await expect(request).rejects.toMatchObject({ details: { code: 'UNAUTHENTICATED' } })
})

test.each([
  { service: auth, methodName: 'deleteUser' },
  { service: firestore, methodName: 'recursiveDelete' }
])('resumeBoothDeletions finishes a deletion that failed in $methodName', async ({ service, methodName }) => {
  const { boothId, ownerClient } = await createTestBooth({ recordCount: 2 })
  vi.spyOn(service, methodName).mockRejectedValueOnce(new Error('interrupted'))
  await expect(deleteBooth({ context, boothId })).rejects.toThrow('interrupted')

  await resumeBoothDeletions({ context })

  expect(await fetchCollectionIds(boothId)).toEqual([])
  await expect(auth.getUser(ownerClient.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' })
})

test('resumeBoothDeletions deletes what a running function wrote after the deletion', async () => {
  const { boothId, ownerClient } = await createTestBooth()
  await ownerClient.deleteAccount()
  await resumeBoothDeletions({ context })
  await insertRecords({ boothId, records: [{ artist: 'Sade', title: 'Promise' }] })

  await resumeBoothDeletions({ context })

  expect(await fetchCollectionIds(boothId)).toEqual([])
})

test('resumeBoothDeletions deletes its marker after LATE_WRITE_WINDOW_MS', async () => {
  const { ownerClient } = await createTestBooth()
  await ownerClient.deleteAccount()
  clock.advanceByMs(LATE_WRITE_WINDOW_MS + 1)

  await resumeBoothDeletions({ context })

  expect(await fetchQueryDocuments(firestore.collection('boothDeletions'))).toEqual([])
})
