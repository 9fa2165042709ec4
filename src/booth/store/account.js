// Who is signed in, and the booth that they belong to.

import { createAction, createSlice } from '@reduxjs/toolkit'

import { hasVenueFeatures } from '#shared/plans/plans.js'

/** Resets every slice that holds data of a booth. */
export const boothDataCleared = createAction('account/boothDataCleared')

export const accountSlice = createSlice({
  name: 'account',
  // revocationReason is 'removed' or 'boothDeleted'. While it is set, booth keeps its last value for the notice.
  initialState: { isLoaded: false, isUserResolved: false, user: null, booth: null, revocationReason: null },
  reducers: {
    accountRestored: (state, { payload: storedAccount }) => ({ ...state, ...(storedAccount?.user && storedAccount), isLoaded: true }),
    userChanged (state, { payload: user }) {
      const isSameUser = user?.uid === state.user?.uid
      const isSameBooth = user?.boothId === state.user?.boothId
      if (isSameUser && !isSameBooth && !user.boothId) {
        state.revocationReason ??= 'removed'
      } else if (!isSameUser || !isSameBooth) {
        state.booth = null
        state.revocationReason = null
      }
      state.isUserResolved = true
      state.user = user
    },
    // Both listeners can fire once more between a sign-out and their own removal.
    boothChanged (state, { payload: booth }) {
      if (!state.user) return
      if (booth) state.booth = booth
      else state.revocationReason = 'boothDeleted'
    },
    membershipChanged (state, { payload: membership }) {
      if (!state.user || state.revocationReason === 'boothDeleted') return
      state.revocationReason = membership?.status === 'active' ? null : 'removed'
    },
    revocationAcknowledged (state) {
      if (state.user?.boothId) return
      state.booth = null
      state.revocationReason = null
    }
  },
  selectors: {
    selectIsAccountLoaded: (state) => state.isLoaded,
    selectUser: (state) => state.user,
    selectBooth: (state) => state.booth,
    selectBoothId: (state) => state.user?.boothId ?? null,
    selectIsOwner: (state) => state.user?.role === 'owner',
    selectRevocationReason: (state) => state.revocationReason,
    selectAccountStatus ({ isUserResolved, user, booth, revocationReason }) {
      if (!user) return isUserResolved ? 'signedOut' : 'loading'
      if (revocationReason) return user.role === 'owner' ? 'deleting' : 'revoked'
      if (!user.boothId) return 'noBooth'
      if (!booth) return 'loading'
      return user.role === 'staff' && !hasVenueFeatures(booth) ? 'suspended' : 'ready'
    }
  }
})

export const { accountRestored, userChanged, boothChanged, membershipChanged, revocationAcknowledged } = accountSlice.actions
export const {
  selectIsAccountLoaded, selectUser, selectBooth, selectBoothId, selectIsOwner, selectRevocationReason, selectAccountStatus
} = accountSlice.selectors
