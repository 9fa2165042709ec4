import { expect, test } from 'vitest'

import { navigationSlice, screenClosed, screenOpened, screensPopped } from '#booth/store/navigation.js'

const openPath = (pathname, { search = '', isReplacement } = {}) => screenOpened({ location: { pathname, search }, isReplacement })

function getPathsAfter (actions) {
  const { entries } = actions.reduce(navigationSlice.reducer, navigationSlice.getInitialState())
  return entries.map((entry) => entry.pathname + entry.search)
}

test('opening a screen keeps the one below it', () => {
  expect(getPathsAfter([openPath('/inbox')])).toEqual(['/cue', '/inbox'])
})

test('opening another tab replaces the stack', () => {
  expect(getPathsAfter([openPath('/inbox'), openPath('/crate')])).toEqual(['/crate'])
})

test('returning to the current tab keeps its filters', () => {
  const actions = [openPath('/crate'), openPath('/crate', { search: '?sort=bpm', isReplacement: true }), openPath('/sets'), openPath('/crate')]

  expect(getPathsAfter(actions)).toEqual(['/crate?sort=bpm'])
})

test('a screen reported closed twice closes once', () => {
  expect(getPathsAfter([openPath('/inbox'), openPath('/inbox/guest'), screenClosed('screen-2'), screenClosed('screen-2')])).toEqual(['/cue', '/inbox'])
})

test('going back never closes the root', () => {
  expect(getPathsAfter([screensPopped(2)])).toEqual(['/cue'])
})
