// Picks a CSV file, shows how it will be read, and imports it.

import { useTranslation } from 'react-i18next'

import { Banner, ErrorBanner } from '#booth/components/common/banner.jsx'
import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { ListRow } from '#booth/components/common/list-row.jsx'
import { SkeletonRows } from '#booth/components/common/skeleton.jsx'
import { SubmitFooter } from '#booth/components/common/submit-footer.jsx'
import { CapacityBanner } from '#booth/components/imports/capacity-banner.jsx'
import { CsvIntroduction } from '#booth/components/imports/csv-introduction.jsx'
import { CsvPreview } from '#booth/components/imports/csv-preview.jsx'
import { CsvSettings } from '#booth/components/imports/csv-settings.jsx'
import { OfflineImportBanner } from '#booth/components/imports/offline-import-banner.jsx'
import { Screen, ScreenScroll } from '#booth/components/layout/screen.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useCsvPreview } from '#booth/hooks/use-csv-preview.js'
import { useDiscardGuard } from '#booth/hooks/use-screen.js'
import { useStartImport } from '#booth/hooks/use-start-import.js'
import { ERROR_CODES, getErrorCode } from '#shared/error-codes.js'
import { hasRequiredColumns } from '#shared/imports/csv-file.js'

const RETRYABLE_CODES = [ERROR_CODES.NETWORK_UNAVAILABLE, ERROR_CODES.RATE_LIMITED, ERROR_CODES.UNKNOWN]

function ImportFooter ({ source, recordCount, isPreviewPending }) {
  const { t } = useTranslation()
  const [importCsv, { isPending, error }] = useAsyncAction(useStartImport('importCsv'), { hasInlineError: true })
  return (
    <SubmitFooter
      label={recordCount > 0 ? t('imports.csv.submit', { count: recordCount }) : t('imports.title')}
      error={error}
      isPending={isPending || isPreviewPending}
      isDisabled={recordCount === 0}
      onPress={() => importCsv(source)}
    />
  )
}

export function CsvImportScreen () {
  const { t } = useTranslation()
  const { source, preview, isPending, error, pickFile, changeSource } = useCsvPreview()
  useDiscardGuard(Boolean(source?.columnMapping))
  const isMapped = preview && hasRequiredColumns(preview.columnMapping)
  const canRetry = source && !preview && error && RETRYABLE_CODES.includes(getErrorCode(error))
  const hasUsableFile = source && (preview || isPending || canRetry)

  return (
    <Screen
      title={t('imports.titles.csv')}
      footer={preview && <ImportFooter source={source} recordCount={preview.itemCounts.pending} isPreviewPending={isPending} />}
    >
      {error ? <ErrorBanner error={error} onRetry={canRetry ? () => changeSource({}) : null} /> : <OfflineImportBanner />}
      {preview && !isMapped && <Banner icon='table-question' text={t('errors.COLUMN_MAPPING_REQUIRED')} />}
      <ScreenScroll header={preview && <CapacityBanner recordCount={preview.itemCounts.pending} />}>
        {!hasUsableFile && <CsvIntroduction isPending={isPending} onPickFile={pickFile} />}
        {hasUsableFile && (
          <FramedSection title={t('imports.csv.file')} hasRows>
            <ListRow
              icon='file-delimited-outline'
              label={source.fileName}
              detail={t('imports.csv.chooseAnotherFile')}
              isDisabled={isPending}
              onPress={pickFile}
            />
          </FramedSection>
        )}
        {source && !preview && isPending && <SkeletonRows rowCount={5} coverSize={44} />}
        {isMapped && <CsvPreview preview={preview} />}
        {preview && <CsvSettings source={source} preview={preview} isDisabled={isPending} onChange={changeSource} />}
      </ScreenScroll>
    </Screen>
  )
}
