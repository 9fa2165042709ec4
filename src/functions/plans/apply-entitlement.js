// The only writer of a booth's plan.

import { fetchDocument, fetchQueryDocuments } from '#functions/common/documents.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'
import { PRODUCTS } from '#shared/plans/plans.js'

/** Stores the entitlement for product and derives `plan` and `proSource` from all of the booth's entitlements. */
export async function applyEntitlement ({ context, boothId, product, active, expiresAtMs = null }) {
  const boothRef = context.firestore.doc(getBoothPath(boothId))
  const entitlementsRef = boothRef.collection('entitlements')
  const isInEffect = (entitlement) => entitlement.active && (entitlement.expiresAt ?? Infinity) > context.getNowMs()

  await context.firestore.runTransaction(async (transaction) => {
    const booth = await fetchDocument(transaction, boothRef)
    if (!booth) throw createCodedError({ code: ERROR_CODES.BOOTH_NOT_FOUND, message: `boothId=${boothId} does not exist` })
    if (PRODUCTS[product]?.boothType !== booth.type) {
      throw createCodedError({ code: ERROR_CODES.PRODUCT_NOT_ALLOWED, message: `product=${product} is not sold to type=${booth.type}` })
    }

    const storedEntitlements = await fetchQueryDocuments(entitlementsRef, transaction)
    const entitlement = { boothId, product, active, expiresAt: expiresAtMs }
    const effectiveEntitlement = [entitlement, ...storedEntitlements.filter(({ id }) => id !== product)].find(isInEffect)

    transaction.set(entitlementsRef.doc(product), {
      ...entitlement, active: isInEffect(entitlement), expiresAt: expiresAtMs === null ? null : new Date(expiresAtMs)
    })
    transaction.update(boothRef, {
      plan: effectiveEntitlement ? 'pro' : 'free',
      proSource: effectiveEntitlement ? PRODUCTS[effectiveEntitlement.product].proSource : null
    })
  })
}
