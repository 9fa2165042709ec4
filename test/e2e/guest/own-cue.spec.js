import { expect } from '@playwright/test'

import { cueFromGuestPage, fetchCueByTitle, getCueSlip, openGuestPage, spyOnChimes } from '#test/e2e/support/guest-page.js'
import { test as baseTest } from '#test/e2e/support/pages.js'
import { context } from '#test/support/backend.js'
import { createOpenBooth } from '#test/support/booths.js'

const RECORD = { artist: 'Sade', title: 'Promise', coverUrl: '/images/unknown/cover' }

/** Adds `night`: a booth in which guestPage has cued RECORD and shows its slip. */
const test = baseTest.extend({
  night: async ({ guestPage }, provideFixture) => {
    const booth = await createOpenBooth({ records: [RECORD] })
    const fetchChimeCount = await spyOnChimes(guestPage)
    await openGuestPage({ guestPage, booth })
    await cueFromGuestPage({ guestPage, title: RECORD.title })
    const { id: cueId, sessionId } = await fetchCueByTitle({ booth, title: RECORD.title })
    await provideFixture({ ...booth, cueId, sessionId, fetchChimeCount, cueSlip: getCueSlip({ guestPage, title: RECORD.title }) })
  }
})

test('a change to the playing cue does not chime again', async ({ night: { ownerClient, cueId, cueSlip, fetchChimeCount } }) => {
  await ownerClient.playCue({ cueId })
  await expect(cueSlip).toContainText('On now')

  await ownerClient.replyToCue({ cueId, reply: 'Enjoy' })

  await expect(cueSlip).toContainText('Enjoy')
  expect(await fetchChimeCount()).toBe(1)
})

test('a cue whose Play was undone chimes at its real start', async ({ night: { ownerClient, cueId, cueSlip, fetchChimeCount } }) => {
  for (const [functionName, expectedText] of [['playCue', 'On now'], ['undoCueAction', 'in the cue'], ['playCue', 'On now']]) {
    await ownerClient[functionName]({ cueId })
    await expect(cueSlip).toContainText(expectedText)
  }

  expect(await fetchChimeCount()).toBe(2)
})

test('a reload does not announce the playing cue again', async ({ guestPage, night: { ownerClient, cueId, cueSlip } }) => {
  await ownerClient.playCue({ cueId })

  await guestPage.reload()

  await expect(cueSlip).toContainText('On now')
  await expect(guestPage.getByText('Now playing: Promise by Sade')).toBeAttached()
  expect(await guestPage.getByRole('alert').count()).toBe(0)
})

test('a muted chime leaves only the visual alert', async ({ guestPage, night: { ownerClient, cueId, fetchChimeCount } }) => {
  await guestPage.getByRole('button', { name: 'Chime when my record starts' }).click()

  await ownerClient.playCue({ cueId })

  await expect(guestPage.getByRole('alert')).toContainText('Your record is on!')
  expect(await fetchChimeCount()).toBe(0)
})

test('a quiet room does not chime', async ({ guestPage, night: { boothId, ownerClient, cueId, cueSlip, fetchChimeCount } }) => {
  await context.firestore.doc(`booths/${boothId}`).update({ isQuietRoom: true })
  await expect(guestPage.getByRole('button', { name: 'Chime when my record starts' })).toBeHidden()

  await ownerClient.playCue({ cueId })

  await expect(cueSlip).toContainText('On now')
  expect(await fetchChimeCount()).toBe(0)
})

test('End night tells a guest who was still waiting', async ({ guestPage, night: { ownerClient, sessionId, cueSlip } }) => {
  await ownerClient.endSession({ sessionId })

  await expect(guestPage.getByRole('alert')).toContainText('The night ended')
  await expect(cueSlip).toContainText('The night ended')
})

test('Cancel withdraws the cue', async ({ guestPage, night: { cueSlip } }) => {
  await cueSlip.getByRole('button', { name: 'Cancel' }).click()
  await guestPage.getByRole('button', { name: 'Cancel cue' }).click()

  await expect(guestPage.getByRole('heading', { name: 'No cues yet' })).toBeVisible()
})

test('the story card is shared as a 1080 x 1920 PNG, although the cover fails to load', async ({ guestPage, night: { cueSlip } }) => {
  await guestPage.evaluate(() => {
    navigator.canShare = () => true
    navigator.share = async ({ files }) => { [globalThis.sharedFile] = files }
  })

  await cueSlip.getByRole('button', { name: 'Share' }).click()
  await guestPage.getByRole('dialog').getByRole('button', { name: 'Share' }).click()

  const sharedImage = await guestPage.evaluate(async () => {
    const { width, height } = await createImageBitmap(globalThis.sharedFile)
    return { width, height, type: globalThis.sharedFile.type }
  })
  expect(sharedImage).toEqual({ width: 1080, height: 1920, type: 'image/png' })
})
