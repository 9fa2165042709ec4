// A store with fixed products. Set `outcome` to 'purchased', 'pending', 'cancelled' or 'failed' to command purchases.

import { httpsCallable } from 'firebase/functions'

import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'
import { rethrowCodedError } from '#shared/retry/firebase-error.js'

const STORE_PRODUCTS = [
  { productId: 'pro_yearly', priceText: '$149' },
  { productId: 'pro_monthly', priceText: '$15' },
  { productId: 'pro_dj_lifetime', priceText: '$79' }
]

export function createFakeBilling ({ firebase }) {
  const listeners = new Set()
  let pendingProductId = null

  async function writeEntitlement (entitlement) {
    await httpsCallable(firebase.functions, 'applyFakePurchase')(entitlement).catch(rethrowCodedError)
    billing.ownedProductId = entitlement.active ? entitlement.product : null
    listeners.forEach((onChange) => onChange(entitlement))
  }

  const billing = {
    outcome: 'purchased',
    isStoreReachable: true,
    /** The purchase that restore finds. */
    ownedProductId: null,

    async getProducts () {
      if (!billing.isStoreReachable) throw createCodedError({ code: ERROR_CODES.NETWORK_UNAVAILABLE, message: 'isStoreReachable=false' })
      return STORE_PRODUCTS
    },

    async purchase (productId) {
      const { outcome } = billing
      if (outcome === 'failed') throw createCodedError({ code: ERROR_CODES.PURCHASE_FAILED, message: `productId=${productId} was declined` })
      if (outcome === 'pending') pendingProductId = productId
      if (outcome === 'purchased') await writeEntitlement({ product: productId, active: true })
      return { status: outcome }
    },

    async restore () {
      if (!billing.ownedProductId) return { status: 'notFound' }
      await writeEntitlement({ product: billing.ownedProductId, active: true })
      return { status: 'restored' }
    },

    onEntitlementChange (onChange) {
      listeners.add(onChange)
      return () => { listeners.delete(onChange) }
    },

    approvePendingPurchase: () => writeEntitlement({ product: pendingProductId, active: true }),
    expireEntitlement: (productId = billing.ownedProductId) => writeEntitlement({ product: productId, active: false })
  }
  return billing
}
