import { applyEntitlement } from '#functions/plans/apply-entitlement.js'
import { getBoothPath } from '#shared/documents/paths.js'

import { createLocalAccountClient } from './local-clients.js'

const YEAR_MS = 365 * 24 * 60 * 60 * 1000

/** Creates an owner's account and their booth. Returns `{ boothId, qrSlug, ownerClient }`. */
export async function createLocalBooth ({ backend, email, name = 'Side B', type = 'venue', plan = 'free', language = 'en', timeZone = 'UTC' }) {
  const { context } = backend
  const ownerClient = await createLocalAccountClient({ backend, email })
  const { boothId } = await ownerClient.createBooth({ name, type, language, timeZone })
  await ownerClient.refreshToken()

  if (plan === 'pro') {
    const purchase = type === 'dj' ? { product: 'pro_dj_lifetime' } : { product: 'pro_yearly', expiresAtMs: context.getNowMs() + YEAR_MS }
    await applyEntitlement({ context, boothId, active: true, ...purchase })
  }

  const boothSnapshot = await context.firestore.doc(getBoothPath(boothId)).get()
  return { boothId, qrSlug: boothSnapshot.get('qrSlug'), ownerClient }
}
