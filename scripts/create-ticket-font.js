// Usage: node scripts/create-ticket-font.js unifont_jp.hex unifont_upper.hex
// Writes the subset of GNU Unifont that tickets use, in the format that booth/printer/ticket-font.js describes.

import { readFileSync, writeFileSync } from 'node:fs'

const OUTPUT_PATH = 'assets/fonts/ticket-font.json'
const GLYPHS_PER_PAGE = 256
const GLYPH_HEIGHT = 16
const BYTES_PER_GLYPH = 1 + GLYPH_HEIGHT * 2

const CODE_POINT_RANGES = [
  [0x0020, 0x04ff], // Latin, Greek and Cyrillic
  [0x1e00, 0x1eff], // Vietnamese
  [0x2000, 0x27ff], // Punctuation and symbols
  [0x2b00, 0x2bff], // Arrows and stars
  [0x3000, 0x33ff], // Kana, jamo and CJK punctuation
  [0x4e00, 0x9fff], // Kanji and hanja
  [0xac00, 0xd7a3], // Hangul syllables
  [0xfa00, 0xfaff], // Kanji variants in names
  [0xff00, 0xfffd], // Full-width and half-width forms
  [0x1f100, 0x1f7ff], // Emoji
  [0x1f900, 0x1faff]
]

const pagesByIndex = new Map()

function addGlyph ({ codePoint, bitmapHex }) {
  const pageIndex = Math.floor(codePoint / GLYPHS_PER_PAGE)
  if (!pagesByIndex.has(pageIndex)) pagesByIndex.set(pageIndex, Buffer.alloc(GLYPHS_PER_PAGE * BYTES_PER_GLYPH))

  const bitmap = Buffer.from(bitmapHex, 'hex')
  const bytesPerRow = bitmap.length / GLYPH_HEIGHT
  pagesByIndex.get(pageIndex).set([bytesPerRow, ...bitmap], codePoint % GLYPHS_PER_PAGE * BYTES_PER_GLYPH)
}

for (const line of process.argv.slice(2).flatMap((hexPath) => readFileSync(hexPath, 'utf8').trim().split('\n'))) {
  const [codePointHex, bitmapHex] = line.split(':')
  const codePoint = Number.parseInt(codePointHex, 16)
  if (CODE_POINT_RANGES.some(([first, last]) => codePoint >= first && codePoint <= last)) addGlyph({ codePoint, bitmapHex })
}

const encodedPages = Object.fromEntries([...pagesByIndex].map(([pageIndex, page]) => [pageIndex, page.toString('base64')]))
writeFileSync(OUTPUT_PATH, `${JSON.stringify(encodedPages, null, 2)}\n`)
