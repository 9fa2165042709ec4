import { expect } from '@playwright/test'

import {
  blockStorage, exhaustSignUpQuota, getCueButton, getNoteField, getRecordTiles, openGuestPage, openRecord, submitNickname
} from '#test/e2e/support/guest-page.js'
import { test } from '#test/e2e/support/pages.js'
import { openNewSet } from '#test/support/open-set.js'

import { captureGuestPage, captureReloadedPage, createShowcaseBooth } from './guest-support.js'

test('guest crate', async ({ guestPage }) => {
  const booth = await createShowcaseBooth()
  await booth.ownerClient.playCue(await booth.cueTitle('Blue Train'))
  await booth.ownerClient.playCue(await booth.cueTitle('Head Hunters'))
  await booth.cueTitle('For You')
  await openGuestPage({ guestPage, booth })
  await expect(guestPage.getByText('No. 1 in the cue')).toBeVisible()
  await captureGuestPage({ guestPage, name: 'crate' })

  await guestPage.getByRole('searchbox').fill('dream')
  await expect(guestPage.getByText('♪ Dreams')).toBeVisible()
  await captureGuestPage({ guestPage, name: 'crate-search' })

  await guestPage.getByRole('searchbox').fill('zzzzqq')
  await expect(guestPage.getByText('Not in the crate')).toBeVisible()
  await captureGuestPage({ guestPage, name: 'crate-no-results' })

  await guestPage.getByRole('button', { name: 'Show all records' }).click()
  await booth.ownerClient.setSchedule({ schedule: { start: '19:00', end: '02:00', tz: 'UTC' } })
  await booth.ownerClient.setWindowState({ windowState: 'closed' })
  await expect(guestPage.getByText('They open at 19:00.')).toBeVisible()
  await guestPage.context().setOffline(true)
  await expect(guestPage.getByText('Reconnecting')).toBeVisible()
  await captureGuestPage({ guestPage, name: 'crate-closed-offline' })

  await guestPage.context().setOffline(false)
  await booth.ownerClient.setWindowState({ windowState: 'open' })
  await openNewSet({ booth, recordIds: [] })
  await expect(guestPage.getByText('No records out yet')).toBeVisible()
  await captureGuestPage({ guestPage, name: 'crate-empty' })
})

test('guest record', async ({ guestPage }) => {
  const booth = await createShowcaseBooth()
  await exhaustSignUpQuota(guestPage)
  await openGuestPage({ guestPage, booth })
  await openRecord({ guestPage, title: 'Rumours' })
  await guestPage.getByRole('radio', { name: 'Dreams' }).check()
  await guestPage.getByRole('button', { name: 'Preview Dreams' }).click()
  await expect(guestPage.getByRole('button', { name: 'Stop the preview of Dreams' })).toBeVisible()
  await guestPage.evaluate(() => window.scrollTo(0, 0))
  await captureGuestPage({ guestPage, name: 'record' })

  await getCueButton(guestPage).click()
  await expect(guestPage.getByRole('dialog')).toBeVisible()
  await captureGuestPage({ guestPage, name: 'record-nickname' })

  await submitNickname(guestPage)
  await expect(guestPage.getByRole('alert')).toContainText('Switch to mobile data')
  await guestPage.getByRole('link', { name: 'Listen on Deezer' }).scrollIntoViewIfNeeded()
  await captureGuestPage({ guestPage, name: 'record-sign-in-quota' })

  await booth.cueTitle('Rumours')
  await getNoteField(guestPage).fill('We heard this on our first trip. '.repeat(9))
  await expect(guestPage.getByText('already No. 1 in the cue')).toBeVisible()
  await captureGuestPage({ guestPage, name: 'record-duplicate-long-note' })

  await openNewSet({ booth, recordIds: [] })
  await expect(guestPage.getByText('Not out tonight')).toBeVisible()
  await captureGuestPage({ guestPage, name: 'record-not-open' })
})

test('guest loading with blocked storage', async ({ guestPage }) => {
  const booth = await createShowcaseBooth()
  await blockStorage(guestPage)
  await guestPage.route('**/api/**', () => {})
  await openGuestPage({ guestPage, booth, path: '?query=rumours' })
  await expect(getRecordTiles(guestPage)).toHaveCount(1)
  await expect(guestPage.getByRole('progressbar')).toBeVisible()
  await captureGuestPage({ guestPage, name: 'crate-loading' })

  await openRecord({ guestPage, title: 'Rumours' })
  await expect(guestPage.getByRole('progressbar')).toBeVisible()
  await captureGuestPage({ guestPage, name: 'record-loading' })
})

test('guest unknown booth', async ({ guestPage }) => {
  await openGuestPage({ guestPage, booth: { qrSlug: 'unknown' } })
  await expect(guestPage.getByRole('heading')).toHaveText('No booth here')
  await captureReloadedPage({ guestPage, name: 'unknown-booth', readyLocator: guestPage.getByRole('heading') })
})
