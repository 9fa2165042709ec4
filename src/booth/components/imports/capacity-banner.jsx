import { useTranslation } from 'react-i18next'

import { UpgradeBanner } from '#booth/components/plan/upgrade-controls.jsx'
import { useRemainingRecordCount } from '#booth/hooks/use-imports.js'

/** Warns, before an import, that recordCount records may not all fit in the plan. */
export function CapacityBanner ({ recordCount }) {
  const { t } = useTranslation()
  const remainingCount = useRemainingRecordCount()
  if (recordCount <= remainingCount) return null
  return <UpgradeBanner reason='records' text={t('imports.banners.capacity', { count: remainingCount })} />
}
