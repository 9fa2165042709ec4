import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { Banner } from '#booth/components/common/banner.jsx'
import { useRemainingRecordCount } from '#booth/hooks/use-imports.js'
import { upgradeOpened } from '#booth/store/upgrade.js'

/** Warns, before an import, that recordCount records may not all fit in the plan. */
export function CapacityBanner ({ recordCount }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const remainingCount = useRemainingRecordCount()
  if (recordCount <= remainingCount) return null
  return (
    <Banner
      icon='lock-outline'
      text={t('imports.banners.capacity', { count: remainingCount })}
      actionLabel={t('common.seePro')}
      onAction={() => dispatch(upgradeOpened('records'))}
    />
  )
}
