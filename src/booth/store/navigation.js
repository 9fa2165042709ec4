// The stack of open screens. Its first entry is a tab's root.

import { createSlice } from '@reduxjs/toolkit'

import { PATHS, TABS } from '#booth/routes.js'

function isTabPath (pathname) {
  return TABS.some((tab) => tab.path === pathname)
}

/** Returns the entries that remain when location is opened. isOpen is true when the last of them already shows it. */
function getRetainedEntries ({ entries, location: { pathname, search = '' } }) {
  // A tab's path without a query matches its root, so that the root keeps its filters and scroll position.
  const isAnySearch = isTabPath(pathname) && !search
  const entryIndex = entries.findIndex((entry) => entry.pathname === pathname && (isAnySearch || entry.search === search))
  if (entryIndex !== -1) return { retainedEntries: entries.slice(0, entryIndex + 1), isOpen: true }
  return { retainedEntries: isTabPath(pathname) ? [] : entries, isOpen: false }
}

function openLocation (state, location) {
  const { retainedEntries, isOpen } = getRetainedEntries({ entries: state.entries, location })
  const wouldDiscardInput = state.entries.slice(retainedEntries.length).some((entry) => state.dirtyKeys.includes(entry.key))
  state.blockedLocation = wouldDiscardInput ? location : null
  if (wouldDiscardInput) return

  state.entries = retainedEntries
  if (!isOpen) state.entries.push({ search: '', state: null, ...location, key: `screen-${state.nextKeyIndex++}` })
}

export const navigationSlice = createSlice({
  name: 'navigation',
  initialState: {
    entries: [{ key: 'screen-0', pathname: PATHS.cue, search: '', state: null }],
    nextKeyIndex: 1,
    // The keys of the entries with unsaved input, and the location whose opening would close one of them.
    dirtyKeys: [],
    blockedLocation: null
  },
  reducers: {
    screenOpened (state, { payload: { location, isReplacement = false } }) {
      const topEntry = state.entries.at(-1)
      if (isReplacement && location.pathname === topEntry.pathname) {
        Object.assign(topEntry, location)
        return
      }
      if (isReplacement && state.entries.length > 1) state.entries.pop()
      openLocation(state, location)
    },
    /** Closes only the screen with this key: a save can finish after its screen was closed or covered. */
    screenClosed (state, { payload: key }) {
      const entryIndex = state.entries.findIndex((entry) => entry.key === key)
      if (entryIndex > 0) state.entries.splice(entryIndex, 1)
    },
    screensPopped (state, { payload: screenCount }) {
      state.entries.length = Math.max(1, state.entries.length - screenCount)
    },
    dirtyStateChanged (state, { payload: { key, isDirty } }) {
      state.dirtyKeys = state.dirtyKeys.filter((dirtyKey) => dirtyKey !== key)
      if (isDirty) state.dirtyKeys.push(key)
    },
    discardPromptClosed (state) {
      state.blockedLocation = null
    },
    discardConfirmed (state, { payload: location }) {
      const { retainedEntries } = getRetainedEntries({ entries: state.entries, location })
      state.dirtyKeys = state.dirtyKeys.filter((key) => retainedEntries.some((entry) => entry.key === key))
      openLocation(state, location)
    }
  },
  selectors: {
    selectScreenEntries: (state) => state.entries,
    selectTabPath: (state) => state.entries[0].pathname,
    selectTopPath: (state) => state.entries.at(-1).pathname,
    selectBlockedLocation: (state) => state.blockedLocation,
    selectIsScreenDirty: (state, key) => state.dirtyKeys.includes(key)
  }
})

export const { screenOpened, screenClosed, screensPopped, dirtyStateChanged, discardPromptClosed, discardConfirmed } = navigationSlice.actions
export const { selectScreenEntries, selectTabPath, selectTopPath, selectBlockedLocation, selectIsScreenDirty } = navigationSlice.selectors
