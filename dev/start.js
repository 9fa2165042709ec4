// `npm run dev`: the emulators, the dev server, the demo data and Metro.

import { getPorts } from './addresses.js'
import { applyEmulatorEnvironment, devBasePort, host } from './environment.js'
import { startAuthMailLog } from './functions/auth-mail.js'
import { startService, superviseChildren } from './processes/child-processes.js'
import { startEmulators } from './processes/emulators.js'
import { assertPortsFree, waitForPort } from './processes/tcp-ports.js'

const WATCHED_DIRECTORIES = ['src/functions', 'src/guest', 'src/shared']

const ports = getPorts(devBasePort)

function startMetro () {
  startService({
    name: 'Metro',
    command: 'expo',
    args: ['start', '--port', String(ports.metro)],
    env: { EXPO_PUBLIC_FOLDER: 'dev/booth/public' },
    isQuiet: true
  })
}

/** Compiles the preview before its address is printed, so that the first visit does not wait on a blank page. */
async function compilePreview () {
  await waitForPort(ports.metro)
  const response = await fetch(`http://${host}:${ports.metro}/dev/booth/preview-entry.bundle?platform=web&dev=true`)
  const body = await response.text()
  if (!response.ok) throw new Error(`Metro answered status=${response.status} for the preview bundle: ${body}`)
}

await superviseChildren(async () => {
  applyEmulatorEnvironment(ports)
  await assertPortsFree([ports.metro, ports.guest, ports.functions, ports.catalog])
  console.log('Starting the emulators and compiling the app. The first start takes a minute or two.')
  startMetro()
  await Promise.all([startEmulators(ports), compilePreview()])
  startService({
    name: 'Dev server',
    command: process.execPath,
    args: [...WATCHED_DIRECTORIES.map((directory) => `--watch-path=${directory}`), '--watch-preserve-output', 'dev/server.js', String(devBasePort), '--demo']
  })
  startAuthMailLog()
})
