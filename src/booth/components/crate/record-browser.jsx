import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { generatePath, useNavigate } from 'react-router-native'

import { Button } from '#booth/components/common/button.jsx'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { ScreenScroll } from '#booth/components/layout/screen.jsx'
import { PATHS } from '#booth/routes.js'

import { ListToolbar } from './list-toolbar.jsx'
import { RecordList } from './record-list.jsx'

/** The toolbar and rows for view, from useRecordView. A press opens a record, or toggles it in selection mode. */
export function RecordBrowser ({ view, selection: { selectedIds, setSelectedIds, toggleRecord }, searchAccessory }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const openRecord = useCallback((recordId) => navigate(generatePath(PATHS.record, { recordId })), [navigate])

  return (
    <>
      <ListToolbar view={view} searchAccessory={searchAccessory} onStartSelection={selectedIds ? null : () => setSelectedIds(new Set())} />
      {view.records.length > 0 && (
        <RecordList
          records={view.records}
          sections={view.sections}
          query={view.resultQuery}
          sortName={view.listParams.sort}
          selectedIds={selectedIds}
          onPress={selectedIds ? toggleRecord : openRecord}
          onLongPress={toggleRecord}
        />
      )}
      {view.records.length === 0 && (
        <ScreenScroll>
          <EmptyState icon='magnify' title={t('crate.noResults.title')} text={t('crate.noResults.text')}>
            <Button label={t('crate.noResults.action')} onPress={() => view.setListParams({ query: '', genre: [], decade: null, bpm: null })} />
          </EmptyState>
        </ScreenScroll>
      )}
    </>
  )
}
