import { PDFiumLibrary } from '@hyzyla/pdfium'
import { expect } from '@playwright/test'
import sharp from 'sharp'

import { getGuestPageUrl, openBooth, test } from '#test/e2e/support/pages.js'
import { decodeQrCode } from '#test/e2e/support/qr-code.js'
import { readDataUri, waitForSharedItem } from '#test/e2e/support/share-sheet.js'
import { createTestBooth } from '#test/support/booths.js'

/** Asks the app for the print, then loads the page that it made into the same tab. */
async function openPrintPage ({ page, booth, layout = 'Poster', paper = 'A4' }) {
  await openBooth({ page, account: booth.ownerClient, path: '/settings/print-qr' })
  await page.getByRole('radio', { name: layout }).click()
  await page.getByRole('radio', { name: paper }).click()
  await page.getByRole('button', { name: 'Print or save PDF' }).click()
  const { uris } = await waitForSharedItem({ page })
  await page.goto('about:blank')
  await page.setContent(String(await readDataUri(uris[0])))
}

/** Returns one PNG per page, cropped to the top-left card of columnCount by columnCount. */
async function renderFirstCards ({ pdfBytes, columnCount }) {
  const document = await (await PDFiumLibrary.init()).loadDocument(pdfBytes)
  return Promise.all([...document.pages()].map(async (pdfPage) => {
    const { data, width, height } = await pdfPage.render({ scale: 2, render: 'bitmap' })
    const region = { left: 0, top: 0, width: Math.floor(width / columnCount), height: Math.floor(height / columnCount) }
    return sharp(data, { raw: { width, height, channels: 4 } }).extract(region).png().toBuffer()
  }))
}

for (const { layout, paper, columnCount } of [
  { layout: 'Poster', paper: 'A4', columnCount: 1 },
  { layout: 'Table cards', paper: 'Letter', columnCount: 2 }
]) {
  test(`${layout} on ${paper} is one PDF page whose code opens the guest page`, async ({ page }, testInfo) => {
    const booth = await createTestBooth()
    await openPrintPage({ page, booth, layout, paper })

    const pdfBytes = await page.pdf({ preferCSSPageSize: true, path: testInfo.outputPath('print.pdf') })

    const cardImages = await renderFirstCards({ pdfBytes, columnCount })
    expect(await Promise.all(cardImages.map(decodeQrCode))).toEqual([getGuestPageUrl(booth)])
  })
}

test('markup in the booth name prints as text', async ({ page }) => {
  const name = '</h2><script>alert(1)</script> & Co'

  await openPrintPage({ page, booth: await createTestBooth({ name }) })

  await expect(page.getByRole('heading', { level: 2 })).toHaveText(name)
})
