import { useSelector } from 'react-redux'

import { selectBoothId } from '#booth/store/account.js'
import { getBoothPath } from '#shared/documents/paths.js'

import { useLiveQuery } from './use-live-data.js'

/** Returns `{ seats, error }`: the active staff and the open invites, oldest first. seats is undefined while it loads. */
export function useStaffSeats () {
  const boothId = useSelector(selectBoothId)
  const { data: members, error } = useLiveQuery({ path: getBoothPath(boothId, 'staffMembers'), filters: [['status', 'in', ['invited', 'active']]] })
  const seats = members?.filter((member) => member.role === 'staff').sort((first, second) => first.invitedAt - second.invitedAt)
  return { seats, error }
}
