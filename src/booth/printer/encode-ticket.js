// Turns a ticket's sections into ESC/POS bytes.

import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder'

import { rasterizeText } from './rasterize-text.js'

// 80 mm printers are 512 or 576 dots wide. The smaller width fits both.
const PAPER_FORMATS = { 58: { columns: 32, widthDots: 384 }, 80: { columns: 42, widthDots: 512 } }
const FEED_LINE_COUNT = 4
const RASTER_COMMAND = [0x1d, 0x76, 0x30, 0x00]
// A printer obeys DLE (0x10) even inside image data. From a scale of 2, no black dot is alone, so no byte is 0x10.
const BODY_SCALE = 2
const LARGE_SCALE = 3
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/

export const PAPER_WIDTHS_MM = Object.keys(PAPER_FORMATS).map(Number)

function addTextLine ({ encoder, line }) {
  if (line.isLarge) encoder.size(2, 2).line(line.text).size(1, 1)
  else encoder.line(line.text)
}

function addRasterLine ({ encoder, line, widthDots }) {
  const scale = line.isLarge ? LARGE_SCALE : BODY_SCALE
  for (const { bytesPerRow, height, bytes } of rasterizeText({ text: line.text, scale, widthDots })) {
    encoder.raw([...RASTER_COMMAND, bytesPerRow, 0, height, 0]).raw(bytes)
  }
}

/** Only printable ASCII is sent as text. Any other ticket is an image, which needs no code page or regional font. */
export function encodeTicket ({ sections, paperWidthMm }) {
  const { columns, widthDots } = PAPER_FORMATS[paperWidthMm]
  const addLine = sections.flat().every((line) => PRINTABLE_ASCII_PATTERN.test(line.text)) ? addTextLine : addRasterLine
  const encoder = new ReceiptPrinterEncoder({ columns, newline: '\n', feedBeforeCut: FEED_LINE_COUNT }).initialize()

  sections.forEach((lines, sectionIndex) => {
    if (sectionIndex > 0) encoder.line('-'.repeat(columns))
    for (const line of lines) addLine({ encoder, line, widthDots })
  })
  return encoder.cut('partial').encode()
}
