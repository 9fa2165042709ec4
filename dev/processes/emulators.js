// Starts the Firebase emulators.

import { spawnSync } from 'node:child_process'
import { rmSync, writeFileSync } from 'node:fs'

import { DEV_PROJECT_ID } from '#dev/addresses.js'
import { host } from '#dev/environment.js'

import { startService } from './child-processes.js'
import { assertPortsFree, waitForPort } from './tcp-ports.js'

const PREREQUISITES = [
  { command: 'java', args: ['-version'], message: 'Java was not found. Install Java 17 or later.' },
  { command: 'firebase', args: ['--version'], message: 'The Firebase CLI was not found. Run: npm install -g firebase-tools@14.27' }
]

function assertPrerequisites () {
  for (const { command, args, message } of PREREQUISITES) {
    if (spawnSync(command, args).status !== 0) throw new Error(message)
  }
}

// The CLI takes ports only from a configuration file, which must be in the same directory as the rules.
function writeEmulatorConfig ({ ports, functionsSource }) {
  const configPath = `.firebase-dev-${ports.hub}.json`
  const emulators = {
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
    functions: { host, port: ports.functions },
    eventarc: { host, port: ports.eventarc },
    tasks: { host, port: ports.tasks },
    hub: { host, port: ports.hub },
    logging: { host, port: ports.logging },
    ui: { enabled: false },
    singleProjectMode: false
  }
  const functions = functionsSource && { source: functionsSource }
  writeFileSync(configPath, JSON.stringify({ firestore: { rules: 'firestore.rules' }, functions, emulators }))
  process.on('exit', () => rmSync(configPath, { force: true }))
  return configPath
}

export async function waitForEmulators (ports) {
  await Promise.all([ports.firestore, ports.auth].map(waitForPort))
}

/** Starts Auth and Firestore, and the Functions emulator too when functionsSource names a directory. */
export async function startEmulators (ports, { functionsSource } = {}) {
  const emulatorNames = functionsSource ? 'auth,firestore,functions' : 'auth,firestore'
  assertPrerequisites()
  await assertPortsFree([ports.auth, ports.firestore, ports.firestoreWebsocket, ports.hub, ports.logging])
  startService({
    name: 'Firebase emulators',
    command: 'firebase',
    args: ['emulators:start', '--only', emulatorNames, '--project', DEV_PROJECT_ID, '--config', writeEmulatorConfig({ ports, functionsSource })],
    isQuiet: true
  })
  await waitForEmulators(ports)
}
