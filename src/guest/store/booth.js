// The booth's public fields: see getPublicBooth.

import { createSlice } from '@reduxjs/toolkit'

export const boothSlice = createSlice({
  name: 'booth',
  initialState: {},
  reducers: {
    boothReceived (state, { payload }) { Object.assign(state, payload) },
    boothDeleted (state) { state.isDeleted = true }
  },
  selectors: {
    selectBooth: (state) => state
  }
})

export const { boothReceived, boothDeleted } = boothSlice.actions
export const { selectBooth } = boothSlice.selectors
