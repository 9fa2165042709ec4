// The booth's plan and its usage, what a downgrade paused, and the way to Pro.

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { Screen, ScreenScroll } from '#booth/components/layout/screen.jsx'
import { DowngradeNotice } from '#booth/components/plan/downgrade-notice.jsx'
import { PlanSlip } from '#booth/components/plan/plan-slip.jsx'
import { ProBenefits } from '#booth/components/plan/pro-benefits.jsx'
import { PurchaseOptions } from '#booth/components/plan/purchase-options.jsx'
import { useEntitlement } from '#booth/hooks/use-entitlement.js'
import { selectBooth } from '#booth/store/account.js'
import { isProBooth } from '#shared/plans/plans.js'

export function PlanScreen () {
  const { t } = useTranslation()
  const booth = useSelector(selectBooth)
  const entitlement = useEntitlement()
  const isPro = isProBooth(booth)
  return (
    <Screen title={t('plan.title')}>
      <ScreenScroll>
        <PlanSlip booth={booth} entitlement={entitlement} />
        {!isPro && entitlement && <DowngradeNotice boothType={booth.type} />}
        <FramedSection title={t(isPro ? 'plan.included' : 'plan.withPro')}><ProBenefits boothType={booth.type} /></FramedSection>
        {!isPro && <PurchaseOptions boothType={booth.type} />}
      </ScreenScroll>
    </Screen>
  )
}
