import { expect, test } from 'vitest'

import { getProviderSettings } from '#functions/providers/provider-settings.js'
import { createFixtureProviders, PROVIDER_ENVIRONMENT } from '#test/support/fixture-providers.js'

const MASTER_IDS = { masterId: 1 }

test.each([
  ['never answers', () => {}],
  ['stalls in its body', (request, response) => response.write('{')]
])('a provider that %s times out', async (_, handler) => {
  const { discogs } = await createFixtureProviders({ '/masters/1': handler }, { timeoutMs: 100 })

  await expect(discogs.fetchOriginalYear(MASTER_IDS)).rejects.toThrow('exceeded timeoutMs=100')
})

test.each([
  ['closes the connection', (request) => request.socket.destroy()],
  ['returns an empty 401', (request, response) => response.status(401).end()],
  ['returns HTML with a 200', (request, response) => response.send('<h1>Maintenance</h1>')],
  ['returns JSON of another shape', (request, response) => response.json({ year: [] })]
])('a provider that %s is unavailable', async (_, handler) => {
  const { discogs } = await createFixtureProviders({ '/masters/1': handler })

  await expect(discogs.fetchOriginalYear(MASTER_IDS)).rejects.toMatchObject({ details: { code: 'PROVIDER_UNAVAILABLE' } })
})

test('a throttled request is sent again', async () => {
  const statuses = [429, 200]
  const { discogs } = await createFixtureProviders({ '/masters/1': (request, response) => response.status(statuses.shift()).json({ year: 1959 }) })

  expect(await discogs.fetchOriginalYear(MASTER_IDS)).toBe(1959)
})

test('no request is sent during a long Retry-After', async () => {
  const { discogs, requests } = await createFixtureProviders({ '/masters/1': (request, response) => response.status(429).set('retry-after', '30').end() })
  await expect(discogs.fetchOriginalYear(MASTER_IDS)).rejects.toThrow('rate limit')

  await expect(discogs.fetchOriginalYear(MASTER_IDS)).rejects.toThrow('rate limit')

  expect(requests).toHaveLength(1)
})

test('an interactive request over the rate limit rejects with PROVIDER_QUOTA_REACHED', async () => {
  const { discogs } = await createFixtureProviders({}, { rateLimit: { maxCount: 1, windowMs: 60_000 } })
  await discogs.fetchOriginalYear(MASTER_IDS)

  await expect(discogs.fetchOriginalYear(MASTER_IDS)).rejects.toMatchObject({ details: { code: 'PROVIDER_QUOTA_REACHED' } })
})

test('a disabled provider rejects with PROVIDER_NOT_CONFIGURED', async () => {
  const { discogs } = await createFixtureProviders({}, { environment: { DISCOGS_ENABLED: 'false' } })

  await expect(discogs.fetchOriginalYear(MASTER_IDS)).rejects.toMatchObject({ details: { code: 'PROVIDER_NOT_CONFIGURED' } })
})

test.each([['apple', 'APPLE_MUSIC_ENABLED'], ['deezer', 'DEEZER_ENABLED'], ['discogs', 'DISCOGS_ENABLED']])('%s is disabled by %s', (provider, flagName) => {
  expect(getProviderSettings({ ...PROVIDER_ENVIRONMENT, [flagName]: 'false' })[provider].isEnabled).toBe(false)
})

test('without credentials, only Deezer is enabled', () => {
  expect(getProviderSettings({})).toMatchObject({
    apple: { isEnabled: false }, deezer: { isEnabled: true }, discogs: { isEnabled: false }, youtube: { isEnabled: false }
  })
})
