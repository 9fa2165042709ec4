import { mkdir, writeFile } from 'node:fs/promises'

import { expect } from '@playwright/test'

import { fetchDemoAlbums, seedCrate } from '#dev/seed/seed-crate.js'
import { seedNights } from '#dev/seed/seed-nights.js'
import { openBooth, openBoothPath, test } from '#test/e2e/support/pages.js'
import { readDataUri, waitForSharedItem } from '#test/e2e/support/share-sheet.js'
import { backend, clock, context } from '#test/support/backend.js'
import { createOpenBooth, createTestBooth } from '#test/support/booths.js'
import { cueRecord } from '#test/support/cues.js'
import { playRecords } from '#test/support/nights.js'

import { captureState } from './capture-state.js'

async function createDemoBooth () {
  const booth = await createTestBooth({ plan: 'pro' })
  const records = await seedCrate({ context, boothId: booth.boothId, albums: await fetchDemoAlbums(context) })
  await seedNights({ backend, clock, booth, records })
  return booth
}

/** Presses button or opens path, waits for expectedText, and captures the screen. */
async function captureStep ({ page, name, button, path, expectedText }) {
  if (button) await page.getByRole('button', { name: button, exact: true }).last().click()
  if (path) await openBoothPath({ page, path })
  await captureState({ page, name, expectedText })
}

test('a night in progress', async ({ page }) => {
  await openBooth({ page, account: (await createDemoBooth()).ownerClient })
  const steps = [
    { name: 'cue', button: 'Detect BPM', expectedText: /^118$/ },
    { name: 'cue-bpm', button: 'Room 118 BPM', expectedText: 'Stop listening' },
    { name: 'cue-reply', button: 'Reply', expectedText: 'Send and pass' },
    { name: 'cue-menu', button: 'More actions', expectedText: 'Move down' },
    { name: 'inbox', path: '/inbox', expectedText: 'What speakers' },
    { name: 'inbox-thread', button: /What speakers/, expectedText: 'Thank you!' },
    { name: 'inbox-thread-replied', button: 'Come by the booth.', expectedText: /^Booth · / },
    { name: 'inbox-mute', button: 'Mute', expectedText: 'Also pass their' },
    { name: 'qr-code', path: '/qr-code', expectedText: 'Pick the next record' },
    { name: 'qr-print', path: '/settings/print-qr', expectedText: 'Table cards' },
    { name: 'nights', path: '/nights', expectedText: '5 played' },
    { name: 'night', button: /5 played/, expectedText: 'Set list' },
    { name: 'notes-guests', path: '/liner-notes/guests', expectedText: /cues · / },
    { name: 'notes-never-cued', path: '/liner-notes/never-cued', expectedText: /Never cued \d/ },
    { name: 'notes', path: '/liner-notes', expectedText: 'Busiest hours' }
  ]
  for (const step of steps) {
    await captureStep({ page, ...step })
    await page.keyboard.press('Escape')
  }
  await page.getByText('Go deeper').scrollIntoViewIfNeeded()
  await captureStep({ page, name: 'notes-pro', expectedText: 'Busiest hours' })
  await captureStep({ page, name: 'tonight', path: '/tonight', expectedText: 'Share card' })
  await captureStep({ page, name: 'tonight-end', button: 'End night', expectedText: 'still waiting' })
  await captureStep({ page, name: 'tonight-summary', button: 'End night', expectedText: 'That’s a wrap' })
  await captureStep({ page, name: 'tonight-share', button: 'Share card', expectedText: 'Share as text' })
})

test('a new free booth', async ({ page }) => {
  await openBooth({ page, account: (await createTestBooth()).ownerClient })
  await page.evaluate(() => { globalThis.cueslipPreview.adapters.microphone.promptResult = 'denied' })
  await captureStep({ page, name: 'cue-empty', button: 'Detect BPM', expectedText: 'enable microphone' })
  await captureStep({ page, name: 'inbox-empty', path: '/inbox', expectedText: 'No messages' })
  await captureStep({ page, name: 'tonight-empty', path: '/tonight', expectedText: 'Nothing played yet' })
  await captureStep({ page, name: 'nights-locked', path: '/nights', expectedText: 'Every night, kept' })
  await captureStep({ page, name: 'notes-empty', path: '/liner-notes', expectedText: 'No notes yet' })
  await openBoothPath({ page, path: '/settings/schedule' })
  await page.getByRole('radio', { name: 'Every day' }).click()
  await captureStep({ page, name: 'schedule', expectedText: 'The next day' })
})

test('the longest names, offline', async ({ page }) => {
  const longText = 'The Rise and Fall of Ziggy Stardust and the Spiders from Mars'
  const tracks = [{ position: 'A1', title: longText, durationSec: 300 }]
  const records = [1, 2, 3].map((number) => ({
    artist: `${longText} ${number}`,
    title: longText,
    bpm: 120,
    shelfLocation: 'Back wall, third row',
    tracks
  }))
  const { boothId, ownerClient, recordIds } = await createOpenBooth({ records })
  const cues = await Promise.all(recordIds.map((recordId) => (
    cueRecord({ boothId, recordId, trackPosition: 'A1', nickname: 'W'.repeat(24), note: 'x'.repeat(280) })
  )))
  await ownerClient.playCue({ cueId: cues[0].cueId })
  await openBooth({ page, account: ownerClient, path: '/liner-notes' })
  await page.getByText('Go deeper').scrollIntoViewIfNeeded()
  await captureStep({ page, name: 'notes-locked', expectedText: 'See Pro' })

  await page.context().setOffline(true)
  await captureStep({ page, name: 'cue-offline-long-names', path: '/cue', expectedText: 'You’re offline' })
})

for (const recordCount of [1, 3, 60]) {
  test(`story cards of ${recordCount} records`, async ({ page }) => {
    const booth = await createOpenBooth({ plan: 'pro', records: (await fetchDemoAlbums(context)).slice(-recordCount) })
    await playRecords(booth)
    await openBooth({ page, account: booth.ownerClient, path: '/tonight' })

    await page.getByRole('button', { name: 'Share card' }).click()

    const { uris, mimeType } = await waitForSharedItem({ page })
    expect(mimeType).toBe('image/png')
    await mkdir('screenshots/exports', { recursive: true })
    for (const [index, uri] of uris.entries()) await writeFile(`screenshots/exports/tonight-${recordCount}-${index + 1}.png`, await readDataUri(uri))
  })
}
