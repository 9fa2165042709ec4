import { combineSlices, configureStore } from '@reduxjs/toolkit'

import { accountSlice, boothDataCleared } from './account.js'
import { connectionSlice } from './connection.js'
import { crateSlice } from './crate.js'
import { editQueueSlice } from './edit-queue.js'
import { liveDataApi } from './live-data.js'
import { navigationSlice } from './navigation.js'
import { preferencesSlice } from './preferences.js'
import { printerSlice } from './printer.js'
import { queueSlice } from './queue.js'
import { scansSlice } from './scans.js'
import { upgradeSlice } from './upgrade.js'

const sliceReducer = combineSlices(
  accountSlice, connectionSlice, crateSlice, editQueueSlice, liveDataApi, navigationSlice, preferencesSlice,
  printerSlice, queueSlice, scansSlice, upgradeSlice
)

function reduceRootState (state, action) {
  if (!boothDataCleared.match(action)) return sliceReducer(state, action)
  const { account, connection, preferences, liveData } = state
  return sliceReducer({ account, connection, preferences, liveData }, action)
}

/** Thunks receive services, `{ backend, adapters, config, i18n }`, as their extra argument. */
export function createStore (services) {
  return configureStore({
    reducer: reduceRootState,
    // Both checks walk the whole state on every action, which stalls a debug build that holds a large crate.
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({
      thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false
    }).concat(liveDataApi.middleware)
  })
}
