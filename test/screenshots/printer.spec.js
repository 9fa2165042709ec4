import { expect } from '@playwright/test'

import { PATHS } from '#booth/routes.js'
import { openBooth, openBoothPath, test } from '#test/e2e/support/pages.js'
import { createOpenBooth, createTestBooth } from '#test/support/booths.js'
import { cueRecord } from '#test/support/cues.js'

import { captureState } from './capture-state.js'

function setPrinterCondition ({ page, condition }) {
  return page.evaluate((value) => { globalThis.cueslipPreview.adapters.printerSocket.condition = value }, condition)
}

async function submitAddress ({ page, address = '192.168.1.50' }) {
  await page.getByLabel('Printer address').fill(address)
  await page.getByRole('button', { name: 'Pair and print a test' }).click()
}

test('printer on a free venue', async ({ page }) => {
  const { ownerClient } = await createTestBooth({ name: 'The Longest Listening Room and Record Library of Euljiro 3ga' })
  await openBooth({ page, account: ownerClient, path: PATHS.printer })
  await captureState({ page, name: 'printer-locked', expectedText: 'See Pro' })
})

test('printer on a DJ booth', async ({ page }) => {
  const { ownerClient } = await createTestBooth({ type: 'dj', plan: 'pro' })
  await openBooth({ page, account: ownerClient, path: PATHS.printer })
  await captureState({ page, name: 'printer-dj', expectedText: 'DJ booths don’t include it' })
})

test('pairing a printer', async ({ page }) => {
  const { ownerClient } = await createTestBooth({ plan: 'pro' })
  await openBooth({ page, account: ownerClient, path: PATHS.printer })
  await captureState({ page, name: 'printer-unpaired', expectedText: 'Each new cue prints' })

  await submitAddress({ page, address: '192.168.1' })
  await captureState({ page, name: 'printer-invalid-address', expectedText: 'Enter an address like' })

  await setPrinterCondition({ page, condition: 'unreachable' })
  await submitAddress({ page })
  await captureState({ page, name: 'printer-unreachable', expectedText: 'Check that it is on' })

  await setPrinterCondition({ page, condition: 'ready' })
  await submitAddress({ page })
  await captureState({ page, name: 'printer-paired', expectedText: 'Paired with this device' })

  await setPrinterCondition({ page, condition: 'outOfPaper' })
  await page.getByRole('button', { name: 'Print a test ticket' }).click()
  await captureState({ page, name: 'printer-out-of-paper', expectedText: 'Needs attention' })

  await page.getByRole('button', { name: 'Unpair' }).click()
  await captureState({ page, name: 'printer-unpair', expectedText: 'Unpair the printer?' })
})

test('unprinted tickets on the Cue', async ({ page }) => {
  const { boothId, ownerClient, recordIds } = await createOpenBooth({ plan: 'pro', recordCount: 2 })
  await openBooth({ page, account: ownerClient, path: PATHS.printer })
  await submitAddress({ page })
  await expect(page.getByText('Paired with this device')).toBeVisible()
  await setPrinterCondition({ page, condition: 'unreachable' })
  await openBoothPath({ page, path: PATHS.cue })

  for (const recordId of recordIds) await cueRecord({ boothId, recordId })
  await captureState({ page, name: 'cue-unprinted-tickets', expectedText: '2 tickets have not printed.' })
})

test('the error boundary', async ({ page }) => {
  await openBooth({ page, account: (await createTestBooth()).ownerClient })
  await page.evaluate(() => { globalThis.cueslipPreview.adapters.screenStack.Stack = () => { throw new Error('Rendering failed') } })
  await openBoothPath({ page, path: PATHS.printer })
  await captureState({ page, name: 'crash', expectedText: 'The needle skipped' })
})
