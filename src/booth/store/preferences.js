// Choices that belong to this phone and outlast a sign-out.

import { createSlice } from '@reduxjs/toolkit'

export const preferencesSlice = createSlice({
  name: 'preferences',
  // theme is 'system', 'light' or 'dark'. A null language follows the booth for its owner, else the device.
  initialState: { isLoaded: false, theme: 'system', language: null, isBpmEnabled: false },
  reducers: {
    preferencesRestored: (state, { payload }) => ({ ...state, ...payload, isLoaded: true }),
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload })
  },
  selectors: {
    selectPreferences: (state) => state
  }
})

export const { preferencesRestored, preferencesChanged } = preferencesSlice.actions
export const { selectPreferences } = preferencesSlice.selectors
