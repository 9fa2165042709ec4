import { expect, test } from 'vitest'

import { addLocalStaff } from '#dev/functions/local-staff.js'
import { backend, context, createAccountClient, fetchBoothDocument } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'

const BOOTH_INPUT = { name: 'Side B', type: 'venue', language: 'ko', timeZone: 'Asia/Seoul' }

test('createBooth stores a closed booth on the free plan', async () => {
  const accountClient = await createAccountClient()

  const { boothId } = await accountClient.createBooth(BOOTH_INPUT)

  expect(await fetchBoothDocument(boothId)).toMatchObject({ ...BOOTH_INPUT, ownerId: accountClient.uid, plan: 'free', windowState: 'closed' })
})

test('createBooth sets the owner claims', async () => {
  const accountClient = await createAccountClient()

  const { boothId } = await accountClient.createBooth(BOOTH_INPUT)

  const user = await context.auth.getUser(accountClient.uid)
  expect(user.customClaims).toEqual({ boothId, role: 'owner' })
})

test('createBooth returns the same booth on a retry', async () => {
  const accountClient = await createAccountClient()
  const firstResponse = await accountClient.createBooth(BOOTH_INPUT)

  expect(await accountClient.createBooth(BOOTH_INPUT)).toEqual(firstResponse)
})

test('createBooth ignores a plan in its input', async () => {
  const accountClient = await createAccountClient()

  const { boothId } = await accountClient.createBooth({ ...BOOTH_INPUT, plan: 'pro' })

  expect(await fetchBoothDocument(boothId)).toMatchObject({ plan: 'free' })
})

test('createBooth rejects with ACCOUNT_HAS_BOOTH for a staff member', async () => {
  const { ownerClient } = await createTestBooth({ plan: 'pro' })
  const staffClient = await addLocalStaff({ backend, ownerClient })

  await expect(staffClient.createBooth(BOOTH_INPUT)).rejects.toMatchObject({ details: { code: 'ACCOUNT_HAS_BOOTH' } })
})
