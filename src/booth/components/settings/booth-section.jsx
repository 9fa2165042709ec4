// The owner's settings for the booth itself.

import { useTranslation } from 'react-i18next'
import { useNavigate } from 'react-router-native'

import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { ListRow } from '#booth/components/common/list-row.jsx'
import { ProTag } from '#booth/components/plan/pro-tag.jsx'
import { PrinterSettingsRow } from '#booth/components/printer/printer-settings-row.jsx'
import { useEntitlement } from '#booth/hooks/use-entitlement.js'
import { useStaffSeats } from '#booth/hooks/use-staff-seats.js'
import { PATHS } from '#booth/routes.js'
import { isProBooth, MAX_STAFF_COUNT } from '#shared/plans/plans.js'

import { BoothNameRow } from './booth-name-row.jsx'
import { ExportRow } from './export-row.jsx'

function getPlanText ({ t, booth, entitlement }) {
  if (!entitlement) return t(`plan.names.${booth.plan}`)
  return t(entitlement.active ? `plan.products.${entitlement.product}.name` : 'plan.ended')
}

function StaffRow ({ booth, ...rowProps }) {
  const { t } = useTranslation()
  const { seats } = useStaffSeats()
  if (booth.type === 'dj') return <ListRow value={t('staff.venuesOnly')} {...rowProps} />
  if (!isProBooth(booth)) return <ListRow accessory={<ProTag />} {...rowProps} />
  return <ListRow value={seats && t('plan.usedOfMax', { usedCount: seats.length, maxCount: MAX_STAFF_COUNT })} {...rowProps} />
}

export function BoothSection ({ booth }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const entitlement = useEntitlement()
  return (
    <FramedSection title={t('settings.sections.booth')} hasRows>
      <BoothNameRow name={booth.name} />
      <ListRow label={t('plan.title')} value={getPlanText({ t, booth, entitlement })} onPress={() => navigate(PATHS.plan)} />
      <StaffRow booth={booth} label={t('staff.title')} onPress={() => navigate(PATHS.staff)} />
      <PrinterSettingsRow />
      <ExportRow isPro={isProBooth(booth)} />
    </FramedSection>
  )
}
