// Line breaking for a canvas, which has none of its own.

import { splitGraphemes } from 'unicode-segmenter/grapheme'

const ELLIPSIS = '…'

/** Returns the longest start of text for which fitsLine(start) holds. It has at least one grapheme. */
function getFittingPrefix ({ text, fitsLine }) {
  let prefix = ''
  for (const grapheme of splitGraphemes(text)) {
    if (prefix && !fitsLine(prefix + grapheme)) break
    prefix += grapheme
  }
  return prefix
}

/** Breaks text at a space where it can, else between graphemes. The last allowed line ends in an ellipsis if text is left. */
export function wrapText ({ text, maxLineCount, fitsLine }) {
  if (fitsLine(text)) return [text]
  if (maxLineCount === 1) return [getFittingPrefix({ text, fitsLine: (line) => fitsLine(line + ELLIPSIS) }).trimEnd() + ELLIPSIS]

  const prefixLength = getFittingPrefix({ text, fitsLine }).length
  const spaceIndex = text.lastIndexOf(' ', prefixLength)
  const breakIndex = spaceIndex > 0 ? spaceIndex : prefixLength
  return [text.slice(0, breakIndex), ...wrapText({ text: text.slice(breakIndex).trimStart(), maxLineCount: maxLineCount - 1, fitsLine })]
}
