import { expect, test } from 'vitest'

import { expireLocalEntitlement } from '#dev/functions/local-entitlement.js'
import { context, createAccountClient, fetchBoothCollection } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'

/** Returns the input of acceptStaffInvite for a new Pro venue that has invited email. */
async function createInvite (email) {
  const { boothId, ownerClient } = await createTestBooth({ plan: 'pro', name: 'Side B' })
  await ownerClient.inviteStaff({ inviteId: 'invite-1', email })
  return { boothId, inviteId: 'invite-1' }
}

async function fetchClaims (client) {
  const user = await context.auth.getUser(client.uid)
  return user.customClaims
}

test('fetchStaffInvites finds an invite whose email differs only in case', async () => {
  const inviteeClient = await createAccountClient()
  const invite = await createInvite(inviteeClient.email.toUpperCase())

  expect(await inviteeClient.fetchStaffInvites()).toEqual({ invites: [{ ...invite, boothName: 'Side B' }] })
})

test('fetchStaffInvites omits the invites to other emails', async () => {
  const accountClient = await createAccountClient()
  await createInvite('someone-else@cueslip.test')

  expect(await accountClient.fetchStaffInvites()).toEqual({ invites: [] })
})

test.each(['fetchStaffInvites', 'acceptStaffInvite'])('%s rejects with EMAIL_NOT_VERIFIED for an unverified email', async (functionName) => {
  const inviteeClient = await createAccountClient({ isEmailVerified: false })
  const invite = await createInvite(inviteeClient.email)

  await expect(inviteeClient[functionName](invite)).rejects.toMatchObject({ details: { code: 'EMAIL_NOT_VERIFIED' } })
})

test('acceptStaffInvite replaces the invite with an active membership', async () => {
  const inviteeClient = await createAccountClient()
  const invite = await createInvite(inviteeClient.email)

  await inviteeClient.acceptStaffInvite(invite)

  const members = await fetchBoothCollection(invite.boothId, 'staffMembers')
  expect(members.filter((member) => member.role === 'staff')).toMatchObject([{ id: inviteeClient.uid, status: 'active' }])
})

test('acceptStaffInvite sets the staff claims', async () => {
  const inviteeClient = await createAccountClient()
  const invite = await createInvite(inviteeClient.email)

  await inviteeClient.acceptStaffInvite(invite)

  expect(await fetchClaims(inviteeClient)).toEqual({ boothId: invite.boothId, role: 'staff' })
})

test('an acceptance that was interrupted before its claims can be found and repeated', async () => {
  const inviteeClient = await createAccountClient()
  const invite = await createInvite(inviteeClient.email)
  await inviteeClient.acceptStaffInvite(invite)
  await context.auth.setCustomUserClaims(inviteeClient.uid, null)

  const { invites } = await inviteeClient.fetchStaffInvites()
  await inviteeClient.acceptStaffInvite(invites[0])

  expect(await fetchClaims(inviteeClient)).toEqual({ boothId: invite.boothId, role: 'staff' })
})

test('acceptStaffInvite rejects with INVITE_NOT_FOUND for the invite to another email', async () => {
  const accountClient = await createAccountClient()
  const invite = await createInvite('someone-else@cueslip.test')

  await expect(accountClient.acceptStaffInvite(invite)).rejects.toMatchObject({ details: { code: 'INVITE_NOT_FOUND' } })
})

test('acceptStaffInvite rejects with ACCOUNT_HAS_BOOTH for the owner of another booth', async () => {
  const { ownerClient } = await createTestBooth()
  const invite = await createInvite(ownerClient.email)

  await expect(ownerClient.acceptStaffInvite(invite)).rejects.toMatchObject({ details: { code: 'ACCOUNT_HAS_BOOTH' } })
})

test('acceptStaffInvite rejects with STAFF_UNAVAILABLE after a downgrade', async () => {
  const inviteeClient = await createAccountClient()
  const invite = await createInvite(inviteeClient.email)
  await expireLocalEntitlement({ context, boothId: invite.boothId })

  await expect(inviteeClient.acceptStaffInvite(invite)).rejects.toMatchObject({ details: { code: 'STAFF_UNAVAILABLE' } })
})

test('acceptStaffInvite joins one booth when two invites are accepted concurrently', async () => {
  const inviteeClient = await createAccountClient()
  const invites = [await createInvite(inviteeClient.email), await createInvite(inviteeClient.email)]

  const results = await Promise.allSettled(invites.map(inviteeClient.acceptStaffInvite))

  expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected'])
})
