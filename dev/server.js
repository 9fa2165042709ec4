// Usage: node dev/server.js BASE_PORT [--demo]
// Runs the local catalog, every function and the guest page in one process.
// --demo seeds the demo booths and runs the scheduled jobs, which tests call themselves.

import './functions/silence-debug-log.js'

import express from 'express'

import { SCHEDULED_JOBS } from '#functions/function-registry.js'
import { getProviderSettings } from '#functions/providers/provider-settings.js'

import { DEV_PROJECT_ID, getPorts } from './addresses.js'
import { startCatalogServer } from './catalog/start-catalog-server.js'
import { host } from './environment.js'
import { createAdjustableClock } from './functions/adjustable-clock.js'
import { createDevFunctions } from './functions/create-dev-functions.js'
import { createFunctionHost } from './functions/function-host.js'
import { createLocalBackend } from './functions/local-backend.js'
import { subscribeToTriggers } from './functions/trigger-runner.js'
import { buildDevGuestPage } from './guest/build-dev-guest-page.js'
import { seedDemo } from './seed/seed-demo.js'

const SCHEDULER_INTERVAL_MS = 15_000

const ports = getPorts(Number(process.argv[2]))
const isDemo = process.argv.includes('--demo')
const catalog = await startCatalogServer({ host, port: ports.catalog })
const providerSettings = process.env.CUESLIP_PROVIDERS === 'live' ? getProviderSettings(process.env) : catalog.providerSettings
const guestPage = await buildDevGuestPage({ ports })
const clock = createAdjustableClock()
const backend = createLocalBackend({ projectId: DEV_PROJECT_ID, providerSettings, guestPage, getNowMs: clock.getNowMs })
const { context, functions } = backend

// The seed moves the clock, so the triggers and the scheduler start after it.
if (isDemo) await seedDemo({ backend, clock, ports })

subscribeToTriggers(backend)
createFunctionHost({ ...functions, ...createDevFunctions({ context }) }).listen(ports.functions, host)
express().use((request, response) => functions.serveGuestPage(request, response)).listen(ports.guest, host)

if (isDemo) {
  for (const jobName of Object.keys(SCHEDULED_JOBS)) setInterval(() => functions[jobName].run().catch(console.error), SCHEDULER_INTERVAL_MS)
}
