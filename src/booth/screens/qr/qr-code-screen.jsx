import { useTranslation } from 'react-i18next'

import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { Screen, ScreenScroll } from '#booth/components/layout/screen.jsx'
import { QrActions } from '#booth/components/qr/qr-actions.jsx'
import { QrCard } from '#booth/components/qr/qr-card.jsx'
import { useGuestUrl } from '#booth/hooks/use-guest-url.js'
import { useLayout } from '#booth/hooks/use-layout.js'

const MAX_QR_SIZE = 360
const HORIZONTAL_MARGIN = 84

/** The code at a size that a guest can scan across the bar. */
export function QrCodeScreen () {
  const { t } = useTranslation()
  const guestUrl = useGuestUrl()
  const qrSize = Math.min(MAX_QR_SIZE, useLayout().paneWidth - HORIZONTAL_MARGIN)
  return (
    <Screen title={t('qr.title')}>
      <ScreenScroll>
        <EmptyState illustration={<QrCard size={qrSize} />} title={t('qr.poster.headline')} text={guestUrl}><QrActions /></EmptyState>
      </ScreenScroll>
    </Screen>
  )
}
