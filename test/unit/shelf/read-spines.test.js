import { distance } from 'fastest-levenshtein'
import sharp from 'sharp'
import { expect, test } from 'vitest'

import { readSpines } from '#functions/shelf/ocr/read-spines.js'
import { createPlainImage } from '#test/support/images.js'
import { drawShelfPhoto } from '#test/support/shelf-photo.js'

const TEXTS = ['NICK DRAKE PINK MOON', 'GRANT GREEN IDLE MOMENTS', 'SADE DIAMOND LIFE']
const EXPECTED_LETTERS = TEXTS.map((text) => text.replaceAll(' ', ''))
// Drawn ahead of time, since a machine may have no Korean or Japanese font. The second and fourth spines are upright.
const CJK_PHOTO_PATH = 'test/fixtures/shelf/korean-japanese.jpg'

function getLetters (spine) {
  return spine.phrases.join('').replaceAll(' ', '')
}

async function readLetters (image) {
  return (await readSpines(await image.toBuffer())).map(getLetters)
}

test('readSpines reads downward and upward spines from left to right', async () => {
  expect(await readLetters(drawShelfPhoto(TEXTS))).toEqual(EXPECTED_LETTERS)
})

test('readSpines reads spines that lean', async () => {
  expect(await readLetters(drawShelfPhoto(TEXTS).rotate(10))).toEqual(EXPECTED_LETTERS)
})

test('readSpines locates the records of a stack from top to bottom', async () => {
  const spines = await readSpines(await drawShelfPhoto(TEXTS).rotate(90).toBuffer())

  expect(spines.map(getLetters)).toEqual(EXPECTED_LETTERS)
  expect(spines.map(({ box }) => box.y)).toEqual([60, 100, 140].map((y) => expect.closeTo(y, -1)))
})

test('readSpines keeps the spines of two shelves apart', async () => {
  const shelves = await Promise.all([[TEXTS[0]], [TEXTS[1]]].map((texts) => drawShelfPhoto(texts).toBuffer()))

  const texts = await readLetters(sharp(shelves, { join: { across: 1 } }).jpeg())

  expect(texts.toSorted()).toEqual([EXPECTED_LETTERS[1], EXPECTED_LETTERS[0]])
})

test('readSpines reads sideways and upright Korean and Japanese with at most one wrong character a spine', async () => {
  const expectedTexts = ['산울림아니벌써', '빛과소금', 'はっぴいえんど', '高田みどり']

  const texts = await readLetters(sharp(CJK_PHOTO_PATH))

  expectedTexts.forEach((expectedText, index) => expect(distance(texts[index], expectedText), texts[index]).toBeLessThanOrEqual(1))
})

test.each([[300, 200], [1, 1], [2560, 70]])('readSpines finds nothing in a plain photo of %i by %i', async (width, height) => {
  expect(await readLetters(createPlainImage({ width, height }))).toEqual([])
})
