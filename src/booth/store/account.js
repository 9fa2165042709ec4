// Who is signed in, and the booth that they belong to.

import { createAction, createSlice } from '@reduxjs/toolkit'

import { hasVenueFeatures } from '#shared/plans/plans.js'

/** Resets every slice that holds data of a booth. */
export const boothDataCleared = createAction('account/boothDataCleared')

export const accountSlice = createSlice({
  name: 'account',
  initialState: { isLoaded: false, user: null, booth: null, isMembershipActive: true },
  reducers: {
    accountRestored (state, { payload: storedAccount }) {
      if (!state.isLoaded && storedAccount?.booth) return { ...storedAccount, isLoaded: true }
    },
    userChanged (state, { payload: user }) {
      if (user?.boothId !== state.user?.boothId) {
        state.booth = null
        state.isMembershipActive = true
      }
      state.isLoaded = true
      state.user = user
    },
    boothChanged (state, { payload: booth }) {
      if (booth) state.booth = booth
      else state.isMembershipActive = false
    },
    membershipChanged (state, { payload: membership }) {
      state.isMembershipActive = membership?.status === 'active'
    }
  },
  selectors: {
    selectUser: (state) => state.user,
    selectBooth: (state) => state.booth,
    selectBoothId: (state) => state.user?.boothId ?? null,
    selectIsOwner: (state) => state.user?.role === 'owner',
    selectAccountStatus ({ isLoaded, user, booth, isMembershipActive }) {
      if (!isLoaded) return 'loading'
      if (!user) return 'signedOut'
      if (!user.boothId) return 'noBooth'
      if (!isMembershipActive) return 'revoked'
      if (!booth) return 'loading'
      return user.role === 'staff' && !hasVenueFeatures(booth) ? 'suspended' : 'ready'
    }
  }
})

export const { accountRestored, userChanged, boothChanged, membershipChanged } = accountSlice.actions
export const { selectUser, selectBooth, selectBoothId, selectIsOwner, selectAccountStatus } = accountSlice.selectors
