import { expect } from '@playwright/test'

import {
  blockStorage, cueFromGuestPage, exhaustSignUpQuota, fetchCueByTitle, getCueButton, getCueSlip, getNoteField, openGuestPage,
  openGuestTab, openRecord, submitNickname
} from '#test/e2e/support/guest-page.js'
import { test } from '#test/e2e/support/pages.js'
import { fetchBoothCollection } from '#test/support/backend.js'
import { createOpenBooth } from '#test/support/booths.js'

test('a second scan keeps the cues and an unsent note', async ({ guestPage }) => {
  const booth = await createOpenBooth({ recordCount: 2 })
  await openGuestPage({ guestPage, booth })
  await cueFromGuestPage({ guestPage, title: 'Album 1' })
  await openRecord({ guestPage, title: 'Album 2' })
  await getNoteField(guestPage).fill('For the window seat')

  const secondPage = await guestPage.context().newPage()
  await openGuestPage({ guestPage: secondPage, booth })

  await openGuestTab({ guestPage: secondPage, name: 'My cues' })
  await expect(getCueSlip({ guestPage: secondPage, title: 'Album 1' })).toBeVisible()
  await openRecord({ guestPage: secondPage, title: 'Album 2' })
  await expect(getNoteField(secondPage)).toHaveValue('For the window seat')
})

test('a retry and a double tap send the cueId of the first attempt', async ({ guestPage }) => {
  const booth = await createOpenBooth({ recordCount: 1 })
  const sentCueIds = []
  await guestPage.route('**/createCue', (route) => {
    sentCueIds.push(route.request().postDataJSON().data.cueId)
    return sentCueIds.length === 1 ? route.abort() : route.continue()
  })
  await openGuestPage({ guestPage, booth, path: `/records/${booth.recordIds[0]}` })
  await getCueButton(guestPage).click()
  await submitNickname(guestPage)
  await expect(guestPage.getByRole('alert')).toContainText('No connection')

  await getCueButton(guestPage).dblclick()

  await expect(getCueSlip({ guestPage, title: 'Album 1' })).toBeVisible()
  const storedCues = await fetchBoothCollection(booth.boothId, 'cues')
  expect(storedCues.map((cue) => cue.id)).toEqual([...new Set(sentCueIds)])
})

test('the page shows "Reconnecting" while offline, and catches up when the network returns', async ({ guestPage }) => {
  const booth = await createOpenBooth({ recordCount: 1 })
  await openGuestPage({ guestPage, booth })
  await cueFromGuestPage({ guestPage, title: 'Album 1' })
  await guestPage.context().setOffline(true)
  await expect(guestPage.getByText('Reconnecting')).toBeVisible()
  await booth.ownerClient.passCue({ cueId: (await fetchCueByTitle({ booth, title: 'Album 1' })).id })

  await guestPage.context().setOffline(false)

  await expect(getCueSlip({ guestPage, title: 'Album 1' })).toContainText('The booth passed this one')
  await expect(guestPage.getByText('Reconnecting')).toBeHidden()
})

test('a chunk that fails to load is loaded again', async ({ guestPage }) => {
  await guestPage.route('**/assets/deferred-*.js', (route) => route.abort(), { times: 1 })

  await openGuestPage({ guestPage, booth: await createOpenBooth(), path: '/cues' })

  await expect(guestPage.getByRole('heading', { name: 'No cues yet' })).toBeVisible()
  await expect(guestPage.getByText('Reconnecting')).toBeHidden()
})

test('a guest whose browser blocks storage is warned and can still cue', async ({ guestPage }) => {
  await blockStorage(guestPage)
  await openGuestPage({ guestPage, booth: await createOpenBooth({ recordCount: 1 }) })

  await cueFromGuestPage({ guestPage, title: 'Album 1' })

  await expect(guestPage.getByText('Keep this page open')).toBeVisible()
})

test('a sign-up refused for quota suggests mobile data', async ({ guestPage }) => {
  await exhaustSignUpQuota(guestPage)
  await openGuestPage({ guestPage, booth: await createOpenBooth({ recordCount: 1 }) })
  await openRecord({ guestPage, title: 'Album 1' })

  await getCueButton(guestPage).click()
  await submitNickname(guestPage)

  await expect(guestPage.getByRole('alert')).toContainText('Switch to mobile data')
})
