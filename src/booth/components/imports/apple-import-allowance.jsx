import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { Banner } from '#booth/components/common/banner.jsx'
import { UpgradeBanner } from '#booth/components/plan/upgrade-controls.jsx'
import { useLiveDocument } from '#booth/hooks/use-live-data.js'
import { selectBooth } from '#booth/store/account.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { getPlanLimits, isProBooth } from '#shared/plans/plans.js'

/** Tells a free booth whether it still has its one Apple Music import. */
export function AppleImportAllowance () {
  const { t } = useTranslation()
  const booth = useSelector(selectBooth)
  const { data: usage } = useLiveDocument(isProBooth(booth) ? null : getBoothPath(booth.id, 'planUsage', 'imports'))
  if (usage === undefined) return null

  const isAvailable = (usage?.appleImportCount ?? 0) < getPlanLimits(booth).appleImportCount
  if (isAvailable) return <Banner icon='information-outline' text={t('imports.playlist.freeAppleImport')} />
  return <UpgradeBanner reason='appleImports' text={t('errors.APPLE_IMPORT_LIMIT_REACHED')} />
}
