import { spawnSync } from 'node:child_process'

import { expect, test } from 'vitest'

import { assertNoDevSources } from '../../../scripts/build-phone-bundles.js'

const COMPLETE_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-cueslip',
  EXPO_PUBLIC_GUEST_BASE_URL: 'https://cueslip.test',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: ''
}

function runSettingsCheck (settings) {
  return spawnSync(process.execPath, ['scripts/check-phone-settings.js'], { env: { ...COMPLETE_SETTINGS, ...settings }, encoding: 'utf8' })
}

test('the settings check passes with the required settings', () => {
  expect(runSettingsCheck().status).toBe(0)
})

test.each([
  ['EXPO_PUBLIC_FIREBASE_API_KEY', ''],
  ['EXPO_PUBLIC_GUEST_BASE_URL', 'http://cueslip.test'],
  ['EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID', 'not-in-info-plist.apps.googleusercontent.com']
])('the settings check fails with the name of %s="%s"', (name, value) => {
  expect(runSettingsCheck({ [name]: value })).toMatchObject({ status: 1, stderr: expect.stringContaining(name) })
})

test('a release bundle with a file from dev/ is refused', () => {
  expect(() => assertNoDevSources(['/index.js', '/dev/booth/fakes/push.js'])).toThrow('/dev/booth/fakes/push.js')
})

test('a dev directory inside a library is allowed in a release bundle', () => {
  expect(() => assertNoDevSources(['/index.js', '/node_modules/library/dev/tools.js'])).not.toThrow()
})
