import { expect, test } from 'vitest'

import { getActiveBranding, getLatestEntitlement } from '#shared/plans/plans.js'

const BRANDING = { accentColor: '#2cc5c9', tipUrl: 'https://pay.example/side-b' }

test('getActiveBranding returns the stored values on Pro', () => {
  expect(getActiveBranding({ ...BRANDING, plan: 'pro' })).toEqual(BRANDING)
})

test('getActiveBranding suspends the stored values on the free plan', () => {
  expect(getActiveBranding({ ...BRANDING, plan: 'free' })).toEqual({ accentColor: null, tipUrl: null })
})

test('getLatestEntitlement prefers an active entitlement', () => {
  const activeEntitlement = { active: true, expiresAt: null }

  expect(getLatestEntitlement([{ active: false, expiresAt: 2000 }, activeEntitlement])).toBe(activeEntitlement)
})

test('getLatestEntitlement falls back to the entitlement that ended last', () => {
  expect(getLatestEntitlement([{ active: false, expiresAt: 1000 }, { active: false, expiresAt: 2000 }])).toMatchObject({ expiresAt: 2000 })
})
