import { expect, test } from 'vitest'

import { addLocalStaff } from '#dev/functions/local-staff.js'
import { MAX_STAFF_COUNT } from '#shared/plans/plans.js'
import { backend, fetchBoothCollection, fetchBoothDocument } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'

function createInvite (index) {
  return { inviteId: `invite-${index}`, email: `staff-${index}@cueslip.test` }
}

async function createVenueWithInvites (inviteCount) {
  const booth = await createTestBooth({ plan: 'pro' })
  for (let index = 0; index < inviteCount; index++) await booth.ownerClient.inviteStaff(createInvite(index))
  return booth
}

async function fetchOpenInvites (boothId) {
  const members = await fetchBoothCollection(boothId, 'staffMembers')
  return members.filter((member) => member.status === 'invited')
}

test('inviteStaff stores an open invite with the email in lowercase', async () => {
  const { boothId, ownerClient } = await createVenueWithInvites(0)

  await ownerClient.inviteStaff({ inviteId: 'invite-1', email: ' Mina@Cueslip.test ' })

  expect(await fetchBoothDocument(boothId, 'staffMembers', 'invite-1')).toMatchObject({ invitedEmail: 'mina@cueslip.test', role: 'staff', status: 'invited' })
})

test.each([
  { type: 'venue', plan: 'free' },
  { type: 'dj', plan: 'pro' }
])('inviteStaff rejects with STAFF_UNAVAILABLE for type=$type on plan=$plan', async (boothOptions) => {
  const { ownerClient } = await createTestBooth(boothOptions)

  await expect(ownerClient.inviteStaff(createInvite(0))).rejects.toMatchObject({ details: { code: 'STAFF_UNAVAILABLE' } })
})

test('inviteStaff counts active staff and open invites toward MAX_STAFF_COUNT', async () => {
  const { ownerClient } = await createVenueWithInvites(MAX_STAFF_COUNT - 1)
  await addLocalStaff({ backend, ownerClient })

  await expect(ownerClient.inviteStaff(createInvite(MAX_STAFF_COUNT))).rejects.toMatchObject({ details: { code: 'STAFF_LIMIT_REACHED' } })
})

test('inviteStaff gives the last seat to one of three concurrent invites', async () => {
  const { boothId, ownerClient } = await createVenueWithInvites(MAX_STAFF_COUNT - 1)

  await Promise.allSettled([10, 11, 12].map((index) => ownerClient.inviteStaff(createInvite(index))))

  expect(await fetchOpenInvites(boothId)).toHaveLength(MAX_STAFF_COUNT)
})

test('inviteStaff accepts a retry of the invite that took the last seat', async () => {
  const { boothId, ownerClient } = await createVenueWithInvites(MAX_STAFF_COUNT)

  await ownerClient.inviteStaff(createInvite(MAX_STAFF_COUNT - 1))

  expect(await fetchOpenInvites(boothId)).toHaveLength(MAX_STAFF_COUNT)
})

test('inviteStaff rejects with ALREADY_INVITED for an email with an open invite', async () => {
  const { ownerClient } = await createVenueWithInvites(1)

  const request = ownerClient.inviteStaff({ ...createInvite(0), inviteId: 'another-invite' })

  await expect(request).rejects.toMatchObject({ details: { code: 'ALREADY_INVITED' } })
})

test('inviteStaff rejects with ID_CONFLICT when inviteId is the id of a membership', async () => {
  const { ownerClient } = await createVenueWithInvites(0)

  const request = ownerClient.inviteStaff({ ...createInvite(0), inviteId: ownerClient.uid })

  await expect(request).rejects.toMatchObject({ details: { code: 'ID_CONFLICT' } })
})
