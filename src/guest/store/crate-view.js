// The query string and scroll offset with which the guest left the crate page.

import { createSlice } from '@reduxjs/toolkit'

export const crateViewSlice = createSlice({
  name: 'crateView',
  initialState: { search: '', scrollY: 0 },
  reducers: {
    crateViewSaved: (state, { payload }) => payload
  },
  selectors: {
    selectCrateView: (state) => state
  }
})

export const { crateViewSaved } = crateViewSlice.actions
export const { selectCrateView } = crateViewSlice.selectors
