// The real catalog clients, against a loopback server that answers with a test's own bodies.

import { generateKeyPairSync } from 'node:crypto'
import { once } from 'node:events'

import express from 'express'
import { onTestFinished } from 'vitest'

import { createProviders } from '#functions/providers/create-providers.js'
import { getProviderSettings } from '#functions/providers/provider-settings.js'

const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' })

export const APPLE_PUBLIC_KEY = appleKeys.publicKey

export const PROVIDER_ENVIRONMENT = {
  APPLE_MUSIC_TEAM_ID: 'TEAM123456',
  APPLE_MUSIC_KEY_ID: 'KEY1234567',
  APPLE_MUSIC_PRIVATE_KEY: appleKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  DISCOGS_TOKEN: 'test-token',
  DISCOGS_CONTACT_URL: 'https://cueslip.test'
}

/**
 * routes maps a path to a JSON body or to an Express handler; any other path is a 404. Returns the clients and
 * `requests`, the requests that the server has received.
 */
export async function createFixtureProviders (routes, { rateLimit = { maxCount: 100, windowMs: 20 }, timeoutMs = 5000, environment } = {}) {
  const requests = []
  const server = express().use((request, response) => {
    requests.push(request)
    const route = routes[request.path]
    if (typeof route === 'function') route(request, response)
    else response.status(route ? 200 : 404).json(route)
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  onTestFinished(() => server.close().closeAllConnections())

  const settings = { ...getProviderSettings({ ...PROVIDER_ENVIRONMENT, ...environment }), timeoutMs }
  for (const provider of ['apple', 'deezer', 'discogs', 'youtube']) {
    Object.assign(settings[provider], { baseUrl: `http://127.0.0.1:${server.address().port}`, rateLimit })
  }
  return { ...createProviders({ getSettings: () => settings }), requests }
}
