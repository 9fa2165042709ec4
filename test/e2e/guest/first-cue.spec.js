import { expect } from '@playwright/test'

import { waitForMs } from '#shared/retry/delay.js'
import { cueFromGuestPage, openGuestPage } from '#test/e2e/support/guest-page.js'
import { test } from '#test/e2e/support/pages.js'
import { createOpenBooth } from '#test/support/booths.js'

const CALL_DELAY_MS = 500

test('the listeners of a new guest do not start while their first call is pending', async ({ guestPage }) => {
  const eventNames = []
  guestPage.on('request', (request) => {
    if (request.url().includes('/Listen/') && request.postData()?.includes('guestId')) eventNames.push('listen')
  })
  await guestPage.route('**/createCue', async (route) => {
    await waitForMs(CALL_DELAY_MS)
    eventNames.push('call')
    await route.continue()
  })
  await openGuestPage({ guestPage, booth: await createOpenBooth({ recordCount: 1 }) })

  await cueFromGuestPage({ guestPage, title: 'Album 1' })

  await expect.poll(() => [...new Set(eventNames)]).toEqual(['call', 'listen'])
})
