// The history of the booth's imports, newest first.

import { useTranslation } from 'react-i18next'
import { generatePath, useNavigate } from 'react-router-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { Icon } from '#booth/components/common/icon.jsx'
import { LiveList } from '#booth/components/common/live-list.jsx'
import { TextRow } from '#booth/components/common/text-row.jsx'
import { Screen, ScreenScroll } from '#booth/components/layout/screen.jsx'
import { useImportHistory } from '#booth/hooks/use-imports.js'
import { PATHS } from '#booth/routes.js'
import { formatImportProgress, getImportProgress } from '#shared/imports/import-status.js'
import { formatDate, formatDetails } from '#shared/text/format.js'

const ICONS_BY_KIND = { csv: 'file-delimited-outline', photo: 'camera-outline', apple: 'playlist-music-outline', youtube: 'youtube' }
const COLORS_BY_STATUS = { failed: 'error', cancelled: 'warning' }

function formatResult ({ t, importDocument: { itemCount, itemCounts, matched } }) {
  const notAddedCount = itemCount - matched
  return formatDetails([
    t('imports.history.addedCount', { count: itemCounts.added }),
    notAddedCount > 0 && t('imports.history.notAddedCount', { count: notAddedCount })
  ])
}

function ImportRow ({ importDocument }) {
  const { t, i18n } = useTranslation()
  const navigate = useNavigate()
  const { id: importId, kind, name, status, createdAt } = importDocument
  const progress = getImportProgress(importDocument)
  const trailing = (
    <>
      <AppText variant='caption' color='textMuted' isAccessory>{formatDate({ timeMs: createdAt, language: i18n.language })}</AppText>
      {progress && <AppText variant='caption' color='accentText' isAccessory>{formatImportProgress(progress)}</AppText>}
      {status in COLORS_BY_STATUS && <AppText variant='label' color={COLORS_BY_STATUS[status]} isAccessory>{t(`imports.history.${status}`)}</AppText>}
    </>
  )
  return (
    <TextRow
      title={name ?? t(`imports.titles.${kind}`)}
      detail={progress ? t(`imports.phases.${progress.phase}`) : formatResult({ t, importDocument })}
      detailColor={progress ? 'accentText' : 'textMuted'}
      leading={<Icon name={ICONS_BY_KIND[kind]} color='textMuted' />}
      trailing={trailing}
      onPress={() => navigate(generatePath(PATHS.import, { importId }))}
    />
  )
}

export function ImportsScreen () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const history = useImportHistory()
  const emptyState = (
    <ScreenScroll>
      <EmptyState icon='tray-arrow-down' title={t('imports.history.emptyTitle')} text={t('imports.history.emptyText')}>
        <Button label={t('imports.history.importCsv')} variant='primary' onPress={() => navigate(PATHS.csvImport)} />
      </EmptyState>
    </ScreenScroll>
  )
  return (
    <Screen title={t('imports.history.title')}>
      <LiveList {...history} emptyState={emptyState} renderItem={({ item }) => <ImportRow importDocument={item} />} />
    </Screen>
  )
}
