import { expect } from '@playwright/test'

import {
  cueFromGuestPage, fetchCueByTitle, getCueSlip, openGuestPage, openGuestTab, openRecord, submitNickname
} from '#test/e2e/support/guest-page.js'
import { test } from '#test/e2e/support/pages.js'
import { fetchBoothCollection } from '#test/support/backend.js'

import { captureGuestPage, captureReloadedPage, createShowcaseBooth, LONG_TITLE } from './guest-support.js'

test('guest status', async ({ guestPage }) => {
  const booth = await createShowcaseBooth()
  const { ownerClient } = booth
  await openGuestPage({ guestPage, booth, path: '/cues' })
  await expect(guestPage.getByText('No cues yet')).toBeVisible()
  await captureGuestPage({ guestPage, name: 'status-empty' })

  await ownerClient.playCue(await booth.cueTitle('Head Hunters'))
  await booth.cueTitle('Aja')
  await booth.cueTitle('Scenery')
  await cueFromGuestPage({ guestPage, title: 'Rumours', trackTitle: 'Dreams' })
  const { id: cueId, sessionId } = await fetchCueByTitle({ booth, title: 'Rumours' })
  await ownerClient.replyToCue({ cueId, reply: 'Good call. Side A is ready.' })
  await guestPage.getByRole('alert').getByRole('button', { name: 'Close' }).click()
  await captureGuestPage({ guestPage, name: 'status' })

  await guestPage.getByRole('button', { name: 'Share' }).click()
  await expect(guestPage.getByRole('dialog').getByRole('img')).toBeVisible()
  await captureGuestPage({ guestPage, name: 'story-card' })
  await guestPage.keyboard.press('Escape')

  await guestPage.getByRole('button', { name: 'Cancel' }).click()
  await expect(guestPage.getByRole('dialog')).toContainText('Cancel this cue?')
  await captureGuestPage({ guestPage, name: 'status-cancel' })
  await guestPage.getByRole('button', { name: 'Keep it' }).click()

  await cueFromGuestPage({ guestPage, title: 'For You', note: 'Loud, please.', hasNickname: true })
  await ownerClient.playCue({ cueId })
  await expect(guestPage.getByRole('alert')).toContainText('Your record is on!')
  await captureGuestPage({ guestPage, name: 'status-playing' })

  await guestPage.goto('about:blank')
  await ownerClient.finishCue({ cueId })
  await openGuestPage({ guestPage, booth, path: '/cues' })
  await expect(guestPage.getByRole('alert')).toContainText('First Spin')
  await guestPage.getByRole('region', { name: 'Played tonight' }).scrollIntoViewIfNeeded()
  await captureGuestPage({ guestPage, name: 'status-badge-earned' })

  await ownerClient.endSession({ sessionId })
  await guestPage.reload()
  await expect(getCueSlip({ guestPage, title: 'For You' })).toContainText('The night ended')
  await captureGuestPage({ guestPage, name: 'status-night-ended' })
})

test('guest longest names and a custom accent', async ({ guestPage }) => {
  const booth = await createShowcaseBooth({
    name: 'The Listening Room at the Very End of the Long Corridor',
    capPerGuest: 1,
    settings: { accentColor: '#2b6fd6' },
    extraRecords: [{ title: LONG_TITLE, artist: 'David Bowie with the Spiders from Mars and the London Philharmonic Orchestra' }]
  })
  await booth.ownerClient.playCue(await booth.cueTitle(LONG_TITLE))
  await openGuestPage({ guestPage, booth })
  await cueFromGuestPage({ guestPage, title: LONG_TITLE })
  await captureGuestPage({ guestPage, name: 'status-long-names' })

  await guestPage.getByRole('button', { name: 'Share' }).click()
  await expect(guestPage.getByRole('dialog').getByRole('img')).toBeVisible()
  await captureGuestPage({ guestPage, name: 'story-card-long-names' })
  await guestPage.keyboard.press('Escape')

  await openRecord({ guestPage, title: LONG_TITLE })
  await expect(guestPage.getByText('No track list for this one.')).toBeVisible()
  await captureGuestPage({ guestPage, name: 'record-long-names' })

  await guestPage.goBack()
  await openRecord({ guestPage, title: 'For You' })
  await expect(guestPage.getByText("You've used your cues for tonight.")).toBeVisible()
  await captureGuestPage({ guestPage, name: 'record-cap-reached' })

  await guestPage.addStyleTag({ content: ':root { font-size: 200% }' })
  await guestPage.goBack()
  await captureGuestPage({ guestPage, name: 'crate-large-text' })
  await openGuestTab({ guestPage, name: 'My cues' })
  await captureGuestPage({ guestPage, name: 'status-large-text' })
})

test('guest chat', async ({ guestPage }) => {
  const booth = await createShowcaseBooth()
  await openGuestPage({ guestPage, booth, path: '/chat' })
  await expect(guestPage.getByText('Talk to the booth')).toBeVisible()
  await captureGuestPage({ guestPage, name: 'chat-empty' })

  await guestPage.getByRole('textbox').fill('What was the record before this one?')
  await guestPage.keyboard.press('Enter')
  await submitNickname(guestPage)
  await expect(guestPage.getByRole('log')).toBeVisible()
  await openGuestTab({ guestPage, name: 'Crate' })
  const [{ id: guestId }] = await fetchBoothCollection(booth.boothId, 'guests')
  await booth.ownerClient.sendBoothMessage({ messageId: 'reply', guestId, text: 'Scenery, by Ryo Fukui. A 1976 pressing.' })
  await expect(guestPage.getByRole('img', { name: '1 unread' })).toBeVisible()
  await captureGuestPage({ guestPage, name: 'chat-unread' })

  await booth.ownerClient.setGuestMuted({ guestId, isMuted: true, shouldPassCues: false })
  await openGuestTab({ guestPage, name: 'Booth' })
  await expect(guestPage.getByText('isn’t taking cues or messages from you')).toBeVisible()
  await captureGuestPage({ guestPage, name: 'chat-muted' })
})

test('guest display', async ({ guestPage }) => {
  const booth = await createShowcaseBooth()
  await openGuestPage({ guestPage, booth, path: '/display' })
  await expect(guestPage.getByText('What should we play?')).toBeVisible()
  await captureReloadedPage({ guestPage, name: 'display-idle', readyLocator: guestPage.getByRole('img') })

  await booth.ownerClient.playCue(await booth.cueTitle('Head Hunters'))
  for (const title of ['For You', '사랑하기 때문에', 'Rumours', 'Aja', 'Scenery']) await booth.cueTitle(title)
  await captureReloadedPage({ guestPage, name: 'display', readyLocator: guestPage.getByText('Watermelon Man') })
})
