import fc from 'fast-check'
import { expect, test } from 'vitest'

import { createNullableTextSchema, idSchema } from '#shared/schemas/fields.js'
import { isWithinTextLimit, normalizeUserText } from '#shared/text/user-text.js'

test.each([
  ['collapses whitespace and line breaks', '  table\r\n\t4 ', 'table 4'],
  ['removes printer control bytes', 'a\x1b@\x1dV\x00b', 'a@Vb'],
  ['removes right-to-left overrides', '\u202eabc\u202c', 'abc'],
  ['composes Hangul jamo', '유재하'.normalize('NFD'), '유재하'],
  ['keeps four of a stack of combining marks', `x${'\u0336'.repeat(50)}`, `x${'\u0336'.repeat(4)}`],
  ['keeps an emoji sequence whole', '👨‍👩‍👧‍👦', '👨‍👩‍👧‍👦'],
  ['keeps markup as text', '<b>=1+1</b>', '<b>=1+1</b>']
])('normalizeUserText %s', (description, text, expectedText) => {
  expect(normalizeUserText(text)).toBe(expectedText)
})

test('normalizeUserText is idempotent', () => {
  fc.assert(fc.property(fc.string({ unit: 'binary' }), (text) => {
    expect(normalizeUserText(normalizeUserText(text))).toBe(normalizeUserText(text))
  }), { seed: 1 })
})

test.each([[24, true], [25, false]])('a limit of 24 on %i family emoji gives %s', (emojiCount, expectedResult) => {
  expect(isWithinTextLimit({ text: '👨‍👩‍👧‍👦'.repeat(emojiCount), maxLength: 24 })).toBe(expectedResult)
})

test('one grapheme of unbounded size is over the byte limit', () => {
  expect(isWithinTextLimit({ text: '👩\u200d'.repeat(500), maxLength: 24 })).toBe(false)
})

test('blank optional text parses to null', () => {
  expect(createNullableTextSchema(10).parse('  ')).toBeNull()
})

test.each(['a/b', '..', '__name__', ''])('idSchema rejects "%s"', (id) => {
  expect(idSchema.safeParse(id).success).toBe(false)
})
