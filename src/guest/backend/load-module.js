// Loads the code that the first paint does not need.

import { lazy } from 'react'

import { retryRequest } from './retry-request.js'

const MIN_RELOAD_INTERVAL_MS = 10_000

let firstPaintPromise

function waitForFirstPaint () {
  firstPaintPromise ??= new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)))
  return firstPaintPromise
}

/** Never resolves, so that whatever awaits the module keeps its loading state until the page is replaced. */
async function reloadWhenReachable () {
  await new Promise((resolve) => setTimeout(resolve, MIN_RELOAD_INTERVAL_MS - performance.now()))
  await retryRequest({ sendRequest: () => fetch('/', { method: 'HEAD', cache: 'no-store' }) })
  location.reload()
  return new Promise(() => {})
}

/**
 * Calls importModule after the first paint. Browsers cache a failed import, and a new release renames every chunk, so
 * the only recovery from a failure is a reload. The address and the stored drafts survive it.
 */
export async function loadModule (importModule) {
  await waitForFirstPaint()
  return importModule().catch((error) => {
    console.error(error)
    return reloadWhenReachable()
  })
}

/** Returns a lazy component for the export of importModule's module that is named exportName. */
export function createLazyComponent (importModule, exportName) {
  return lazy(async () => ({ default: (await loadModule(importModule))[exportName] }))
}
