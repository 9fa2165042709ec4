import { combineSlices, configureStore } from '@reduxjs/toolkit'

import { readStoredState, writeStoredState } from '#guest/storage/stored-slices.js'

import { alertsSlice } from './alerts.js'
import { boothSlice } from './booth.js'
import { catalogSlice, createCatalogState } from './catalog.js'
import { connectionSlice, storageFailed } from './connection.js'
import { crateViewSlice } from './crate-view.js'
import { draftsSlice } from './drafts.js'
import { guestSlice } from './guest.js'
import { localeSlice } from './locale.js'
import { preferencesSlice } from './preferences.js'
import { queueSlice } from './queue.js'
import { receiptsSlice } from './receipts.js'
import { subscribeToValue } from './subscribe-to-value.js'

const reducer = combineSlices(
  alertsSlice, boothSlice, catalogSlice, connectionSlice, crateViewSlice, draftsSlice, guestSlice, localeSlice,
  preferencesSlice, queueSlice, receiptsSlice
)

/** Thunks receive services, `{ loadBackend }`, as their extra argument. */
export function createStore ({ pageData, services }) {
  const { booth, catalog, language, texts } = pageData
  const storedSlices = [
    { slice: preferencesSlice, key: 'preferences' },
    { slice: draftsSlice, key: `${booth.id}:drafts` },
    { slice: receiptsSlice, key: `${booth.id}:receipts` }
  ]

  const store = configureStore({
    reducer,
    preloadedState: {
      ...Object.fromEntries(storedSlices.map(({ slice, key }) => [slice.name, readStoredState({ key, slice })])),
      booth,
      catalog: createCatalogState(catalog),
      locale: { language, texts }
    },
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ thunk: { extraArgument: services } })
  })

  for (const { slice, key } of storedSlices) {
    subscribeToValue({
      store,
      selectValue: slice.selectSlice,
      onValue (state) {
        if (!writeStoredState({ key, state })) store.dispatch(storageFailed())
      }
    })
  }
  return store
}
