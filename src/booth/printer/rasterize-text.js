// Draws text as 1-bit images. It does not capture a view, because Android mounts no views while the screen is locked.

import { getGlyph, GLYPH_HEIGHT } from './ticket-font.js'

const LINE_GAP_DOTS = 8
// A bitmap font cannot compose, so marks, joiners and skin tones are left out and their base characters remain.
const COMBINING_PATTERN = /[\p{M}\p{Cf}]|[\u{1f3fb}-\u{1f3ff}]/gu

function getTotalWidth (glyphs) {
  return glyphs.reduce((width, glyph) => width + glyph.width, 0)
}

/** Breaks between words, and inside a word that is wider than maxWidth, as Japanese sentences are. */
function wrapGlyphs ({ text, maxWidth }) {
  const lines = []
  for (const word of text.replace(COMBINING_PATTERN, '').split(' ')) {
    const glyphs = [...word].map(getGlyph)
    const spacedGlyphs = [getGlyph(' '), ...glyphs]
    if (lines.length > 0 && getTotalWidth(lines.at(-1)) + getTotalWidth(spacedGlyphs) <= maxWidth) {
      lines.at(-1).push(...spacedGlyphs)
      continue
    }
    lines.push([])
    for (const glyph of glyphs) {
      if (getTotalWidth(lines.at(-1)) + glyph.width > maxWidth) lines.push([])
      lines.at(-1).push(glyph)
    }
  }
  return lines
}

function drawRow ({ glyphs, y, scale, bytesPerRow }) {
  const row = new Uint8Array(bytesPerRow)
  let leftDot = 0
  for (const glyph of glyphs) {
    for (let x = 0; x < glyph.width; x += 1, leftDot += scale) {
      if (!glyph.hasPixel(x, y)) continue
      for (let dot = leftDot; dot < leftDot + scale; dot += 1) row[dot >> 3] |= 0x80 >> dot % 8
    }
  }
  return row
}

function drawLine ({ glyphs, scale, bytesPerRow }) {
  const height = GLYPH_HEIGHT * scale + LINE_GAP_DOTS
  const bytes = new Uint8Array(bytesPerRow * height)
  for (let y = 0; y < GLYPH_HEIGHT; y += 1) {
    const row = drawRow({ glyphs, y, scale, bytesPerRow })
    for (let copyIndex = 0; copyIndex < scale; copyIndex += 1) bytes.set(row, (y * scale + copyIndex) * bytesPerRow)
  }
  return { bytesPerRow, height, bytes }
}

/** Returns one `{ bytesPerRow, height, bytes }` per wrapped line: most significant bit first, 1 is black. */
export function rasterizeText ({ text, scale, widthDots }) {
  return wrapGlyphs({ text, maxWidth: widthDots / scale }).map((glyphs) => drawLine({ glyphs, scale, bytesPerRow: widthDots / 8 }))
}
