// Network and foreground state. hooks/use-connection-sync.js is its only source of device events.

import { createSlice } from '@reduxjs/toolkit'

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, isServerReachable: true, isForeground: true },
  reducers: {
    networkChanged (state, { payload }) { state.hasNetwork = payload },
    serverReachabilityChanged (state, { payload }) { state.isServerReachable = payload },
    foregroundChanged (state, { payload }) { state.isForeground = payload }
  },
  selectors: {
    // Wi-Fi with no route to the internet has a network but no server.
    selectIsOnline: (state) => state.hasNetwork && state.isServerReachable,
    selectIsForeground: (state) => state.isForeground
  }
})

export const { networkChanged, serverReachabilityChanged, foregroundChanged } = connectionSlice.actions
export const { selectIsOnline, selectIsForeground } = connectionSlice.selectors
