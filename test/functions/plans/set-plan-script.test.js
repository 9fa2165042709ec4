import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

import { expect, test } from 'vitest'

import { context, fetchBoothDocument } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'

/** The script inherits this process's emulator addresses. */
function runSetPlan ({ ownerClient, args }) {
  const { projectId } = context.auth.app.options
  return promisify(execFile)(process.execPath, ['scripts/set-plan.js', '--project', projectId, '--email', ownerClient.email, ...args])
}

test('set-plan --grant stores an entitlement that ends on --expires', async () => {
  const { boothId, ownerClient } = await createTestBooth()

  await runSetPlan({ ownerClient, args: ['--grant', 'pro_yearly', '--expires', '2099-01-31'] })

  expect(await fetchBoothDocument(boothId, 'entitlements', 'pro_yearly')).toMatchObject({ active: true, expiresAt: Date.UTC(2099, 0, 31) })
})

test('set-plan --revoke puts the booth on the free plan', async () => {
  const { boothId, ownerClient } = await createTestBooth({ plan: 'pro' })

  await runSetPlan({ ownerClient, args: ['--revoke'] })

  expect(await fetchBoothDocument(boothId)).toMatchObject({ plan: 'free' })
})

test('set-plan exits with its usage when neither --grant nor --revoke is given', async () => {
  const { ownerClient } = await createTestBooth()

  await expect(runSetPlan({ ownerClient, args: [] })).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining('Usage:') })
})
