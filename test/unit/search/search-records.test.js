import { describe, expect, test } from 'vitest'

import { createSearchIndex, searchRecords } from '#shared/search/search-records.js'

import { RECORDS } from './records.js'

function searchTitles (query, records = RECORDS) {
  return searchRecords({ searchIndex: createSearchIndex({ records }), query }).map((record) => record.title)
}

describe('searchRecords finds exactly one record by', () => {
  test.each([
    ['a prefix of the artist', 'coltr', 'Blue Train'],
    ['a track title', 'freddie freeloader', 'Kind of Blue'],
    ['words of several fields in any order', 'green davis kind', 'Kind of Blue'],
    ['an alias', '비틀즈', 'Abbey Road'],
    ['another case', 'PARKLIFE', 'Parklife'],
    ['letters without their accents', 'bjork debut', 'Début'],
    ['a plain letter for ø', 'royk', 'Melody A.M.'],
    ['a straight quote for a curly one', "what's", 'What’s Going On'],
    ['a word without its apostrophe', 'whats', 'What’s Going On'],
    ['a name without its punctuation', 'acdc', 'Back in Black'],
    ['a space for punctuation', 'ac dc', 'Back in Black'],
    ['initials without periods', 'rem', 'Murmur'],
    ['"and" for an ampersand', 'simon and garfunkel', 'Bookends'],
    ['a name that has no letters', '!!!', 'Myth Takes'],
    ['words without spaces', 'kindofblue', 'Kind of Blue'],
    ['half-width letters for full-width ones', 'variety', 'ＶＡＲＩＥＴＹ'],
    ['full-width letters for half-width ones', 'ａｂｂｅｙ', 'Abbey Road'],
    ['Korean without its spaces', '사랑하기때문에', '사랑하기 때문에'],
    ['Korean with extra spaces', '유 재 하', '사랑하기 때문에'],
    ['Hangul initials', 'ㅇㅈㅎ', '사랑하기 때문에'],
    ['Hangul initials that the keyboard merged', 'ㄱㄳ', '다시 부르기'],
    ['a syllable followed by initials', '유ㅈㅎ', '사랑하기 때문에'],
    ['hiragana for katakana', 'ぷらすてぃっく', 'ＶＡＲＩＥＴＹ'],
    ['katakana for hiragana', 'ハッピイ', '風街ろまん'],
    ['half-width katakana', 'ﾌﾟﾗｽﾃｨｯｸ', 'ＶＡＲＩＥＴＹ'],
    ['romaji for hiragana', 'happiiendo', '風街ろまん'],
    ['romaji for katakana with a small vowel', 'fanta', 'ファンタジー'],
    ['romaji without long vowels', 'tokyo', 'とうきょうのうた'],
    ['Kunrei romaji', 'yakusimaruetuko', 'とうきょうのうた'],
    ['kana for romaji', 'さかな', 'Kikuuiki'],
    ['kana that follows a long vowel', 'うた', 'とうきょうのうた'],
    ['the first half of a kana syllable', 'フ', 'ファンタジー'],
    ['kanji inside a word', '街', '風街ろまん']
  ])('%s', (description, query, expectedTitle) => {
    expect(searchTitles(query)).toEqual([expectedTitle])
  })
})

test.each([
  ['유재하', ['ㅇ', '유', '윶', '유재', '유쟇', '유재ㅎ'], '사랑하기 때문에'],
  ['김광석', ['기', '김ㄱ', '김고', '김과', '김광ㅅ', '김광서'], '다시 부르기']
])('every keystroke of %s keeps its record in the results', (name, queries, expectedTitle) => {
  for (const query of queries) expect(searchTitles(query), query).toContain(expectedTitle)
})

describe('searchRecords forgives', () => {
  test.each([
    ['a wrong letter', 'coltrene', 'Blue Train'],
    ['a wrong first letter', 'koltrane', 'Blue Train'],
    ['a missing letter', 'mitchll', 'Blue'],
    ['an extra letter', 'davvis', 'Kind of Blue'],
    ['swapped letters', 'jnoi', 'Blue'],
    ['a typo in the shorter of two words', 'mlies freeloader', 'Kind of Blue'],
    ['a wrong Hangul vowel', '유제하', '사랑하기 때문에'],
    ['a wrong Hangul syllable', '사랑하는때문에', '사랑하기 때문에'],
    ['a wrong kana', 'やくしまねえつこ', 'とうきょうのうた']
  ])('%s', (description, query, expectedTitle) => {
    expect(searchTitles(query)).toEqual([expectedTitle])
  })
})

test('a typo is not forgiven when a record matches exactly', () => {
  expect(searchTitles('blur')).toEqual(['Parklife'])
})

test.each(['kolltrene', 'mlies dvais'])('the two typos of "%s" are not forgiven', (query) => {
  expect(searchTitles(query)).toEqual([])
})

test('a typo is not forgiven in Hangul initials', () => {
  expect(searchTitles('ㅇㅈㅋ')).toEqual([])
})

test('a record must match every word', () => {
  expect(searchTitles('davis parklife')).toEqual([])
})

test('a short word does not match inside another word when it starts one', () => {
  expect(searchTitles('eno')).toEqual(['Another Green World'])
})

test('a short word matches inside another word when it starts none', () => {
  expect(searchTitles('trane')).toEqual(['Blue Train'])
})

test('the long vowel rule of romaji does not apply to English', () => {
  expect(searchTitles('moon', [...RECORDS, { artist: 'Nick Drake', title: 'Pink Moon' }])).toEqual(['Pink Moon'])
})

test('a whole title ranks above the start of a title, and that above a later word', () => {
  expect(searchTitles('blue')).toEqual(['Blue', 'Blue Train', 'Kind of Blue'])
})

test('an album title ranks above a track title', () => {
  expect(searchTitles('river')).toEqual(['The River', 'Blue'])
})

test('an artist without its leading "The" ranks as a whole name', () => {
  expect(searchTitles('beatles')).toEqual(['Abbey Road', 'Beatles Bag'])
})

test('adjacent words rank above scattered words', () => {
  expect(searchTitles('so what')).toEqual(['Kind of Blue', 'What’s Going On'])
})

test('a blank query returns every record in order', () => {
  expect(searchTitles('  ')).toEqual(RECORDS.map((record) => record.title))
})

test('createSearchIndex does not read a record object that an earlier index has read', () => {
  let readCount = 0
  const record = { artist: 'Can', get title () { readCount += 1; return 'Tago Mago' } }
  createSearchIndex({ records: [record] })
  const firstReadCount = readCount

  createSearchIndex({ records: [...RECORDS, record] })

  expect(readCount).toBe(firstReadCount)
})
