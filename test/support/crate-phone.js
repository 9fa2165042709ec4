// The booth app's crate sync and store, without React Native.

import { combineSlices, configureStore } from '@reduxjs/toolkit'

import { accountSlice, boothChanged, userChanged } from '#booth/store/account.js'
import { connectionSlice, networkChanged } from '#booth/store/connection.js'
import { crateSlice } from '#booth/store/crate.js'
import { editQueueSlice } from '#booth/store/edit-queue.js'
import { startCrateSync } from '#booth/sync/crate-sync.js'
import { createFakeCrashReporter } from '#dev/booth/fakes/crash-reporter.js'
import { createFakeStorage } from '#dev/booth/fakes/storage.js'

/** Starts as the owner of boothId, offline unless backend is given. Starting again on the same storage is a restart. */
export function startCratePhone ({ boothId, plan = 'free', backend, hasNetwork = Boolean(backend), storage = createFakeStorage() }) {
  const adapters = { storage, crashReporter: createFakeCrashReporter() }
  const store = configureStore({
    reducer: combineSlices(accountSlice, connectionSlice, crateSlice, editQueueSlice),
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ thunk: { extraArgument: { adapters } }, immutableCheck: false, serializableCheck: false })
  })
  const select = (selector, ...values) => selector(store.getState(), ...values)
  const setHasNetwork = (value) => store.dispatch(networkChanged(value))

  async function waitUntil (selectCondition) {
    while (!select(selectCondition)) {
      let unsubscribe
      await new Promise((resolve) => { unsubscribe = store.subscribe(resolve) })
      unsubscribe()
    }
  }

  store.dispatch(userChanged({ boothId, role: 'owner' }))
  store.dispatch(boothChanged({ id: boothId, plan }))
  setHasNetwork(hasNetwork)
  const stopSync = startCrateSync({ store, backend, adapters, boothId })

  return { storage, dispatch: store.dispatch, select, setHasNetwork, waitUntil, stopSync }
}
