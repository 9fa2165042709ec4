// The settings of a phone build. Expo inlines `process.env.EXPO_PUBLIC_…` only where the whole name is written out.

export function getOptionalSettings () {
  return {
    functionsRegion: process.env.EXPO_PUBLIC_FUNCTIONS_REGION || undefined,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN || undefined,
    googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID || undefined,
    googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID || undefined
  }
}

/** Throws an error that names each missing or invalid setting. */
export function getReleaseSettings () {
  const required = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_GUEST_BASE_URL: process.env.EXPO_PUBLIC_GUEST_BASE_URL
  }
  const missingNames = Object.keys(required).filter((name) => !required[name])
  if (missingNames.length > 0) throw new Error(`Missing setting: ${missingNames.join(', ')}. See .env.example.`)

  const guestBaseUrl = required.EXPO_PUBLIC_GUEST_BASE_URL.replace(/\/+$/, '')
  if (!guestBaseUrl.startsWith('https://')) throw new Error(`EXPO_PUBLIC_GUEST_BASE_URL=${guestBaseUrl} must start with https://`)
  // The guest page is served only at the root of its origin.
  if (!/^https:\/\/[^/?#]+$/.test(guestBaseUrl)) throw new Error(`EXPO_PUBLIC_GUEST_BASE_URL=${guestBaseUrl} must have no path or query`)

  return {
    ...getOptionalSettings(),
    firebaseOptions: { apiKey: required.EXPO_PUBLIC_FIREBASE_API_KEY, projectId: required.EXPO_PUBLIC_FIREBASE_PROJECT_ID },
    guestBaseUrl
  }
}
