import AxeBuilder from '@axe-core/playwright'
import { expect } from '@playwright/test'

import { cueFromGuestPage, openGuestPage, openGuestTab, openRecord, submitNickname } from '#test/e2e/support/guest-page.js'
import { getGuestPageUrl, test } from '#test/e2e/support/pages.js'
import { decodeQrCode } from '#test/e2e/support/qr-code.js'
import { fetchBoothCollection } from '#test/support/backend.js'
import { createOpenBooth } from '#test/support/booths.js'
import { cueRecord } from '#test/support/cues.js'

/** Returns a booth in which other guests' cues are playing (Album 1) and waiting (Album 2). */
async function createPlayingBooth () {
  const booth = await createOpenBooth({ recordCount: 3 })
  const { cueId } = await cueRecord({ boothId: booth.boothId, recordId: booth.recordIds[0] })
  await cueRecord({ boothId: booth.boothId, recordId: booth.recordIds[1] })
  await booth.ownerClient.playCue({ cueId })
  return { ...booth, playingCueId: cueId }
}

test('a double tap hearts the playing record', async ({ guestPage }) => {
  const booth = await createPlayingBooth()
  await openGuestPage({ guestPage, booth, path: '/cues' })

  await guestPage.getByRole('heading', { name: 'Now playing' }).dblclick()

  await expect(guestPage.getByRole('button', { name: 'Heart this record 1', pressed: true })).toBeVisible()
  await expect.poll(() => fetchBoothCollection(booth.boothId, 'cues', booth.playingCueId, 'hearts')).toHaveLength(1)
})

test('a reply from the booth stays unread until the guest opens the chat', async ({ guestPage }) => {
  const booth = await createOpenBooth()
  await openGuestPage({ guestPage, booth, path: '/chat' })
  await guestPage.getByRole('textbox').fill('What is this?')
  await guestPage.keyboard.press('Enter')
  await submitNickname(guestPage)
  await expect(guestPage.getByRole('log')).toContainText('What is this?')
  await openGuestTab({ guestPage, name: 'Crate' })

  const [guest] = await fetchBoothCollection(booth.boothId, 'guests')
  await booth.ownerClient.sendBoothMessage({ messageId: 'reply', guestId: guest.id, text: '<b>Scenery</b>' })

  await guestPage.getByRole('link', { name: 'Booth 1 unread' }).click()
  await expect(guestPage.getByRole('log')).toContainText('<b>Scenery</b>')
  await expect(guestPage.getByRole('link', { name: 'Booth', exact: true })).toBeVisible()
})

test('the display page shows now playing, up next and a QR code of the guest page', async ({ page }) => {
  const booth = await createPlayingBooth()
  await page.setViewportSize({ width: 1280, height: 720 })

  await openGuestPage({ guestPage: page, booth, path: '/display' })

  await expect(page.getByText('Album 1')).toBeVisible()
  await expect(page.getByRole('region', { name: 'Up next' })).toContainText('Album 2')
  expect(await decodeQrCode(await page.getByRole('img').screenshot())).toBe(getGuestPageUrl(booth))
})

test('axe finds no violation on any page, in either color scheme', async ({ guestPage }) => {
  const violations = []
  async function auditPage () {
    await expect(guestPage.getByRole('progressbar')).toBeHidden()
    await guestPage.emulateMedia({ colorScheme: 'dark', reducedMotion: 'reduce' })
    violations.push(...(await new AxeBuilder({ page: guestPage }).setLegacyMode().analyze()).violations)
    await guestPage.emulateMedia({ colorScheme: 'light' })
    violations.push(...(await new AxeBuilder({ page: guestPage }).setLegacyMode().withRules('color-contrast').analyze()).violations)
  }
  const booth = await createPlayingBooth()

  await openGuestPage({ guestPage, booth })
  await cueFromGuestPage({ guestPage, title: 'Album 3' })
  await auditPage()
  await openGuestTab({ guestPage, name: 'Booth' })
  await auditPage()
  await openGuestTab({ guestPage, name: 'Crate' })
  await auditPage()
  await openRecord({ guestPage, title: 'Album 2' })
  await auditPage()
  await openGuestPage({ guestPage, booth, path: '/display' })
  await expect(guestPage.getByText('Album 1')).toBeVisible()
  await auditPage()

  expect(violations).toEqual([])
})
