// Loads the code that the first paint does not need.

import { retryRequest } from './retry-request.js'

const MIN_RELOAD_INTERVAL_MS = 10_000

/** Never resolves, so that whatever awaits the module keeps its loading state until the page is replaced. */
async function reloadWhenReachable () {
  await new Promise((resolve) => setTimeout(resolve, MIN_RELOAD_INTERVAL_MS - performance.now()))
  await retryRequest({ sendRequest: () => fetch('/', { method: 'HEAD', cache: 'no-store' }) })
  location.reload()
  return new Promise(() => {})
}

/**
 * Calls importModule. Browsers cache a failed import, and a new release renames every chunk, so the only
 * recovery from a failure is a reload. The address and the stored drafts survive it.
 */
export function loadModule (importModule) {
  return importModule().catch((error) => {
    console.error(error)
    return reloadWhenReachable()
  })
}

export function loadDeferredModule () {
  return loadModule(() => import('#guest/deferred.js'))
}
