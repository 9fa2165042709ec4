import { mdiWifiStrengthAlertOutline } from '@mdi/js'
import { useEffect, useState } from 'react'
import { useSelector } from 'react-redux'

import { Banner } from '#guest/components/common/banner.jsx'
import { useTranslator } from '#guest/hooks/use-translator.js'
import { selectIsReconnecting } from '#guest/store/connection.js'

// Listeners restart each time that the tab returns, which must not flash the banner.
const BANNER_DELAY_MS = 1500

export function ReconnectingBanner () {
  const t = useTranslator()
  const isReconnecting = useSelector(selectIsReconnecting)
  const [isVisible, setIsVisible] = useState(isReconnecting)

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(isReconnecting), isReconnecting ? BANNER_DELAY_MS : 0)
    return () => clearTimeout(timer)
  }, [isReconnecting])

  return <div role='status'>{isVisible && <Banner icon={mdiWifiStrengthAlertOutline}>{t('banners.reconnecting')}</Banner>}</div>
}
