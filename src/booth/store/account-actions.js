// Thunks that create, change and end an account. Each rejects with a coded error.

import { getTimeZone } from 'react-native-localize'

import { PATHS } from '#booth/routes.js'
import { removeBoothValues } from '#booth/storage/stored-values.js'

import { revocationAcknowledged, selectBoothId, selectUser, userChanged } from './account.js'
import { screenOpened } from './navigation.js'

/** Picks up a change of claims or a verified email without waiting for the token to expire. */
export function refreshUser () {
  return async (dispatch, getState, { backend }) => {
    dispatch(userChanged(await backend.auth.refreshToken()))
    return selectUser(getState())
  }
}

/** Signs up first, unless an earlier attempt already did. */
export function createBooth ({ email, password, name, type }) {
  return async (dispatch, getState, { backend, i18n }) => {
    if (!selectUser(getState())) await backend.auth.signUp({ email, password })
    await backend.callFunction('createBooth', { name, type, language: i18n.language, timeZone: getTimeZone() })
    dispatch(screenOpened({ location: { pathname: PATHS.crate } }))
    await dispatch(refreshUser())
  }
}

export function sendVerificationEmail () {
  return (dispatch, getState, { backend, i18n }) => backend.auth.sendVerificationEmail({ language: i18n.language })
}

export function acceptStaffInvite ({ boothId, inviteId }) {
  return async (dispatch, getState, { backend }) => {
    await backend.callFunction('acceptStaffInvite', { boothId, inviteId })
    await dispatch(refreshUser())
  }
}

export function acknowledgeRevocation () {
  return async (dispatch) => {
    await dispatch(refreshUser())
    dispatch(revocationAcknowledged())
  }
}

/** Also removes the booth's cached crate and unsent edits from this phone. */
export function signOut () {
  return async (dispatch, getState, { backend, adapters: { storage } }) => {
    const boothId = selectBoothId(getState())
    await backend.auth.signOut()
    dispatch(userChanged(null))
    if (boothId) await removeBoothValues({ storage, boothId })
  }
}

export function deleteAccount ({ password }) {
  return async (dispatch, getState, { backend }) => {
    await backend.auth.reauthenticateUser({ password })
    await backend.callFunction('deleteAccount')
    await dispatch(signOut())
  }
}
