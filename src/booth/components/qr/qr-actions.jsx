import { useTranslation } from 'react-i18next'
import { useNavigate } from 'react-router-native'

import { Button } from '#booth/components/common/button.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useGuestUrl } from '#booth/hooks/use-guest-url.js'
import { useServices } from '#booth/hooks/use-services.js'
import { PATHS } from '#booth/routes.js'

export function QrActions () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const { share } = useServices().adapters
  const guestUrl = useGuestUrl()
  const [shareLink] = useAsyncAction(() => share.shareText({ text: guestUrl }))
  return (
    <>
      <Button label={t('qr.print')} variant='primary' onPress={() => navigate(PATHS.printQr)} />
      <Button label={t('qr.shareLink')} onPress={shareLink} />
    </>
  )
}
