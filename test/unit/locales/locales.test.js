import { readdirSync, readFileSync } from 'node:fs'

import { describe, expect, test } from 'vitest'

import { ERROR_CODES } from '#shared/error-codes.js'
import englishBoothTexts from '#shared/locales/en/booth.js'

function flattenTexts (texts, keyPrefix = '') {
  return Object.entries(texts).flatMap(([key, value]) => (
    typeof value === 'string' ? [[keyPrefix + key, value]] : flattenTexts(value, `${keyPrefix}${key}.`)
  ))
}

/** Korean and Japanese have no singular form, so `_one` keys are left out. */
async function fetchPlaceholdersByKey ({ language, program }) {
  const { default: texts } = await import(`../../../src/shared/locales/${language}/${program}.js`)
  return Object.fromEntries(flattenTexts(texts)
    .filter(([key]) => !key.endsWith('_one'))
    .map(([key, text]) => [key, [...new Set(text.match(/\{\{.*?\}\}/g))].sort()]))
}

function getLiteralKeys (directory) {
  const sourcePaths = readdirSync(directory, { recursive: true }).filter((path) => /\.jsx?$/.test(path))
  return sourcePaths.flatMap((path) => [...readFileSync(`${directory}/${path}`, 'utf8').matchAll(/\bt\('([\w.]+)'/g)].map((match) => match[1]))
}

describe.each(['booth', 'guest'])('the %s texts', (program) => {
  test.each(['ko', 'ja'])('%s has the keys and placeholders of English', async (language) => {
    expect(await fetchPlaceholdersByKey({ language, program })).toEqual(await fetchPlaceholdersByKey({ language: 'en', program }))
  })
})

test('every error code has a booth text', () => {
  expect(Object.keys(englishBoothTexts.errors).sort()).toEqual(Object.keys(ERROR_CODES).sort())
})

test('every key that the booth app names exists', () => {
  const definedKeys = flattenTexts(englishBoothTexts).map(([key]) => `${key.replace(/_(one|other)$/, '')}.`)

  const missingKeys = getLiteralKeys('src/booth').filter((key) => !definedKeys.some((definedKey) => definedKey.startsWith(`${key}.`)))

  expect(missingKeys).toEqual([])
})
