import { useTranslation } from 'react-i18next'

import { AppText } from '#booth/components/common/app-text.jsx'
import { LiveLabel, LivePanel } from '#booth/components/common/live-panel.jsx'
import { ProgressGauge } from '#booth/components/common/progress-gauge.jsx'
import { formatImportProgress } from '#shared/imports/import-status.js'

/** progress is the result of getImportProgress. */
export function ImportProgressPanel ({ progress }) {
  const { t } = useTranslation()
  const { phase, completedCount, totalCount } = progress
  const label = t(`imports.phases.${phase}`)
  return (
    <LivePanel>
      <LiveLabel text={label} />
      <AppText variant='numeral'>{formatImportProgress(progress)}</AppText>
      <ProgressGauge label={label} progress={completedCount / totalCount} />
      <AppText variant='secondary'>{phase === 'enriching' ? t('imports.progress.allSaved', { count: totalCount }) : t('imports.progress.canLeave')}</AppText>
    </LivePanel>
  )
}
