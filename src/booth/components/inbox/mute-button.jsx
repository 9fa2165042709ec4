import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '#booth/components/common/button.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useServices } from '#booth/hooks/use-services.js'

import { MuteSheet } from './mute-sheet.jsx'

export function MuteButton ({ guest }) {
  const { t } = useTranslation()
  const { backend } = useServices()
  const [isConfirming, setIsConfirming] = useState(false)
  const [unmuteGuest, { isPending }] = useAsyncAction(() => (
    backend.callFunction('setGuestMuted', { guestId: guest.id, isMuted: false, shouldPassCues: false })
  ))

  return (
    <>
      {guest.isMuted
        ? <Button label={t('inbox.unmute')} size='small' isPending={isPending} onPress={unmuteGuest} />
        : <Button label={t('inbox.mute')} size='small' onPress={() => setIsConfirming(true)} />}
      <MuteSheet isOpen={isConfirming} guestId={guest.id} nickname={guest.nickname} onClose={() => setIsConfirming(false)} />
    </>
  )
}
