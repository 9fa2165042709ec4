import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

/** The token that the local catalog accepts. */
export const FAKE_YOUTUBE_ACCESS_TOKEN = 'local-youtube-token'

/** Set `outcome` to 'granted', 'cancelled' or 'denied' to choose how the next sign-in ends. */
export function createFakeYoutubeAuth () {
  const youtubeAuth = {
    outcome: 'granted',
    isAuthorized: false,
    async fetchAccessToken () {
      if (youtubeAuth.outcome === 'denied') throw createCodedError({ code: ERROR_CODES.PROVIDER_AUTHORIZATION_FAILED, message: 'outcome=denied' })
      youtubeAuth.isAuthorized = youtubeAuth.outcome === 'granted'
      return youtubeAuth.isAuthorized ? FAKE_YOUTUBE_ACCESS_TOKEN : null
    },
    async revokeAccess () {
      youtubeAuth.isAuthorized = false
    }
  }
  return youtubeAuth
}
