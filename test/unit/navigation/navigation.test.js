import { expect, test } from 'vitest'

import { dirtyStateChanged, discardConfirmed, navigationSlice, screenClosed, screenOpened, screensPopped } from '#booth/store/navigation.js'

const openPath = (pathname, { search = '', isReplacement } = {}) => screenOpened({ location: { pathname, search }, isReplacement })
const markDirty = (key) => dirtyStateChanged({ key, isDirty: true })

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
  expect(getPathsAfter([
    openPath('/inbox'),
    openPath('/inbox/guest'),
    screenClosed('screen-2'),
    screenClosed('screen-2')
  ])).toEqual(['/cue', '/inbox'])
})

test('going back never closes the root', () => {
  expect(getPathsAfter([screensPopped(2)])).toEqual(['/cue'])
})

test('a double tap opens a screen once', () => {
  expect(getPathsAfter([openPath('/inbox'), openPath('/inbox')])).toEqual(['/cue', '/inbox'])
})

test('opening a covered screen returns to it', () => {
  expect(getPathsAfter([openPath('/inbox'), openPath('/inbox/guest'), openPath('/inbox')])).toEqual(['/cue', '/inbox'])
})

test('the same path with another query is another screen', () => {
  const actions = [openPath('/imports/1'), openPath('/imports/1', { search: '?list=added' })]

  expect(getPathsAfter(actions)).toEqual(['/cue', '/imports/1', '/imports/1?list=added'])
})

test('closing a covered screen keeps the one above it', () => {
  const actions = [openPath('/settings/schedule'), openPath('/inbox/guest'), screenClosed('screen-1')]

  expect(getPathsAfter(actions)).toEqual(['/cue', '/inbox/guest'])
})

test('a tab does not close a covered screen that has unsaved input', () => {
  const actions = [openPath('/add/type-in'), markDirty('screen-1'), openPath('/inbox'), openPath('/tonight')]

  expect(getPathsAfter(actions)).toEqual(['/cue', '/add/type-in', '/inbox'])
})

test('a confirmed discard opens the blocked location', () => {
  const actions = [openPath('/add/type-in'), markDirty('screen-1'), discardConfirmed({ pathname: '/tonight' })]

  expect(getPathsAfter(actions)).toEqual(['/tonight'])
})

test('a screen with unsaved input can replace itself', () => {
  const actions = [openPath('/add/csv'), markDirty('screen-1'), openPath('/imports/1', { isReplacement: true })]

  expect(getPathsAfter(actions)).toEqual(['/cue', '/imports/1'])
})
