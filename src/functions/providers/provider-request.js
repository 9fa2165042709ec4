// One HTTP request to an external catalog, with its timeout and its coded errors.

import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

export const PROVIDER_TIMEOUT_MS = 8000

export function createProviderError ({ provider, code = ERROR_CODES.PROVIDER_UNAVAILABLE, message }) {
  return createCodedError({ code, message: `provider=${provider} ${message}`, details: { provider } })
}

/** Distinguishes a provider's fault, which a lookup falls through, from a defect in this program. */
export function isProviderError (error) {
  return Boolean(error.details?.provider)
}

function parseJsonBody (text) {
  try {
    return JSON.parse(text)
  } catch {
    return null
  }
}

/**
 * Sends a GET request and returns `{ status, headers, body }` for any HTTP status; body is null unless it is JSON.
 * Throws PROVIDER_UNAVAILABLE when the connection fails or the whole response takes longer than timeoutMs.
 */
export async function fetchProviderResponse ({ provider, url, searchParams, headers, timeoutMs = PROVIDER_TIMEOUT_MS }) {
  // Loading ky initializes Node's fetch, which the cold start of a function without lookups can skip.
  const { default: ky } = await import('ky')
  // ky's own timeout ends with the response headers; a signal also covers a body that stalls.
  const signal = AbortSignal.timeout(timeoutMs)
  try {
    const response = await ky.get(url, { searchParams, headers, signal, timeout: false, retry: 0, throwHttpErrors: false })
    return { status: response.status, headers: response.headers, body: parseJsonBody(await response.text()) }
  } catch (error) {
    // The message omits url, whose query can hold an API key.
    const message = signal.aborted ? `exceeded timeoutMs=${timeoutMs}` : `request failed with ${error.cause?.code ?? error.name}`
    throw createProviderError({ provider, message })
  }
}
