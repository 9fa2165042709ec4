// Which of the page's connections are down, and whether the browser lets it store anything.

import { createSlice } from '@reduxjs/toolkit'

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isConnectedBySource: {}, isStorageBlocked: false },
  reducers: {
    connectionChanged (state, { payload: { source, isConnected } }) { state.isConnectedBySource[source] = isConnected },
    storageFailed (state) { state.isStorageBlocked = true }
  },
  selectors: {
    selectIsReconnecting: (state) => Object.values(state.isConnectedBySource).includes(false),
    selectIsStorageBlocked: (state) => state.isStorageBlocked
  }
})

export const { connectionChanged, storageFailed } = connectionSlice.actions
export const { selectIsReconnecting, selectIsStorageBlocked } = connectionSlice.selectors
