import { expect, test } from 'vitest'

import { rasterizeText } from '#booth/printer/rasterize-text.js'

const UNASSIGNED_CHARACTER = '\u{e1234}'

function rasterizeBody (text) {
  return rasterizeText({ text, scale: 2, widthDots: 384 })
}

function formatRows ({ bytesPerRow, height, bytes }) {
  const bits = [...bytes].map((byte) => byte.toString(2).padStart(8, '0')).join('').replaceAll('0', '.').replaceAll('1', '#')
  return Array.from({ length: height }, (_, y) => bits.slice(y * bytesPerRow * 8, (y + 1) * bytesPerRow * 8))
}

test('a glyph is drawn upright, with 1 for black and the most significant bit on the left', () => {
  const [image] = rasterizeText({ text: 'L', scale: 1, widthDots: 8 })

  expect([...new Set(formatRows(image))]).toEqual(['........', '.#......', '.######.'])
})

test.each(['똠', '힣', 'ㅋ', '郎', '髙', '﨑', 'ヴ', 'ｱ', '🎉', '🥹', '❤', 'ễ'])('the font has a glyph for %s', (character) => {
  expect(rasterizeBody(character)).not.toEqual(rasterizeBody(UNASSIGNED_CHARACTER))
})

test('a character that the font lacks is drawn as the replacement character', () => {
  expect(rasterizeBody(UNASSIGNED_CHARACTER)).toEqual(rasterizeBody('\ufffd'))
})

test('an emoji with a skin tone or a variation selector is drawn as its base', () => {
  expect(rasterizeBody('👍🏽❤️')).toEqual(rasterizeBody('👍❤'))
})

test('Korean breaks between words', () => {
  expect(rasterizeBody('창가 자리에서 친구에게 신청해요')).toEqual([...rasterizeBody('창가 자리에서 친구에게'), ...rasterizeBody('신청해요')])
})

test('Japanese with no spaces breaks at the edge of the paper', () => {
  expect(rasterizeBody('あ'.repeat(13))).toEqual([...rasterizeBody('あ'.repeat(12)), ...rasterizeBody('あ')])
})
