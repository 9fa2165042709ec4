// Keeps store slices in localStorage, so that a reload or a second scan finds them. The page works without it.

import { storageFailed } from '#guest/store/connection.js'
import { draftsSlice } from '#guest/store/drafts.js'
import { preferencesSlice } from '#guest/store/preferences.js'
import { receiptsSlice } from '#guest/store/receipts.js'
import { subscribeToValue } from '#guest/store/subscribe-to-value.js'

const KEY_PREFIX = 'cueslip:1'

function getStoredSlices (boothId) {
  return [
    { slice: preferencesSlice, key: `${KEY_PREFIX}:preferences` },
    { slice: draftsSlice, key: `${KEY_PREFIX}:${boothId}:drafts` },
    { slice: receiptsSlice, key: `${KEY_PREFIX}:${boothId}:receipts` }
  ]
}

/** Blocked storage and corrupt JSON count as empty. */
function readStoredFields (key) {
  try {
    return JSON.parse(localStorage.getItem(key))
  } catch {
    return null
  }
}

/** Returns the `storedState` argument of createStore. */
export function readStoredState ({ boothId }) {
  return Object.fromEntries(getStoredSlices(boothId).map(({ slice, key }) => [slice.name, { ...slice.getInitialState(), ...readStoredFields(key) }]))
}

/** Writes each stored slice now, which detects blocked storage, and again after each change. */
export function persistStoredState ({ store, boothId }) {
  for (const { slice, key } of getStoredSlices(boothId)) {
    subscribeToValue({
      store,
      selectValue: slice.selectSlice,
      onValue (state) {
        try {
          localStorage.setItem(key, JSON.stringify(state))
        } catch {
          store.dispatch(storageFailed())
        }
      }
    })
  }
}
