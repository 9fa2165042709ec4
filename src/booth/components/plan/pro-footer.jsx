import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { upgradeOpened } from '#booth/store/upgrade.js'

/** Replaces the main button of a Pro feature on the free plan. isSuspended says that a saved value awaits Pro. */
export function ProFooter ({ reason, isSuspended }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  return (
    <>
      <AppText variant='secondary' color='textMuted' isCentered>{t(isSuspended ? 'plan.suspendedFeature' : 'errors.PRO_REQUIRED')}</AppText>
      <Button label={t('common.seePro')} variant='primary' size='large' onPress={() => dispatch(upgradeOpened(reason))} />
    </>
  )
}
