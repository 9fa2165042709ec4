// The bitmap font of raster tickets. Each page is the base64 of 256 glyphs; a glyph is 33 bytes: its bytes per row
// (0 when absent, 1 or 2), then 16 rows. 33 bytes are 44 base64 characters, so one glyph decodes without its page.

import { toByteArray } from 'base64-js'

import pagesByIndex from '#assets/fonts/ticket-font.json'

export const GLYPH_HEIGHT = 16

const GLYPHS_PER_PAGE = 256
const ENCODED_GLYPH_LENGTH = 44
const REPLACEMENT_CHARACTER = '\ufffd'

/** Returns `{ width, hasPixel(x, y) }` for one code point, or the replacement glyph when the font lacks it. */
export function getGlyph (character) {
  const codePoint = character.codePointAt(0)
  const page = pagesByIndex[Math.floor(codePoint / GLYPHS_PER_PAGE)] ?? ''
  const offset = codePoint % GLYPHS_PER_PAGE * ENCODED_GLYPH_LENGTH
  const [bytesPerRow, ...bitmap] = toByteArray(page.slice(offset, offset + ENCODED_GLYPH_LENGTH))
  if (!bytesPerRow) return getGlyph(REPLACEMENT_CHARACTER)

  return { width: bytesPerRow * 8, hasPixel: (x, y) => (bitmap[y * bytesPerRow + (x >> 3)] & (0x80 >> x % 8)) !== 0 }
}
