// Callers that run the callables in-process, through the same authorization and validation as an HTTP call.

import { randomUUID } from 'node:crypto'

import { CALLABLES } from '#functions/function-registry.js'

export const TEST_PASSWORD = 'spin-the-b-side'

/** Returns an object with one method per callable. getAuth returns `{ uid, token }`, or undefined when signed out. */
export function createCallableClient ({ backend, getAuth }) {
  return Object.fromEntries(Object.keys(CALLABLES).map((functionName) => [
    functionName,
    (data) => backend.functions[functionName].run({ data, auth: getAuth() })
  ]))
}

export function createLocalGuestClient ({ backend, uid = randomUUID() }) {
  return { uid, ...createCallableClient({ backend, getAuth: () => ({ uid, token: {} }) }) }
}

/** Creates an Auth account. As on a phone, its token keeps its claims until refreshToken is called. */
export async function createLocalAccountClient ({ backend, email = `${randomUUID()}@cueslip.test`, isEmailVerified = true }) {
  const { auth, getNowMs } = backend.context
  const { uid } = await auth.createUser({ email, password: TEST_PASSWORD, emailVerified: isEmailVerified })
  const authTimeSec = Math.floor(getNowMs() / 1000)
  let token

  async function refreshToken () {
    const user = await auth.getUser(uid)
    token = { ...user.customClaims, email: user.email, email_verified: user.emailVerified, auth_time: authTimeSec }
  }

  await refreshToken()
  return { uid, email, password: TEST_PASSWORD, refreshToken, ...createCallableClient({ backend, getAuth: () => ({ uid, token }) }) }
}
