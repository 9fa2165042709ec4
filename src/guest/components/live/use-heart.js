import { useDispatch, useSelector } from 'react-redux'

import { heartCue } from '#guest/store/guest-actions.js'
import { selectPublicHeartCount } from '#guest/store/queue.js'
import { selectReceipts } from '#guest/store/receipts.js'

/** The public count is throttled, so heartCount includes the guest's own heart before the server publishes it. */
export function useHeart (cueId) {
  const dispatch = useDispatch()
  const publicHeartCount = useSelector(selectPublicHeartCount)
  const { heart } = useSelector(selectReceipts)
  const isHearted = heart?.cueId === cueId
  return {
    isHearted,
    heartCount: isHearted ? Math.max(publicHeartCount, heart.heartCount) : publicHeartCount,
    sendHeart: () => dispatch(heartCue({ cueId }))
  }
}
