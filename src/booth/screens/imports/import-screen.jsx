// One import: its overview, or the whole list that `?list=` names.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { generatePath, useNavigate, useParams, useSearchParams } from 'react-router-native'

import { Button } from '#booth/components/common/button.jsx'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { LoadingState } from '#booth/components/common/live-list.jsx'
import { FixItemSheet } from '#booth/components/imports/fix-item-sheet.jsx'
import { ImportList } from '#booth/components/imports/import-list.jsx'
import { ImportOverview } from '#booth/components/imports/import-overview.jsx'
import { Screen, ScreenScroll } from '#booth/components/layout/screen.jsx'
import { useImport } from '#booth/hooks/use-imports.js'
import { PATHS } from '#booth/routes.js'
import { isItemInCrate } from '#shared/imports/import-status.js'

function MissingImport () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  return (
    <ScreenScroll>
      <EmptyState icon='history' title={t('imports.missing.title')} text={t('imports.missing.text')}>
        <Button label={t('imports.backToCrate')} onPress={() => navigate(PATHS.crate)} />
      </EmptyState>
    </ScreenScroll>
  )
}

export function ImportScreen () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const { importId } = useParams()
  const [searchParams] = useSearchParams()
  const listName = searchParams.get('list')
  const { data: importDocument, error } = useImport(importId)
  // The item outlives isOpen, so the sheet keeps its content while it closes.
  const [fixSheet, setFixSheet] = useState({ isOpen: false, item: null })

  function openItem (item) {
    if (isItemInCrate(item)) navigate(generatePath(PATHS.record, { recordId: item.recordId }))
    else setFixSheet({ isOpen: true, item })
  }

  if (!importDocument) {
    return <Screen title={t('imports.title')}>{importDocument === null ? <MissingImport /> : <LoadingState error={error} />}</Screen>
  }
  return (
    <Screen title={listName ? t(`imports.lists.${listName}`) : t(`imports.titles.${importDocument.kind}`)}>
      {listName
        ? <ImportList importDocument={importDocument} listName={listName} onItemPress={openItem} />
        : <ImportOverview importDocument={importDocument} onItemPress={openItem} />}
      {fixSheet.item && (
        <FixItemSheet
          key={fixSheet.item.id}
          importId={importId}
          {...fixSheet}
          onClose={() => setFixSheet((sheet) => ({ ...sheet, isOpen: false }))}
        />
      )}
    </Screen>
  )
}
