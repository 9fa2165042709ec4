import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { Banner } from '#booth/components/common/banner.jsx'
import { selectIsOnline } from '#booth/store/connection.js'

/** Renders nothing while online. A running import continues on the server; a new one cannot start. */
export function OfflineImportBanner ({ isRunning = false }) {
  const { t } = useTranslation()
  if (useSelector(selectIsOnline)) return null
  return <Banner icon='cloud-off-outline' text={t(isRunning ? 'imports.banners.offlineProgress' : 'imports.banners.offline')} />
}
