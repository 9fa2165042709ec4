import { expect, test } from 'vitest'

import { wrapText } from '#guest/story-card/wrap-text.js'

const fitsLine = (line) => line.length <= 8

test.each([
  ['keeps text that fits', 'Dreams', ['Dreams']],
  ['breaks at a space', 'Kind of Blue', ['Kind of', 'Blue']],
  ['breaks text without spaces between graphemes', 'プラスティック・ラブ', ['プラスティック・', 'ラブ']],
  ['ends the last line with an ellipsis', 'Songs in the Key of Life', ['Songs in', 'the Key…']],
  ['keeps a surrogate pair whole', '1234567🎷', ['1234567', '🎷']]
])('wrapText %s', (description, text, expectedLines) => {
  expect(wrapText({ text, maxLineCount: 2, fitsLine })).toEqual(expectedLines)
})
