// Grants or revokes Pro for the booth of an owner, with the caller's Application Default Credentials.

import { parseArgs } from 'node:util'

import { initializeApp } from 'firebase-admin/app'
import { getAuth } from 'firebase-admin/auth'
import { getFirestore } from 'firebase-admin/firestore'
import { z } from 'zod'

import { getAccountRef } from '#functions/booths/accounts.js'
import { fetchDocument, fetchQueryDocuments } from '#functions/common/documents.js'
import { applyEntitlement } from '#functions/plans/apply-entitlement.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { PRODUCTS } from '#shared/plans/plans.js'
import { emailSchema } from '#shared/schemas/fields.js'

const USAGE = `Usage:
  node scripts/set-plan.js --project ID --email OWNER_EMAIL --grant ${Object.keys(PRODUCTS).join('|')} [--expires YYYY-MM-DD]
  node scripts/set-plan.js --project ID --email OWNER_EMAIL --revoke
A grant ends at 00:00 UTC on its --expires date. Without one it lasts until it is revoked.`

const STRING_OPTION = { type: 'string' }
const OPTIONS = { project: STRING_OPTION, email: STRING_OPTION, grant: STRING_OPTION, expires: STRING_OPTION, revoke: { type: 'boolean' } }

const optionsSchema = z.object({
  project: z.string().min(1),
  email: emailSchema,
  grant: z.enum(Object.keys(PRODUCTS)).optional(),
  expires: z.iso.date().transform(Date.parse).refine((expiresAtMs) => expiresAtMs > Date.now(), 'date is not in the future').optional(),
  revoke: z.boolean().default(false)
}).refine(({ grant, revoke }) => Boolean(grant) !== revoke, 'exactly one of --grant and --revoke is required')

function parseOptions () {
  const result = optionsSchema.safeParse(parseArgs({ options: OPTIONS }).values)
  if (!result.success) throw new Error(`${z.prettifyError(result.error)}\n\n${USAGE}`)
  return result.data
}

async function fetchOwnedBoothId ({ context, email }) {
  const { uid } = await context.auth.getUserByEmail(email)
  const account = await fetchDocument(context.firestore, getAccountRef({ context, uid }))
  if (account?.role !== 'owner') throw new Error(`email=${email} owns no booth`)
  return account.boothId
}

async function revokeEntitlements ({ context, boothId }) {
  const entitlements = await fetchQueryDocuments(context.firestore.collection(getBoothPath(boothId, 'entitlements')).where('active', '==', true))
  for (const { product } of entitlements) await applyEntitlement({ context, boothId, product, active: false, expiresAtMs: context.getNowMs() })
}

async function setPlan ({ project, email, grant, expires }) {
  const app = initializeApp({ projectId: project })
  const context = { firestore: getFirestore(app), auth: getAuth(app), getNowMs: Date.now }
  const boothId = await fetchOwnedBoothId({ context, email })

  if (grant) await applyEntitlement({ context, boothId, product: grant, active: true, expiresAtMs: expires })
  else await revokeEntitlements({ context, boothId })

  const booth = await fetchDocument(context.firestore, context.firestore.doc(getBoothPath(boothId)))
  console.log(`boothId=${boothId} (${booth.name}) is on plan=${booth.plan}`)
}

try {
  await setPlan(parseOptions())
} catch (error) {
  console.error(error.message)
  process.exitCode = 1
}
