import { expect, test } from 'vitest'

import { getRecordKey } from '#shared/crate/record-key.js'

const getTitleKey = (title) => getRecordKey({ artist: 'Artist', title })

test.each([
  ['The Wall', 'Wall, The'],
  ['Début', 'DEBUT'],
  ['What’s Going On', 'Whats going on?'],
  ['ＦＯＲ　ＹＯＵ', 'For You'],
  ['Night & Day', 'Night and Day'],
  ['사랑하기 때문에', '사랑하기때문에']
])('%s and %s have the same key', (firstTitle, secondTitle) => {
  expect(getTitleKey(firstTitle)).toBe(getTitleKey(secondTitle))
})

test.each([['÷', '×'], ['Vol. 1', 'Vol. 2'], ['ガラス', 'カラス']])('%s and %s have different keys', (firstTitle, secondTitle) => {
  expect(getTitleKey(firstTitle)).not.toBe(getTitleKey(secondTitle))
})
