// Which limit or Pro feature the upgrade sheet is open for, and whether a purchase awaits the store's approval.

import { createSlice } from '@reduxjs/toolkit'

import { ERROR_CODES, getErrorCode } from '#shared/error-codes.js'

const REASONS_BY_ERROR_CODE = {
  [ERROR_CODES.RECORD_LIMIT_REACHED]: 'records',
  [ERROR_CODES.SET_LIMIT_REACHED]: 'sets',
  [ERROR_CODES.APPLE_IMPORT_LIMIT_REACHED]: 'appleImports',
  [ERROR_CODES.READ_ONLY_ON_FREE]: 'readOnly',
  [ERROR_CODES.PRO_REQUIRED]: 'plan'
}

/** Returns the upgrade reason of a refusal that Pro would lift, or null. */
export function getUpgradeReason (error) {
  return REASONS_BY_ERROR_CODE[getErrorCode(error)] ?? null
}

export const upgradeSlice = createSlice({
  name: 'upgrade',
  // Beside the reasons above: accentColor, tipLink, history, linerNotes, export, staff and printer.
  initialState: { isOpen: false, reason: 'plan', isPurchasePending: false },
  reducers: {
    upgradeOpened: (state, { payload: reason }) => ({ ...state, isOpen: true, reason }),
    upgradeClosed (state) { state.isOpen = false },
    purchaseDeferred (state) { state.isPurchasePending = true },
    purchaseSettled (state) { state.isPurchasePending = false }
  },
  selectors: {
    selectUpgrade: (state) => state
  }
})

export const { upgradeOpened, upgradeClosed, purchaseDeferred, purchaseSettled } = upgradeSlice.actions
export const { selectUpgrade } = upgradeSlice.selectors
