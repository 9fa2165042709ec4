// The app's side of the Billing interface:
//   getProducts() resolves `[{ productId, priceText }]`, with the price as the store formats it.
//   purchase(productId) resolves `{ status: 'purchased' | 'pending' | 'cancelled' }`, or rejects.
//   restore() resolves `{ status: 'restored' | 'notFound' }`, or rejects.
//   onEntitlementChange(callback) reports `{ product, active }`, and returns an unsubscribe function.
// None of these results grants Pro. The server does, and the booth document tells the app.

import { useEffect, useState } from 'react'
import { useDispatch } from 'react-redux'

import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useServices } from '#booth/hooks/use-services.js'
import { purchaseDeferred, purchaseSettled } from '#booth/store/upgrade.js'

/** Returns `{ purchaseProduct, restorePurchase, lastStatus, isPending, error }`. One request runs at a time. */
export function usePurchase () {
  const dispatch = useDispatch()
  const { billing } = useServices().adapters
  const [lastStatus, setLastStatus] = useState(null)

  const [runRequest, requestStatus] = useAsyncAction(async (sendRequest) => {
    setLastStatus(null)
    const { status } = await sendRequest()
    if (status === 'pending') dispatch(purchaseDeferred())
    setLastStatus(status)
  }, { hasInlineError: true })

  return {
    purchaseProduct: (productId) => runRequest(() => billing.purchase(productId)),
    restorePurchase: () => runRequest(() => billing.restore()),
    lastStatus,
    ...requestStatus
  }
}

/** Ends the pending state of a purchase when the store settles it. */
export function usePurchaseSettlement () {
  const dispatch = useDispatch()
  const { billing } = useServices().adapters
  useEffect(() => billing?.onEntitlementChange(() => dispatch(purchaseSettled())), [billing, dispatch])
}
