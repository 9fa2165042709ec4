// The plan table. Clients read it to explain a limit; the server reads it to enforce one.

export const PLAN_LIMITS = Object.freeze({
  free: { recordCount: 50, setCount: 3, appleImportCount: 1 },
  pro: { recordCount: Infinity, setCount: Infinity, appleImportCount: Infinity }
})

export const MAX_STAFF_COUNT = 5

export const PRODUCTS = Object.freeze({
  pro_yearly: { boothType: 'venue', proSource: 'subscription' },
  pro_monthly: { boothType: 'venue', proSource: 'subscription' },
  pro_dj_lifetime: { boothType: 'dj', proSource: 'lifetime' }
})

export function isProBooth (booth) {
  return booth.plan === 'pro'
}

export function getPlanLimits (booth) {
  return PLAN_LIMITS[booth.plan]
}

/** Staff accounts and ticket printing need a venue on Pro. */
export function hasVenueFeatures (booth) {
  return isProBooth(booth) && booth.type === 'venue'
}

/** Returns the accent color and tip link in effect. A downgrade suspends both without erasing them. */
export function getActiveBranding (booth) {
  return isProBooth(booth) ? { accentColor: booth.accentColor, tipUrl: booth.tipUrl } : { accentColor: null, tipUrl: null }
}

/** Returns the active entitlement, else the one that ended last, else null. */
export function getLatestEntitlement (entitlements) {
  const latestFirst = [...entitlements].sort((first, second) => (second.expiresAt ?? 0) - (first.expiresAt ?? 0))
  return latestFirst.find((entitlement) => entitlement.active) ?? latestFirst[0] ?? null
}
