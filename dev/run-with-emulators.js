// Usage: node dev/run-with-emulators.js [--server] [COMMAND...]
// Runs COMMAND against the emulators on the test ports, starting them unless they are running already.
// --server also starts dev/server.js. With no COMMAND, the emulators run until Ctrl-C.

import { getPorts } from './addresses.js'
import { applyEmulatorEnvironment, testBasePort } from './environment.js'
import { runFinalCommand, startService, superviseChildren } from './processes/child-processes.js'
import { startEmulators, waitForEmulators } from './processes/emulators.js'
import { assertPortsFree, isPortOpen, waitForPort } from './processes/tcp-ports.js'

const hasServer = process.argv[2] === '--server'
const [command, ...args] = process.argv.slice(hasServer ? 3 : 2)
const ports = getPorts(testBasePort)

await superviseChildren(async () => {
  applyEmulatorEnvironment(ports)
  if (await isPortOpen(ports.hub)) await waitForEmulators(ports)
  else await startEmulators(ports)

  if (hasServer) {
    await assertPortsFree([ports.guest, ports.functions, ports.catalog])
    startService({ name: 'Dev server', command: process.execPath, args: ['dev/server.js', String(testBasePort)], env: { CUESLIP_PROVIDERS: 'local' } })
    await waitForPort(ports.guest)
  }

  if (!command) return console.log('The test emulators are running. Press Ctrl-C to stop them.')
  await runFinalCommand({ command, args })
})
