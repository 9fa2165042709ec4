import { expect, test } from 'vitest'

import { applyEntitlement, expireEntitlements } from '#functions/plans/apply-entitlement.js'
import { clock, context, fetchBoothDocument } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'

const DAY_MS = 24 * 60 * 60 * 1000

function grantProduct ({ boothId, product = 'pro_monthly', durationMs = DAY_MS }) {
  return applyEntitlement({ context, boothId, product, active: true, expiresAtMs: clock.getNowMs() + durationMs })
}

async function runExpiryAfter (durationMs) {
  clock.advanceByMs(durationMs)
  await expireEntitlements({ context })
}

test.each([
  { type: 'venue', product: 'pro_monthly', proSource: 'subscription' },
  { type: 'venue', product: 'pro_yearly', proSource: 'subscription' },
  { type: 'dj', product: 'pro_dj_lifetime', proSource: 'lifetime' }
])('applyEntitlement puts type=$type on Pro with product=$product', async ({ type, product, proSource }) => {
  const { boothId } = await createTestBooth({ type })

  await grantProduct({ boothId, product })

  expect(await fetchBoothDocument(boothId)).toMatchObject({ plan: 'pro', proSource })
})

test.each([
  { type: 'venue', product: 'pro_dj_lifetime' },
  { type: 'dj', product: 'pro_monthly' },
  { type: 'venue', product: 'pro_weekly' }
])('applyEntitlement rejects product=$product for type=$type', async ({ type, product }) => {
  const { boothId } = await createTestBooth({ type })

  await expect(grantProduct({ boothId, product })).rejects.toMatchObject({ details: { code: 'PRODUCT_NOT_ALLOWED' } })
})

test('applyEntitlement grants nothing for an entitlement that has already expired', async () => {
  const { boothId } = await createTestBooth()

  await grantProduct({ boothId, durationMs: -1 })

  expect(await fetchBoothDocument(boothId)).toMatchObject({ plan: 'free' })
})

test('expireEntitlements ends Pro at expiresAt', async () => {
  const { boothId } = await createTestBooth()
  await grantProduct({ boothId, durationMs: DAY_MS })

  await runExpiryAfter(DAY_MS)

  expect(await fetchBoothDocument(boothId)).toMatchObject({ plan: 'free', proSource: null })
  expect(await fetchBoothDocument(boothId, 'entitlements', 'pro_monthly')).toMatchObject({ active: false })
})

test('expireEntitlements keeps a renewed entitlement', async () => {
  const { boothId } = await createTestBooth()
  await grantProduct({ boothId, durationMs: DAY_MS })
  await grantProduct({ boothId, durationMs: 30 * DAY_MS })

  await runExpiryAfter(DAY_MS)

  expect(await fetchBoothDocument(boothId)).toMatchObject({ plan: 'pro' })
})

test('expireEntitlements keeps Pro while another product is active', async () => {
  const { boothId } = await createTestBooth()
  await grantProduct({ boothId, product: 'pro_monthly', durationMs: DAY_MS })
  await grantProduct({ boothId, product: 'pro_yearly', durationMs: 365 * DAY_MS })

  await runExpiryAfter(DAY_MS)

  expect(await fetchBoothDocument(boothId)).toMatchObject({ plan: 'pro' })
})

test('expireEntitlements never ends a lifetime purchase', async () => {
  const { boothId } = await createTestBooth({ type: 'dj', plan: 'pro' })

  await runExpiryAfter(36_500 * DAY_MS)

  expect(await fetchBoothDocument(boothId)).toMatchObject({ plan: 'pro' })
})
