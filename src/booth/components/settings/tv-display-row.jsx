import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { ListRow } from '#booth/components/common/list-row.jsx'
import { Sheet } from '#booth/components/common/sheet.jsx'
import { useSheetAction } from '#booth/components/common/use-sheet-action.js'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useGuestUrl } from '#booth/hooks/use-guest-url.js'
import { useServices } from '#booth/hooks/use-services.js'

/** Explains the guest page's TV display, and shares its link. */
export function TvDisplayRow () {
  const { t } = useTranslation()
  const { share } = useServices().adapters
  const displayUrl = `${useGuestUrl()}/display`
  const [isOpen, setIsOpen] = useState(false)
  const { closeThenRun, handleHidden } = useSheetAction(() => setIsOpen(false))
  const [shareLink] = useAsyncAction(() => share.shareText({ text: displayUrl }))

  return (
    <>
      <ListRow label={t('settings.tvDisplay.title')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={t('settings.tvDisplay.title')} onClose={() => setIsOpen(false)} onHidden={handleHidden}>
        <AppText color='textMuted'>{t('settings.tvDisplay.text')}</AppText>
        <AppText variant='bodyStrong' selectable>{displayUrl}</AppText>
        <Button label={t('qr.shareLink')} variant='primary' size='large' onPress={() => closeThenRun(shareLink)} />
      </Sheet>
    </>
  )
}
