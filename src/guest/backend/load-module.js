// Loads the code that the first paint does not need.

import { retryRequest } from './retry-request.js'

const MIN_RELOAD_INTERVAL_MS = 10_000

const retryListeners = []
let retryingCount = 0
let deferredModulePromise

function changeRetryingCount (difference) {
  retryingCount += difference
  for (const onChange of retryListeners) onChange(retryingCount > 0)
}

/** Calls onChange(isRetrying) when a module has failed to load, and when it has loaded after all. */
export function subscribeToModuleRetries (onChange) {
  retryListeners.push(onChange)
}

// An import that fails although the server answers needs a reload: either the browser has cached the failure, or a new
// release has renamed the chunk. The address and the stored drafts survive a reload.
async function retryImport (importModule) {
  await fetch('/', { method: 'HEAD', cache: 'no-store' })
  return importModule().catch((error) => {
    if (performance.now() > MIN_RELOAD_INTERVAL_MS) location.reload()
    throw error
  })
}

/** Calls importModule until it succeeds. */
export async function loadModule (importModule) {
  try {
    return await importModule()
  } catch (error) {
    console.warn(error)
    changeRetryingCount(1)
    return retryRequest({ sendRequest: () => retryImport(importModule) }).finally(() => changeRetryingCount(-1))
  }
}

export function loadDeferredModule () {
  deferredModulePromise ??= loadModule(() => import('#guest/deferred.js'))
  return deferredModulePromise
}
