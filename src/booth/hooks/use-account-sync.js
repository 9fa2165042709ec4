// Keeps the account slice in step with Firebase. The stored copy lets the app open with no connection.

import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { removeBoothValues } from '#booth/storage/stored-values.js'
import {
  accountRestored, accountSlice, boothChanged, boothDataCleared, membershipChanged, selectBooth, selectIsAccountLoaded,
  selectRevocationReason, selectUser, userChanged
} from '#booth/store/account.js'
import { serverReachabilityChanged } from '#booth/store/connection.js'
import { liveDataApi } from '#booth/store/live-data.js'
import { getBoothPath } from '#shared/documents/paths.js'

import { useServices } from './use-services.js'
import { useStoredSlice } from './use-stored-slice.js'

function selectRevokedBoothId (state) {
  return selectRevocationReason(state) && selectBooth(state)?.id
}

export function useAccountSync () {
  const dispatch = useDispatch()
  const { backend, adapters: { storage, crashReporter } } = useServices()
  const isAccountLoaded = useSelector(selectIsAccountLoaded)
  const revokedBoothId = useSelector(selectRevokedBoothId)
  const { uid, boothId } = useSelector(selectUser) ?? {}

  useStoredSlice({ key: 'account', slice: accountSlice, createRestoredAction: accountRestored })

  // Waits for the stored copy: comparing the user with it reveals a removal that happened while the app was closed.
  useEffect(() => {
    if (isAccountLoaded) return backend.auth.subscribeToUser((user) => dispatch(userChanged(user)))
  }, [backend, dispatch, isAccountLoaded])

  useEffect(() => {
    if (revokedBoothId) removeBoothValues({ storage, boothId: revokedBoothId }).catch(crashReporter.captureError)
  }, [storage, crashReporter, revokedBoothId])

  useEffect(() => {
    if (!boothId) return
    const unsubscribeFromBooth = backend.subscribeToDocument({
      path: getBoothPath(boothId),
      onData: (booth) => dispatch(boothChanged(booth)),
      onSyncChange: (isSynced) => dispatch(serverReachabilityChanged(isSynced))
    })
    const unsubscribeFromMembership = backend.subscribeToDocument({
      path: getBoothPath(boothId, 'staffMembers', uid),
      onData: (membership) => dispatch(membershipChanged(membership))
    })
    return () => {
      unsubscribeFromBooth()
      unsubscribeFromMembership()
      dispatch(serverReachabilityChanged(true))
      dispatch(liveDataApi.util.resetApiState())
      dispatch(boothDataCleared())
    }
  }, [backend, dispatch, uid, boothId])
}
