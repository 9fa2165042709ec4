import { defineConfig } from '@playwright/test'

import { DEV_PROJECT_ID } from '#dev/addresses.js'
import { getChromiumLaunchOptions } from '#dev/chromium.js'
import { host, testBasePort } from '#dev/environment.js'

// Tests arrange their data in-process, in the project that the dev server serves.
process.env.CUESLIP_TEST_PROJECT_ID = DEV_PROJECT_ID

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: `${import.meta.dirname}/test-results`,
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure'
  },
  webServer: {
    command: `node dev/booth/serve-preview.js ${testBasePort}`,
    cwd: import.meta.dirname,
    url: `http://${host}:${testBasePort}/preview.html`,
    timeout: 600_000
  }
})
