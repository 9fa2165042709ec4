// The environment variables that every local Node process shares.

import { DEFAULT_BASE_PORT } from './addresses.js'

// Tests use their own ports, so they can run beside `npm run dev`.
const TEST_PORT_OFFSET = 20

export const host = process.env.CUESLIP_DEV_HOST ?? '127.0.0.1'
export const devBasePort = Number(process.env.CUESLIP_BASE_PORT ?? DEFAULT_BASE_PORT)
export const testBasePort = devBasePort + TEST_PORT_OFFSET
export const bundleTestBasePort = testBasePort + TEST_PORT_OFFSET

/** Points this process and its children at the emulators on ports, and keeps every tool off the network. */
export function applyEmulatorEnvironment (ports) {
  Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1'
  })
}
