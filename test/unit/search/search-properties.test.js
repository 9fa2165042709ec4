import { assemble, disassemble, getChoseong } from 'es-hangul'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { toKatakana, toRomaji } from 'wanakana'

import { getMatchedTrack } from '#shared/search/matched-track.js'
import { createSearchIndex, searchRecords } from '#shared/search/search-records.js'

import { RECORDS } from './records.js'

const PROPERTY_OPTIONS = { seed: 3, numRuns: 120 }
const KANA_SYLLABLES = [...'あいうえおかきくけこさしすせそたちつてとなにのはふほまみもやゆよらりるわをがじずどばぷ', 'きょ', 'しゃ', 'ちゅ', 'っか', 'っち', 'かん']

const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' }), fc.string({ unit: fc.constantFrom(...'ab (.*[\\$\n&っーャㄳ닭゙') }))
const latinWord = fc.stringMatching(/^[a-z]{5,12}$/)
const hangulWord = fc.string({ unit: fc.integer({ min: 0xac00, max: 0xd7a3 }).map((code) => String.fromCharCode(code)), minLength: 1, maxLength: 5 })
const kanaWord = fc.string({ unit: fc.constantFrom(...KANA_SYLLABLES), minLength: 1, maxLength: 6 })

function assertProperty (...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), PROPERTY_OPTIONS)
}

function expectTitleFound ({ title, query }) {
  const records = [{ artist: '0', title }]
  expect(searchRecords({ searchIndex: createSearchIndex({ records }), query }), query).toEqual(records)
}

test('any query returns distinct records of the index', () => {
  const searchIndex = createSearchIndex({ records: RECORDS })
  assertProperty(anyText, (query) => {
    const results = searchRecords({ searchIndex, query })
    expect(RECORDS.filter((record) => results.includes(record))).toHaveLength(results.length)
  })
})

test('getMatchedTrack returns null or a track of the record for any text', () => {
  assertProperty(anyText, anyText, (title, query) => {
    const track = { title }
    expect([null, track]).toContain(getMatchedTrack({ record: { artist: 'Can', title: 'Soundtracks', tracks: [track] }, query }))
  })
})

test('any title finds its record', () => {
  assertProperty(anyText, (title) => expectTitleFound({ title, query: title }))
})

test('the words of a title find it in any order', () => {
  assertProperty(fc.array(fc.oneof(latinWord, hangulWord, kanaWord), { minLength: 2, maxLength: 5 }), (words) => {
    expectTitleFound({ title: words.join(' '), query: words.toSorted().join(' ') })
  })
})

test('a word is found after any one edit', () => {
  assertProperty(latinWord, fc.nat(), fc.constantFrom(...'aeknz'), (title, offset, letter) => {
    const index = offset % (title.length - 1)
    const [first, second] = title.slice(index)
    for (const replacement of [second, letter + second, first + letter + second, second + first]) {
      expectTitleFound({ title, query: title.slice(0, index) + replacement + title.slice(index + 2) })
    }
  })
})

test('a Hangul word is found after each of its keystrokes', () => {
  assertProperty(hangulWord, (title) => {
    const keystrokes = [...disassemble(title)]
    keystrokes.forEach((keystroke, index) => expectTitleFound({ title, query: assemble(keystrokes.slice(0, index + 1)) }))
  })
})

test('a Hangul word is found by its initials', () => {
  assertProperty(hangulWord, (title) => expectTitleFound({ title, query: getChoseong(title) }))
})

test('hiragana, katakana and romaji find each other', () => {
  assertProperty(kanaWord, (word) => {
    const spellings = [word, toKatakana(word), toRomaji(word)]
    for (const title of spellings) spellings.forEach((query) => expectTitleFound({ title, query }))
  })
})
