import { getBoothPath } from '#shared/documents/paths.js'

import { createLocalAccountClient } from './local-clients.js'
import { grantLocalEntitlement } from './local-entitlement.js'

/** Creates an owner's account and their booth. Returns `{ boothId, qrSlug, ownerClient }`. */
export async function createLocalBooth ({ backend, email, name = 'Side B', type = 'venue', plan = 'free', language = 'en', timeZone = 'UTC' }) {
  const { context } = backend
  const ownerClient = await createLocalAccountClient({ backend, email })
  const { boothId } = await ownerClient.createBooth({ name, type, language, timeZone })
  await ownerClient.refreshToken()
  if (plan === 'pro') await grantLocalEntitlement({ context, boothId, product: type === 'dj' ? 'pro_dj_lifetime' : 'pro_yearly' })

  const boothSnapshot = await context.firestore.doc(getBoothPath(boothId)).get()
  return { boothId, qrSlug: boothSnapshot.get('qrSlug'), ownerClient }
}
