// Names the limit or feature that the owner reached, and offers Pro. Once the booth is on Pro, it confirms that.

import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { Sheet } from '#booth/components/common/sheet.jsx'
import { selectBooth } from '#booth/store/account.js'
import { selectRecordCount, selectSets } from '#booth/store/crate.js'
import { selectUpgrade, upgradeClosed } from '#booth/store/upgrade.js'
import { isProBooth, PLAN_LIMITS } from '#shared/plans/plans.js'

import { ProBenefits } from './pro-benefits.jsx'
import { PurchaseOptions } from './purchase-options.jsx'
import { usePurchaseSettlement } from './use-purchase.js'

const FREE_LIMITS = PLAN_LIMITS.free

// The server's refusal can arrive before the records that another phone added, so a count is at least its limit.
const LIMITS_BY_REASON = {
  records: { maxCount: FREE_LIMITS.recordCount, selectUsedCount: (state) => Math.max(FREE_LIMITS.recordCount, selectRecordCount(state)) },
  sets: { maxCount: FREE_LIMITS.setCount, selectUsedCount: (state) => Math.max(FREE_LIMITS.setCount, selectSets(state).length) },
  appleImports: { maxCount: FREE_LIMITS.appleImportCount, selectUsedCount: () => FREE_LIMITS.appleImportCount }
}

export function UpgradeSheet () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const booth = useSelector(selectBooth)
  const { isOpen, reason } = useSelector(selectUpgrade)
  const limit = LIMITS_BY_REASON[reason]
  const usedCount = useSelector((state) => limit?.selectUsedCount(state))
  const closeSheet = () => dispatch(upgradeClosed())
  usePurchaseSettlement()

  if (isProBooth(booth)) {
    return (
      <Sheet isOpen={isOpen} eyebrow={booth.name} title={t('plan.upgradedTitle')} onClose={closeSheet}>
        <ProBenefits boothType={booth.type} />
        <Button label={t('common.done')} variant='primary' size='large' onPress={closeSheet} />
      </Sheet>
    )
  }

  const eyebrow = limit ? t(`plan.limits.${reason}`, { usedCount, maxCount: limit.maxCount }) : 'Cueslip Pro'
  return (
    <Sheet isOpen={isOpen} eyebrow={eyebrow} title={t(`plan.reasons.${reason}`)} onClose={closeSheet}>
      {reason === 'readOnly' && <AppText variant='secondary' color='textMuted'>{t('plan.readOnlyText', FREE_LIMITS)}</AppText>}
      <ProBenefits boothType={booth.type} />
      <PurchaseOptions boothType={booth.type} onDismiss={closeSheet} />
    </Sheet>
  )
}
