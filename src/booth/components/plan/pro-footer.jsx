import { useTranslation } from 'react-i18next'

import { AppText } from '#booth/components/common/app-text.jsx'

import { UpgradeButton } from './upgrade-controls.jsx'

/** Replaces the main button of a Pro feature on the free plan. isSuspended says that a saved value awaits Pro. */
export function ProFooter ({ reason, isSuspended }) {
  const { t } = useTranslation()
  return (
    <>
      <AppText variant='secondary' color='textMuted' isCentered>{t(isSuspended ? 'plan.suspendedFeature' : 'errors.PRO_REQUIRED')}</AppText>
      <UpgradeButton reason={reason} size='large' />
    </>
  )
}
