// The only writers of a booth's entitlements and plan.

import { fetchDocument, fetchQueryDocuments } from '#functions/common/documents.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'
import { PRODUCTS } from '#shared/plans/plans.js'

function isInEffect ({ entitlement, nowMs }) {
  return entitlement.active && (entitlement.expiresAt ?? Infinity) > nowMs
}

/** Stores entitlements, each inactive once it has expired, and derives `plan` and `proSource` from them. */
function writePlan ({ transaction, boothRef, entitlements, nowMs }) {
  for (const entitlement of entitlements) {
    const { product, expiresAt } = entitlement
    transaction.set(boothRef.collection('entitlements').doc(product), {
      boothId: boothRef.id, product, active: isInEffect({ entitlement, nowMs }), expiresAt: expiresAt === null ? null : new Date(expiresAt)
    })
  }
  const activeEntitlement = entitlements.find((entitlement) => isInEffect({ entitlement, nowMs }))
  transaction.update(boothRef, {
    plan: activeEntitlement ? 'pro' : 'free',
    proSource: activeEntitlement ? PRODUCTS[activeEntitlement.product].proSource : null
  })
}

/** Grants, renews or revokes product. A null expiresAtMs never expires. */
export async function applyEntitlement ({ context, boothId, product, active, expiresAtMs = null }) {
  const boothRef = context.firestore.doc(getBoothPath(boothId))
  await context.firestore.runTransaction(async (transaction) => {
    const booth = await fetchDocument(transaction, boothRef)
    if (!booth) throw createCodedError({ code: ERROR_CODES.BOOTH_NOT_FOUND, message: `boothId=${boothId} does not exist` })
    if (PRODUCTS[product]?.boothType !== booth.type) {
      throw createCodedError({ code: ERROR_CODES.PRODUCT_NOT_ALLOWED, message: `product=${product} is not sold to type=${booth.type}` })
    }

    const storedEntitlements = await fetchQueryDocuments(boothRef.collection('entitlements'), transaction)
    const entitlements = [{ product, active, expiresAt: expiresAtMs }, ...storedEntitlements.filter(({ id }) => id !== product)]
    writePlan({ transaction, boothRef, entitlements, nowMs: context.getNowMs() })
  })
}

/** Reads the entitlements again inside the transaction, so that a renewal made since the job's query is kept. */
async function refreshPlan ({ context, boothId }) {
  const boothRef = context.firestore.doc(getBoothPath(boothId))
  await context.firestore.runTransaction(async (transaction) => {
    const booth = await fetchDocument(transaction, boothRef)
    const entitlements = await fetchQueryDocuments(boothRef.collection('entitlements'), transaction)
    if (booth) writePlan({ transaction, boothRef, entitlements, nowMs: context.getNowMs() })
  })
}

/** A scheduled job that ends every entitlement whose `expiresAt` has passed. */
export async function expireEntitlements ({ context }) {
  const expiredEntitlements = await fetchQueryDocuments(
    context.firestore.collectionGroup('entitlements').where('active', '==', true).where('expiresAt', '<=', new Date(context.getNowMs()))
  )
  for (const { boothId } of expiredEntitlements) await refreshPlan({ context, boothId })
}
