// Tells the owner of a booth whose Pro has ended what is read-only or paused, and that nothing is lost.

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { AppText } from '#booth/components/common/app-text.jsx'
import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { selectReadOnlyRecordIds, selectReadOnlySetIds } from '#booth/store/crate.js'
import { PLAN_LIMITS } from '#shared/plans/plans.js'

export function DowngradeNotice ({ boothType }) {
  const { t } = useTranslation()
  const readOnlyRecordCount = useSelector(selectReadOnlyRecordIds).size
  const readOnlySetCount = useSelector(selectReadOnlySetIds).size
  return (
    <FramedSection title={t('plan.downgrade.title')}>
      {readOnlyRecordCount > 0 && <AppText variant='secondaryStrong'>{t('plan.downgrade.records', { count: readOnlyRecordCount })}</AppText>}
      {readOnlySetCount > 0 && <AppText variant='secondaryStrong'>{t('plan.downgrade.sets', { count: readOnlySetCount })}</AppText>}
      {readOnlyRecordCount + readOnlySetCount > 0 && (
        <AppText variant='secondary' color='textMuted'>{t('plan.readOnlyText', PLAN_LIMITS.free)}</AppText>
      )}
      <AppText variant='secondary' color='textMuted'>{t(`plan.downgrade.${boothType}`)}</AppText>
    </FramedSection>
  )
}
