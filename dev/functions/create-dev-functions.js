// Functions that only the dev server has. applyFakePurchase stands in for a store's server notification.

import { z } from 'zod'

import { createCallable } from '#functions/common/create-callable.js'

import { expireLocalEntitlement, grantLocalEntitlement } from './local-entitlement.js'

function applyFakePurchase ({ context, caller: { boothId }, input: { product, active } }) {
  return active ? grantLocalEntitlement({ context, boothId, product }) : expireLocalEntitlement({ context, boothId, product })
}

export function createDevFunctions ({ context }) {
  const definition = { access: 'owner', schema: z.object({ product: z.string(), active: z.boolean() }), handler: applyFakePurchase }
  return { applyFakePurchase: createCallable({ context, definition, secrets: [] }) }
}
