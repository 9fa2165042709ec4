// Checks the phone app's settings before a release build, which would otherwise succeed and crash at launch.

import { existsSync, readFileSync } from 'node:fs'

import { getReleaseSettings } from '#booth/build-settings.js'

import { getGoogleUrlScheme } from '../plugins/google-url-scheme.cjs'

const ENV_FILE_URL = new URL('../.env', import.meta.url)
const INFO_PLIST_URL = new URL('../ios/Cueslip/Info.plist', import.meta.url)

/** Loads .env, whose values yield to the environment's, and throws an error that names each missing setting. */
export function assertPhoneSettings () {
  if (existsSync(ENV_FILE_URL)) process.loadEnvFile(ENV_FILE_URL)
  const { googleIosClientId } = getReleaseSettings()

  if (googleIosClientId && !readFileSync(INFO_PLIST_URL, 'utf8').includes(getGoogleUrlScheme(googleIosClientId))) {
    throw new Error('Info.plist lacks the URL scheme of EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID. Run npm run native:generate.')
  }
}
