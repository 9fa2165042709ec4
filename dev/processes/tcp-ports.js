import { connect } from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'

import { host } from '#dev/environment.js'

const STARTUP_TIMEOUT_MS = 180_000
const POLL_INTERVAL_MS = 200

export function isPortOpen (port) {
  return new Promise((resolve) => {
    const socket = connect({ host, port }, () => {
      socket.destroy()
      resolve(true)
    })
    socket.on('error', () => resolve(false))
  })
}

export async function assertPortsFree (portList) {
  for (const port of portList) {
    if (await isPortOpen(port)) throw new Error(`Port ${port} is in use. Stop the program on it, or set CUESLIP_BASE_PORT.`)
  }
}

export async function waitForPort (port) {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS
  while (!await isPortOpen(port)) {
    if (Date.now() > deadlineMs) throw new Error(`Port ${port} did not open within timeoutMs=${STARTUP_TIMEOUT_MS}.`)
    await sleep(POLL_INTERVAL_MS)
  }
}
