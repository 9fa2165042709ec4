// The guest's own choices. They are stored on the phone and apply to every booth.

import { createSlice } from '@reduxjs/toolkit'

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { language: null, nickname: null, isChimeMuted: false },
  reducers: {
    preferencesChanged (state, { payload }) { Object.assign(state, payload) }
  },
  selectors: {
    selectChosenLanguage: (state) => state.language,
    selectNickname: (state) => state.nickname,
    selectIsChimeMuted: (state) => state.isChimeMuted
  }
})

export const { preferencesChanged } = preferencesSlice.actions
export const { selectChosenLanguage, selectNickname, selectIsChimeMuted } = preferencesSlice.selectors
