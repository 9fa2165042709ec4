import { expect, test } from 'vitest'

import { createTranslator, getErrorText } from '#guest/i18n/translate.js'
import en from '#shared/locales/en/guest.js'
import ja from '#shared/locales/ja/guest.js'

const t = createTranslator(en)

test.each([[1, '1 record'], [1284, '1,284 records']])('t formats count=%i as "%s"', (count, expectedText) => {
  expect(t('crate.resultCount', { count })).toBe(expectedText)
})

test('t uses the one form of a language without a singular', () => {
  expect(createTranslator(ja)('crate.resultCount', { count: 1 })).toBe('1枚')
})

test('t inserts a value literally', () => {
  expect(t('record.cue', { title: '$& {{title}}' })).toBe('Cue “$& {{title}}”')
})

test('getErrorText includes the position of a duplicate', () => {
  expect(getErrorText({ t, details: { code: 'DUPLICATE_CUE', position: 3 } })).toBe('This record is already No. 3 in the cue.')
})

test('getErrorText falls back to the text of UNKNOWN', () => {
  expect(getErrorText({ t, details: { code: 'ID_CONFLICT' } })).toBe(en.errors.UNKNOWN)
})
