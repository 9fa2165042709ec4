// The query string and scroll offset with which the guest left the crate page. scrollY is null until they do.

import { createSlice } from '@reduxjs/toolkit'

export const crateViewSlice = createSlice({
  name: 'crateView',
  initialState: { search: '', scrollY: null },
  reducers: {
    crateViewSaved: (state, { payload }) => payload
  },
  selectors: {
    selectCrateView: (state) => state
  }
})

export const { crateViewSaved } = crateViewSlice.actions
export const { selectCrateView } = crateViewSlice.selectors
