import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { ConfirmSheet } from '#booth/components/common/confirm-sheet.jsx'
import { CheckRow } from '#booth/components/common/list-row.jsx'
import { SheetRows } from '#booth/components/common/menu-sheet.jsx'
import { showToast } from '#booth/components/common/toast.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useServices } from '#booth/hooks/use-services.js'
import { selectWaitingCues } from '#booth/store/queue.js'

export function MuteSheet ({ guestId, nickname, ...sheetProps }) {
  const { t } = useTranslation()
  const { backend } = useServices()
  const waitingCount = useSelector(selectWaitingCues).filter((cue) => cue.guestId === guestId).length
  const [shouldPassCues, setShouldPassCues] = useState(true)

  const [muteGuest] = useAsyncAction(async () => {
    await backend.callFunction('setGuestMuted', { guestId, isMuted: true, shouldPassCues })
    showToast({ text: t('inbox.mutedToast', { nickname }) })
  })

  return (
    <ConfirmSheet
      title={t('inbox.muteGuest', { nickname })}
      text={t('inbox.muteText')}
      confirmLabel={t('inbox.mute')}
      isDestructive
      onConfirm={muteGuest}
      {...sheetProps}
    >
      {waitingCount > 0 && (
        <SheetRows>
          <CheckRow
            label={t('inbox.passCues', { count: waitingCount })}
            isChecked={shouldPassCues}
            onPress={() => setShouldPassCues(!shouldPassCues)}
          />
        </SheetRows>
      )}
    </ConfirmSheet>
  )
}
