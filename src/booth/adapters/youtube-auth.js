// Google sign-in, for read access to the operator's own YouTube playlists.

import { GoogleSignin, isCancelledResponse, isSuccessResponse } from '@react-native-google-signin/google-signin'
import { Platform } from 'react-native'

import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

const YOUTUBE_SCOPE = 'https://www.googleapis.com/auth/youtube.readonly'

// Google's consent screen lets a user sign in and leave the scope unchecked.
function hasYoutubeScope (response) {
  return isSuccessResponse(response) && response.data.scopes.includes(YOUTUBE_SCOPE)
}

async function fetchAccessToken () {
  await GoogleSignin.hasPlayServices()
  // A silent sign-in rejects when access was revoked from the Google account. The consent screen restores it.
  const isAuthorized = await GoogleSignin.signInSilently().then(hasYoutubeScope, () => false)
  if (!isAuthorized) {
    const response = await GoogleSignin.signIn()
    if (isCancelledResponse(response)) return null
    if (!hasYoutubeScope(response)) throw new Error(`scope=${YOUTUBE_SCOPE} was not granted`)
  }
  const { accessToken } = await GoogleSignin.getTokens()
  // Android would return this token again from its cache, even after it has been revoked.
  await GoogleSignin.clearCachedAccessToken(accessToken)
  return accessToken
}

function rethrowAuthorizationError (error) {
  throw createCodedError({ code: ERROR_CODES.PROVIDER_AUTHORIZATION_FAILED, message: `Google sign-in failed: ${error.message}` })
}

/** Returns null when this platform's client id is not set. fetchAccessToken resolves to null on cancel. */
export function createYoutubeAuth ({ webClientId, iosClientId }) {
  const clientIds = Platform.select({ ios: { iosClientId }, default: { webClientId } })
  if (!Object.values(clientIds).every(Boolean)) return null

  GoogleSignin.configure({ ...clientIds, scopes: [YOUTUBE_SCOPE] })
  return {
    fetchAccessToken: () => fetchAccessToken().catch(rethrowAuthorizationError),
    revokeAccess: () => GoogleSignin.revokeAccess().catch(rethrowAuthorizationError)
  }
}
