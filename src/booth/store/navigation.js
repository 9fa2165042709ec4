// The stack of open screens. Its first entry is a tab's root.

import { createSlice } from '@reduxjs/toolkit'

import { PATHS, TABS } from '#booth/routes.js'

function isTabPath (pathname) {
  return TABS.some((tab) => tab.path === pathname)
}

function createEntry (state, location) {
  return { search: '', state: null, ...location, key: `screen-${state.nextKeyIndex++}` }
}

export const navigationSlice = createSlice({
  name: 'navigation',
  initialState: { entries: [{ key: 'screen-0', pathname: PATHS.cue, search: '', state: null }], nextKeyIndex: 1 },
  reducers: {
    /** A tab's path returns to that tab's root, and keeps the root's filters and scroll if it is already open. */
    screenOpened (state, { payload: { location, isReplacement = false } }) {
      const [rootEntry] = state.entries
      const topEntry = state.entries.at(-1)
      if (isReplacement && location.pathname === topEntry.pathname) {
        Object.assign(topEntry, location)
      } else if (!isTabPath(location.pathname)) {
        if (isReplacement && topEntry !== rootEntry) state.entries.pop()
        state.entries.push(createEntry(state, location))
      } else {
        const isCurrentRoot = location.pathname === rootEntry.pathname && !location.search
        state.entries = [isCurrentRoot ? rootEntry : createEntry(state, location)]
      }
    },
    /** Closes the screen with this key and those above it. A native swipe may report a screen that is already closed. */
    screenClosed (state, { payload: key }) {
      const entryIndex = state.entries.findIndex((entry) => entry.key === key)
      if (entryIndex > 0) state.entries.length = entryIndex
    },
    screensPopped (state, { payload: screenCount }) {
      state.entries.length = Math.max(1, state.entries.length - screenCount)
    }
  },
  selectors: {
    selectScreenEntries: (state) => state.entries,
    selectTabPath: (state) => state.entries[0].pathname,
    selectTopPath: (state) => state.entries.at(-1).pathname
  }
})

export const { screenOpened, screenClosed, screensPopped } = navigationSlice.actions
export const { selectScreenEntries, selectTabPath, selectTopPath } = navigationSlice.selectors
