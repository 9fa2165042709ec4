import fc from 'fast-check'
import { expect, test } from 'vitest'

import { createGramFilter, createSignature, findCandidates } from '#shared/search/gram-filter.js'

function findTexts ({ texts, conditions }) {
  const gramFilter = createGramFilter(texts.map((text) => ({ text, signature: createSignature([text]) })))
  return findCandidates({ gramFilter, conditions }).map(({ text }) => text)
}

test('any part of a text finds that text, among texts that fill several tables', () => {
  const anyTexts = fc.array(fc.string({ unit: fc.constantFrom(...'abcde \nㅇ街'), maxLength: 20 }), { minLength: 70, maxLength: 70 })

  fc.assert(fc.property(anyTexts, fc.nat(69), fc.nat(8), fc.nat(8), (texts, textIndex, startIndex, length) => {
    const fragment = texts[textIndex].slice(startIndex, startIndex + length)
    expect(findTexts({ texts, conditions: [[[fragment]]] })).toContain(texts[textIndex])
  }), { seed: 5, numRuns: 200 })
})

test.each([
  ['a fragment with a leading space must start a word', [[[' rain']]], [' purple rain ']],
  ['a fragment may span words', [[['bluetrain']]], [' blue train ']],
  ['every fragment of an alternative must occur', [[['blue', 'rain']]], [' blue train ']],
  ['one alternative meets a condition', [[['purple'], ['train']]], [' blue train ', ' purple rain ']],
  ['every condition must be met', [[['blue']], [['kind']]], [' kind of blue ']]
])('%s', (description, conditions, expectedTexts) => {
  expect(findTexts({ texts: [' blue train ', ' purple rain ', ' kind of blue '], conditions })).toEqual(expectedTexts)
})
