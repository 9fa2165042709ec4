import { expect, test } from 'vitest'

import { expireLocalEntitlement } from '#dev/functions/local-entitlement.js'
import { addLocalStaff } from '#dev/functions/local-staff.js'
import { backend, context, fetchBoothDocument } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'

async function createVenueWithRemovedStaff () {
  const { boothId, ownerClient } = await createTestBooth({ plan: 'pro' })
  const staffClient = await addLocalStaff({ backend, ownerClient })
  await ownerClient.removeStaff({ inviteId: staffClient.inviteId })
  return { boothId, ownerClient, staffClient }
}

test('removeStaff deletes an open invite', async () => {
  const { boothId, ownerClient } = await createTestBooth({ plan: 'pro' })
  await ownerClient.inviteStaff({ inviteId: 'invite-1', email: 'mina@cueslip.test' })

  await ownerClient.removeStaff({ inviteId: 'invite-1' })

  expect(await fetchBoothDocument(boothId, 'staffMembers', 'invite-1')).toBeNull()
})

test('removeStaff ends a membership on a downgraded booth', async () => {
  const { boothId, ownerClient } = await createTestBooth({ plan: 'pro' })
  const staffClient = await addLocalStaff({ backend, ownerClient })
  await expireLocalEntitlement({ context, boothId })

  await ownerClient.removeStaff({ inviteId: staffClient.inviteId })

  expect(await fetchBoothDocument(boothId, 'staffMembers', staffClient.uid)).toMatchObject({ status: 'removed' })
})

test('removeStaff clears the claims of the member', async () => {
  const { staffClient } = await createVenueWithRemovedStaff()

  expect(await context.auth.getUser(staffClient.uid)).not.toHaveProperty('customClaims.boothId')
})

test('a retry of removeStaff keeps the claims of a booth that the member has created since', async () => {
  const { ownerClient, staffClient } = await createVenueWithRemovedStaff()
  const { boothId } = await staffClient.createBooth({ name: 'Side A', type: 'dj', language: 'en', timeZone: 'UTC' })

  await ownerClient.removeStaff({ inviteId: staffClient.inviteId })

  expect(await context.auth.getUser(staffClient.uid)).toMatchObject({ customClaims: { boothId, role: 'owner' } })
})

test('a removed member can accept a new invite', async () => {
  const { boothId, ownerClient, staffClient } = await createVenueWithRemovedStaff()
  await ownerClient.inviteStaff({ inviteId: 'second-invite', email: staffClient.email })

  await staffClient.acceptStaffInvite({ boothId, inviteId: 'second-invite' })

  expect(await fetchBoothDocument(boothId, 'staffMembers', staffClient.uid)).toMatchObject({ status: 'active' })
})

test('a removed member cannot accept their used invite again', async () => {
  const { boothId, staffClient } = await createVenueWithRemovedStaff()

  const request = staffClient.acceptStaffInvite({ boothId, inviteId: staffClient.inviteId })

  await expect(request).rejects.toMatchObject({ details: { code: 'INVITE_NOT_FOUND' } })
})
