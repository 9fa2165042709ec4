import { useSelector } from 'react-redux'

import { selectBoothId } from '#booth/store/account.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { getLatestEntitlement } from '#shared/plans/plans.js'

import { useLiveQuery } from './use-live-data.js'

/** Returns the booth's active entitlement, else the one that ended last, else null. Only the owner can read it. */
export function useEntitlement () {
  const boothId = useSelector(selectBoothId)
  const { data: entitlements = [] } = useLiveQuery({ path: getBoothPath(boothId, 'entitlements') })
  return getLatestEntitlement(entitlements)
}
