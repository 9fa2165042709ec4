import { describe, expect, test } from 'vitest'

import { expireLocalEntitlement } from '#dev/functions/local-entitlement.js'
import { context, fetchBoothDocument } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'

describe.each([
  { functionName: 'setAccentColor', input: { accentColor: '#2cc5c9' } },
  { functionName: 'setTipUrl', input: { tipUrl: 'https://pay.example/side-b' } }
])('$functionName', ({ functionName, input }) => {
  test('stores a value that outlasts a downgrade', async () => {
    const { boothId, ownerClient } = await createTestBooth({ plan: 'pro' })

    await ownerClient[functionName](input)
    await expireLocalEntitlement({ context, boothId })

    expect(await fetchBoothDocument(boothId)).toMatchObject({ ...input, plan: 'free' })
  })

  test('rejects with PRO_REQUIRED on the free plan', async () => {
    const { ownerClient } = await createTestBooth()

    await expect(ownerClient[functionName](input)).rejects.toMatchObject({ details: { code: 'PRO_REQUIRED' } })
  })

  test('writes no other field of its input', async () => {
    const { boothId, ownerClient } = await createTestBooth({ type: 'dj', plan: 'pro' })

    await ownerClient[functionName]({ ...input, type: 'venue' })

    expect(await fetchBoothDocument(boothId)).toMatchObject({ type: 'dj' })
  })
})
