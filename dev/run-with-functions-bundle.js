// Usage: node dev/run-with-functions-bundle.js COMMAND...
// Runs COMMAND while Firebase's own Functions emulator serves the production bundle, with every provider off.

import { writeFile } from 'node:fs/promises'

import { PROVIDER_SECRET_NAMES } from '#functions/providers/provider-settings.js'

import { buildFunctions } from '../scripts/build-functions.js'
import { DEV_PROJECT_ID, getPorts } from './addresses.js'
import { applyEmulatorEnvironment, bundleTestBasePort } from './environment.js'
import { runFinalCommand, superviseChildren } from './processes/child-processes.js'
import { startEmulators } from './processes/emulators.js'

const OUTPUT_DIRECTORY = 'build/functions-test'
const PROVIDER_FLAGS = { APPLE_MUSIC_ENABLED: 'false', DEEZER_ENABLED: 'false', DISCOGS_ENABLED: 'false', YOUTUBE_ENABLED: 'false' }

const [command, ...args] = process.argv.slice(2)
const ports = getPorts(bundleTestBasePort)

await superviseChildren(async () => {
  applyEmulatorEnvironment(ports)
  Object.assign(process.env, PROVIDER_FLAGS)
  await buildFunctions({ outputDirectory: OUTPUT_DIRECTORY, settings: { firebaseOptions: { apiKey: 'demo-key', projectId: DEV_PROJECT_ID } } })
  // For a secret with no local value, the emulator would call Secret Manager.
  await writeFile(`${OUTPUT_DIRECTORY}/.secret.local`, PROVIDER_SECRET_NAMES.map((name) => `${name}=unused\n`).join(''))

  await startEmulators(ports, { functionsSource: OUTPUT_DIRECTORY })
  await runFinalCommand({ command, args })
})
