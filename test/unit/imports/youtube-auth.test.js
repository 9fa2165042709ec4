// The adapter against a stand-in for the native module, in the response shapes of the library's source.

import { GoogleSignin } from '@react-native-google-signin/google-signin'
import { afterEach, expect, test, vi } from 'vitest'

import { createYoutubeAuth } from '#booth/adapters/youtube-auth.js'

vi.mock('react-native', () => ({ Platform: { select: (options) => options.ios } }))
vi.mock('@react-native-google-signin/google-signin', () => ({
  isSuccessResponse: (response) => response.type === 'success',
  isCancelledResponse: (response) => response.type === 'cancelled',
  GoogleSignin: {
    configure: vi.fn(),
    hasPlayServices: vi.fn(),
    clearCachedAccessToken: vi.fn(),
    signIn: vi.fn(),
    signInSilently: vi.fn(async () => ({ type: 'noSavedCredentialFound', data: null })),
    getTokens: async () => ({ accessToken: 'access-token' })
  }
}))

const GRANTED_RESPONSE = { type: 'success', data: { scopes: ['email', 'https://www.googleapis.com/auth/youtube.readonly'] } }
const youtubeAuth = createYoutubeAuth({ iosClientId: 'client-id' })

afterEach(() => vi.resetAllMocks())

test('there is no adapter without the platform’s client id', () => {
  expect(createYoutubeAuth({ webClientId: 'client-id' })).toBeNull()
})

test('a saved sign-in gives a token without the consent screen', async () => {
  GoogleSignin.signInSilently.mockResolvedValue(GRANTED_RESPONSE)

  expect(await youtubeAuth.fetchAccessToken()).toBe('access-token')
  expect(GoogleSignin.signIn).not.toHaveBeenCalled()
})

test('a revoked sign-in asks for consent again', async () => {
  GoogleSignin.signInSilently.mockRejectedValue(new Error('invalid_grant'))
  GoogleSignin.signIn.mockResolvedValue(GRANTED_RESPONSE)

  expect(await youtubeAuth.fetchAccessToken()).toBe('access-token')
})

test('a cancelled sign-in gives null', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null })

  expect(await youtubeAuth.fetchAccessToken()).toBeNull()
})

test('a sign-in without the YouTube scope rejects with PROVIDER_AUTHORIZATION_FAILED', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { scopes: ['email'] } })

  await expect(youtubeAuth.fetchAccessToken()).rejects.toMatchObject({ details: { code: 'PROVIDER_AUTHORIZATION_FAILED' } })
})
