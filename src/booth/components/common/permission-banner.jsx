import { useTranslation } from 'react-i18next'

import { useServices } from '#booth/hooks/use-services.js'

import { Banner } from './banner.jsx'

/** Reports a refused permission, and opens the system settings where it is granted. */
export function PermissionBanner ({ icon, text }) {
  const { t } = useTranslation()
  const { systemSettings } = useServices().adapters
  return <Banner icon={icon} text={text} actionLabel={t('common.openSettings')} onAction={() => systemSettings.openSettings()} />
}
