import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { ScreenScroll } from '#booth/components/layout/screen.jsx'
import { useImportedRecords } from '#booth/hooks/use-imports.js'
import { getImportProgress } from '#shared/imports/import-status.js'
import { formatDate } from '#shared/text/format.js'
import { SPACE } from '#shared/theme/tokens.js'

import { ImportActions } from './import-actions.jsx'
import { ImportBanners } from './import-banners.jsx'
import { ImportProgressPanel } from './import-progress-panel.jsx'
import { ImportSections } from './import-sections.jsx'
import { ImportSummary } from './import-summary.jsx'
import { OfflineImportBanner } from './offline-import-banner.jsx'

/** An import's live progress, or its totals once it has ended, above its lists. */
export function ImportOverview ({ importDocument, onItemPress }) {
  const { t, i18n } = useTranslation()
  const records = useImportedRecords(importDocument.id)
  const progress = getImportProgress(importDocument)
  const isRunning = progress !== null
  const hasFinalItems = !isRunning || progress.phase === 'enriching'

  const header = (
    <View style={styles.header}>
      {isRunning && <ImportProgressPanel progress={progress} savedCount={records.added.length} />}
      {isRunning && <OfflineImportBanner isRunning />}
      {hasFinalItems && <ImportBanners importDocument={importDocument} />}
    </View>
  )
  return (
    <ScreenScroll header={header}>
      {!isRunning && <ImportSummary importDocument={importDocument} />}
      <ImportSections importDocument={importDocument} records={records} isRunning={isRunning} onItemPress={onItemPress} />
      {importDocument.expiresAt !== null && (
        <AppText variant='caption' color='textMuted'>
          {t('imports.expiry', { date: formatDate({ timeMs: importDocument.expiresAt, language: i18n.language }) })}
        </AppText>
      )}
      <ImportActions importId={importDocument.id} isRunning={isRunning} />
    </ScreenScroll>
  )
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACE.xs }
})
