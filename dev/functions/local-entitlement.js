import { applyEntitlement } from '#functions/plans/apply-entitlement.js'

const DAY_MS = 24 * 60 * 60 * 1000
const PERIODS_MS_BY_PRODUCT = { pro_monthly: 30 * DAY_MS, pro_yearly: 365 * DAY_MS }

/** Grants product for one billing period from now, as a store would. */
export function grantLocalEntitlement ({ context, boothId, product }) {
  const periodMs = PERIODS_MS_BY_PRODUCT[product]
  return applyEntitlement({ context, boothId, product, active: true, expiresAtMs: periodMs ? context.getNowMs() + periodMs : null })
}

/** Ends product now, which downgrades the booth. The default is the product of a venue from createLocalBooth. */
export function expireLocalEntitlement ({ context, boothId, product = 'pro_yearly' }) {
  return applyEntitlement({ context, boothId, product, active: false, expiresAtMs: context.getNowMs() })
}
