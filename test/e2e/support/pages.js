// Opens the booth preview and the guest page.

import { expect, test as baseTest } from '@playwright/test'

import { getPorts } from '#dev/addresses.js'
import { host, testBasePort } from '#dev/environment.js'
import { getGuestUrl } from '#shared/guest-url.js'

const ports = getPorts(testBasePort)

export const PREVIEW_URL = `http://${host}:${ports.metro}/preview.html`

/** Adds `guestPage`, a second phone with its own storage. */
export const test = baseTest.extend({
  guestPage: async ({ browser }, provideFixture) => {
    const browserContext = await browser.newContext({ hasTouch: true })
    await provideFixture(await browserContext.newPage())
    await browserContext.close()
  }
})

export function getGuestPageUrl ({ qrSlug }) {
  return getGuestUrl({ guestBaseUrl: `http://${host}:${ports.guest}`, qrSlug })
}

export async function openBoothPath ({ page, path }) {
  await page.evaluate((value) => globalThis.cueslipPreview.openPath(value), path)
}

/** Signs account in without the form, and waits for the tabs. */
export async function openBooth ({ page, account, path }) {
  await page.goto(PREVIEW_URL)
  await page.evaluate((credentials) => globalThis.cueslipPreview.signIn(credentials), { email: account.email, password: account.password })
  await expect(page.getByRole('tablist')).toBeVisible()
  if (path) await openBoothPath({ page, path })
}
