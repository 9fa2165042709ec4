// The lookup order, and how a lookup goes on past a provider that is slow, refusing or not configured.

import * as logger from 'firebase-functions/logger'

import { createProviderError, isProviderError } from '#functions/providers/provider-request.js'

const LOOKUP_ORDER = ['apple', 'deezer', 'discogs']

export function getEnabledProviders (context) {
  const settings = context.providers.getSettings()
  return LOOKUP_ORDER.filter((provider) => settings[provider].isEnabled)
}

/** Tracks the provider faults of one lookup. */
export function createFallThrough () {
  const failedProviders = new Set()

  return {
    /** Resolves to the result of fetchResult, or to null if provider fails now or failed earlier in this lookup. */
    async tryProvider (provider, fetchResult) {
      if (failedProviders.has(provider)) return null
      try {
        return await fetchResult()
      } catch (error) {
        if (!isProviderError(error)) throw error
        logger.warn(error.message)
        failedProviders.add(provider)
        return null
      }
    },

    hasFailure: () => failedProviders.size > 0,

    /** Call before reporting "no match", which is only known once every provider has answered. */
    assertAllAnswered () {
      if (failedProviders.size === 0) return
      throw createProviderError({ provider: [...failedProviders].join(), message: 'failed, and no other provider has a match' })
    }
  }
}
