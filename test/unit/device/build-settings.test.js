import { afterEach, expect, test, vi } from 'vitest'

import { getReleaseSettings } from '#booth/build-settings.js'

afterEach(() => vi.unstubAllEnvs())

function stubSettings ({ guestBaseUrl }) {
  vi.stubEnv('EXPO_PUBLIC_FIREBASE_API_KEY', 'key')
  vi.stubEnv('EXPO_PUBLIC_FIREBASE_PROJECT_ID', 'project')
  vi.stubEnv('EXPO_PUBLIC_GUEST_BASE_URL', guestBaseUrl)
}

test('guestBaseUrl loses its trailing slash', () => {
  stubSettings({ guestBaseUrl: 'https://cueslip.test/' })

  expect(getReleaseSettings().guestBaseUrl).toBe('https://cueslip.test')
})

test('a guestBaseUrl with a path is refused by the name of its setting', () => {
  stubSettings({ guestBaseUrl: 'https://cueslip.test/serveGuestPage' })

  expect(getReleaseSettings).toThrow(/EXPO_PUBLIC_GUEST_BASE_URL=.* no path/)
})
