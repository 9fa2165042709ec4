import { useDispatch, useSelector } from 'react-redux'

import { DiscardSheet } from '#booth/components/common/discard-sheet.jsx'
import { discardConfirmed, discardPromptClosed, selectBlockedLocation } from '#booth/store/navigation.js'

/** Asks before a tab, an alert or the other pane closes a screen that has unsaved input. */
export function BlockedNavigationSheet () {
  const dispatch = useDispatch()
  const blockedLocation = useSelector(selectBlockedLocation)

  return (
    <DiscardSheet
      isOpen={blockedLocation !== null}
      onConfirm={() => dispatch(discardConfirmed(blockedLocation))}
      onClose={() => dispatch(discardPromptClosed())}
    />
  )
}
