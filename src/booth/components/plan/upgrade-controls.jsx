// The controls that open the upgrade sheet. reason is one of those in store/upgrade.js.

import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { Banner } from '#booth/components/common/banner.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { upgradeOpened } from '#booth/store/upgrade.js'

export function UpgradeButton ({ reason, ...buttonProps }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  return <Button label={t('common.seePro')} variant='primary' onPress={() => dispatch(upgradeOpened(reason))} {...buttonProps} />
}

export function UpgradeBanner ({ reason, text }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  return <Banner icon='lock-outline' text={text} actionLabel={t('common.seePro')} onAction={() => dispatch(upgradeOpened(reason))} />
}
