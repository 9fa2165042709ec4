import { useTranslation } from 'react-i18next'

import { AppText } from '#booth/components/common/app-text.jsx'
import { LiveLabel, LivePanel } from '#booth/components/common/live-panel.jsx'
import { ProgressGauge } from '#booth/components/common/progress-gauge.jsx'
import { formatImportProgress } from '#shared/imports/import-status.js'

/** progress is the result of getImportProgress. savedCount is how many of the import's records the phone has. */
export function ImportProgressPanel ({ progress, savedCount }) {
  const { t } = useTranslation()
  const { phase, totalCount } = progress
  // The server reports saved rows in steps of thousands, and the records themselves arrive sooner.
  const completedCount = phase === 'saving' ? Math.max(progress.completedCount, savedCount) : progress.completedCount
  const label = t(`imports.phases.${phase}`)
  return (
    <LivePanel>
      <LiveLabel text={label} />
      <AppText variant='numeral'>{formatImportProgress({ completedCount, totalCount })}</AppText>
      <ProgressGauge label={label} progress={completedCount / totalCount} />
      <AppText variant='secondary'>
        {phase === 'enriching' ? t('imports.progress.allSaved', { count: totalCount }) : t('imports.progress.canLeave')}
      </AppText>
    </LivePanel>
  )
}
