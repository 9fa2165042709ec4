import fc from 'fast-check'
import { expect, test } from 'vitest'

import { getRankedMatches } from '#functions/lookups/match-score.js'

function isMatch (queryText, candidateText) {
  const [query, candidate] = [queryText, candidateText].map((text) => text.split(' | ')).map(([artist, title]) => ({ artist, title }))
  return getRankedMatches({ query, candidates: [candidate] }).length === 1
}

test.each([
  ['fleetwood mac | rumors', 'Fleetwood Mac | Rumours'],
  ['Beatles, The | Abbey Road', 'The Beatles | Abbey Road (2019 Mix)'],
  ['Davis, Miles | Kind Of Blue', 'Miles Davis | Kind of Blue (Legacy Edition)'],
  ['Bill Evans | Waltz for Debby', 'Bill Evans Trio | Waltz For Debby [Remastered 2010]'],
  ['Art Blakey | Moanin’', 'Art Blakey & The Jazz Messengers | Moanin\''],
  ['Bjork | Homogenic', 'Björk | Homogenic - 2015 Remaster'],
  ['Simon and Garfunkel | Bookends', 'Simon & Garfunkel | Bookends'],
  ['Led Zeppelin | Led Zeppelin 2', 'Led Zeppelin | Led Zeppelin II'],
  ['Herbie Hancock | Headhunters', 'Herbie Hancock | Head Hunters'],
  ['유재하 | 사랑하기때문에', '유재하 | 사랑하기 때문에'],
  ['山下 達郎 | ＦＯＲ ＹＯＵ', '山下達郎 | For You'],
  ['!!! | Myth Takes', '!!! | Myth Takes']
])('%s matches %s', (queryText, candidateText) => {
  expect(isMatch(queryText, candidateText)).toBe(true)
})

test.each([
  ['Led Zeppelin | Led Zeppelin II', 'Led Zeppelin | Led Zeppelin III'],
  ['Led Zeppelin | Led Zeppelin', 'Led Zeppelin | Led Zeppelin II'],
  ['Fleetwood Mac | Rumours', 'Fleetwood Mac | Rumours (Live Edition)'],
  ['Pink Floyd | The Dark Side of the Moon', 'Pink Floyd | The Dark Side of the Moon (Live)'],
  ['Miles Davis | Kind of Blue', 'Miles Davis Tribute Band | Kind of Blue'],
  ['Miles Davis | Cookin\' with the Miles Davis Quintet', 'Miles Davis | Workin\' with the Miles Davis Quintet'],
  ['Ella Fitzgerald | Sings the Cole Porter Song Book', 'Ella Fitzgerald | Sings the Jerome Kern Song Book'],
  ['Bud Powell | The Amazing Bud Powell, Volume One', 'Bud Powell | The Amazing Bud Powell, Volume Two'],
  ['Joni Mitchell | Blue', 'Joni Mitchell | Blues'],
  ['Queen | Greatest Hits', 'ABBA | Greatest Hits'],
  ['Sade | Diamond Life', 'Slade | Diamond Life'],
  ['김현식 | 1집', '김현철 | 1집'],
  ['Ed Sheeran | ÷', 'Ed Sheeran | +']
])('%s does not match %s', (queryText, candidateText) => {
  expect(isMatch(queryText, candidateText)).toBe(false)
})

test.each([
  ['an album', 'a single of its name', {}, { isSingle: true }],
  ['the plain edition', 'a deluxe one', {}, { title: 'Purple Rain (Deluxe)' }],
  ['the first pressing', 'a reissue', { year: 1984 }, { year: 2009 }]
])('%s ranks above %s', (_, __, betterFields, worseFields) => {
  const query = { artist: 'Prince', title: 'Purple Rain' }
  const [better, worse] = [betterFields, worseFields].map((fields) => ({ ...query, ...fields }))

  expect(getRankedMatches({ query, candidates: [worse, better] })).toEqual([better, worse])
})

test('the year of the query picks among self-titled albums', () => {
  const candidates = [1977, 1978, 1980].map((year) => ({ artist: 'Peter Gabriel', title: 'Peter Gabriel', year }))

  expect(getRankedMatches({ query: candidates[2], candidates })[0].year).toBe(1980)
})

test('any name matches itself', () => {
  const nameArbitrary = fc.string({ unit: 'grapheme', minLength: 1 })
  fc.assert(fc.property(fc.record({ artist: nameArbitrary, title: nameArbitrary }), (query) => {
    expect(getRankedMatches({ query, candidates: [query] })).toHaveLength(1)
  }), { seed: 1 })
})
