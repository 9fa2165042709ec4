// What this phone has already read, celebrated and hearted at this booth.

import { createSlice } from '@reduxjs/toolkit'

export const receiptsSlice = createSlice({
  name: 'receipts',
  // heart is `{ cueId, heartCount }`: the latest cue that the guest hearted, and its count including that heart.
  initialState: { lastReadMessageMs: 0, celebratedBadges: [], heart: null },
  reducers: {
    receiptsChanged (state, { payload }) { Object.assign(state, payload) }
  },
  selectors: {
    selectReceipts: (state) => state
  }
})

export const { receiptsChanged } = receiptsSlice.actions
export const { selectReceipts } = receiptsSlice.selectors
