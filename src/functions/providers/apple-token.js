// The signed developer token that every Apple Music request carries.

import { ERROR_CODES } from '#shared/error-codes.js'

import { createProviderError } from './provider-request.js'

const TOKEN_LIFETIME = '2h'
const TOKEN_REUSE_MS = 60 * 60 * 1000

async function signDeveloperToken ({ teamId, keyId, privateKey }) {
  const { importPKCS8, SignJWT } = await import('jose')
  const signingKey = await importPKCS8(privateKey.trim(), 'ES256').catch(() => {
    throw createProviderError({ provider: 'apple', code: ERROR_CODES.PROVIDER_NOT_CONFIGURED, message: 'privateKey is not a PKCS #8 P-256 key' })
  })
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setIssuedAt()
    .setExpirationTime(TOKEN_LIFETIME)
    .sign(signingKey)
}

/** Returns getToken(settings), which signs a new token halfway through the previous one's lifetime. */
export function createAppleTokenCache () {
  let token
  let renewAtMs = 0

  return async function getToken (settings) {
    if (Date.now() >= renewAtMs) {
      token = await signDeveloperToken(settings)
      renewAtMs = Date.now() + TOKEN_REUSE_MS
    }
    return token
  }
}
