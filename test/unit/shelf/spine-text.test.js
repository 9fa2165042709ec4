import { expect, test } from 'vitest'

import { getCatalogQueries, hasRecordName, parseSpinePhrases } from '#functions/shelf/spine-text.js'

test.each([
  ['splits at a separator', ['SADE - DIAMOND LIFE'], ['SADE', 'DIAMOND LIFE']],
  ['splits Japanese at an unspaced slash', ['はっぴいえんど/風街ろまん'], ['はっぴいえんど', '風街ろまん']],
  ['keeps punctuation inside a name', ['AC/DC', 'The Man-Machine'], ['AC/DC', 'The Man-Machine']],
  ['drops catalog numbers and the format', ['CL 1355', 'Blue Train BST 81577', 'STEREO'], ['Blue Train']],
  ['keeps a year', ['LIVE 1975'], ['LIVE 1975']],
  ['drops stray marks', ['_.김광석'], ['김광석']]
])('parseSpinePhrases %s', (description, lines, expected) => {
  expect(parseSpinePhrases(lines)).toEqual(expected)
})

test.each([[['Yes', 'Yes'], true], [['杏里'], true], [['EMI'], false], [['1234567'], false], [[], false]])('hasRecordName of %j is %s', (phrases, expected) => {
  expect(hasRecordName(phrases)).toBe(expected)
})

test('getCatalogQueries starts with all of the text, then each phrase', () => {
  expect(getCatalogQueries(['Nick Drake', 'Pink Moon']).slice(0, 3)).toEqual(['Nick Drake Pink Moon', 'Nick Drake', 'Pink Moon'])
})

test('getCatalogQueries halves a single phrase', () => {
  expect(getCatalogQueries(['NICK DRAKE PINK MOON']).slice(1, 3)).toEqual(['NICK DRAKE', 'PINK MOON'])
})

test('getCatalogQueries restores spaces before capitals', () => {
  expect(getCatalogQueries(['PaulMcCartneyRam'])[0]).toBe('Paul McCartney Ram')
})

test('getCatalogQueries tries the start of each run of unspaced words', () => {
  expect(getCatalogQueries(['HERBIEHANCOCK', 'MAIDENVOYAGE'])).toContain('HERBI MAIDE')
})
