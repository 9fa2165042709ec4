// The settings of the external catalogs. A provider is enabled when it has its credentials and its flag is not "false".

import { PROVIDER_TIMEOUT_MS } from './provider-request.js'

export const PROVIDER_SECRET_NAMES = ['APPLE_MUSIC_PRIVATE_KEY', 'DISCOGS_TOKEN', 'YOUTUBE_API_KEY']

function isProviderEnabled ({ flag, requiredValues = [] }) {
  return flag !== 'false' && requiredValues.every(Boolean)
}

export function getProviderSettings (env) {
  return {
    timeoutMs: PROVIDER_TIMEOUT_MS,
    apple: {
      isEnabled: isProviderEnabled({
        flag: env.APPLE_MUSIC_ENABLED,
        requiredValues: [env.APPLE_MUSIC_TEAM_ID, env.APPLE_MUSIC_KEY_ID, env.APPLE_MUSIC_PRIVATE_KEY]
      }),
      baseUrl: 'https://api.music.apple.com',
      teamId: env.APPLE_MUSIC_TEAM_ID,
      keyId: env.APPLE_MUSIC_KEY_ID,
      privateKey: env.APPLE_MUSIC_PRIVATE_KEY,
      // Apple publishes no figure, so this limit is our own.
      rateLimit: { maxCount: 20, windowMs: 1000 }
    },
    deezer: {
      isEnabled: isProviderEnabled({ flag: env.DEEZER_ENABLED }),
      baseUrl: 'https://api.deezer.com',
      rateLimit: { maxCount: 50, windowMs: 5000 }
    },
    discogs: {
      isEnabled: isProviderEnabled({ flag: env.DISCOGS_ENABLED, requiredValues: [env.DISCOGS_TOKEN, env.DISCOGS_CONTACT_URL] }),
      baseUrl: 'https://api.discogs.com',
      token: env.DISCOGS_TOKEN,
      contactUrl: env.DISCOGS_CONTACT_URL,
      rateLimit: { maxCount: 60, windowMs: 60_000 }
    },
    youtube: {
      isEnabled: isProviderEnabled({ flag: env.YOUTUBE_ENABLED, requiredValues: [env.YOUTUBE_API_KEY] }),
      baseUrl: 'https://www.googleapis.com/youtube/v3',
      apiKey: env.YOUTUBE_API_KEY
    }
  }
}
