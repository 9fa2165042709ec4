import { combineSlices, configureStore } from '@reduxjs/toolkit'

import { alertsSlice } from './alerts.js'
import { boothSlice } from './booth.js'
import { catalogSlice, createCatalogState } from './catalog.js'
import { connectionSlice } from './connection.js'
import { crateViewSlice } from './crate-view.js'
import { draftsSlice } from './drafts.js'
import { guestSlice } from './guest.js'
import { localeSlice } from './locale.js'
import { preferencesSlice } from './preferences.js'
import { queueSlice } from './queue.js'
import { receiptsSlice } from './receipts.js'

const reducer = combineSlices(
  alertsSlice, boothSlice, catalogSlice, connectionSlice, crateViewSlice, draftsSlice, guestSlice, localeSlice,
  preferencesSlice, queueSlice, receiptsSlice
)

/** Thunks receive services, `{ loadBackend }`, as their extra argument. */
export function createStore ({ pageData, storedState, services }) {
  const { booth, catalog, language, texts } = pageData
  return configureStore({
    reducer,
    preloadedState: { ...storedState, booth, catalog: createCatalogState(catalog), locale: { language, texts } },
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ thunk: { extraArgument: services } })
  })
}
