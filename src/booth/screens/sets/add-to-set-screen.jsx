// Picks records of the crate that a set does not have yet.

import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { Button } from '#booth/components/common/button.jsx'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { CratePlaceholder } from '#booth/components/crate/crate-placeholder.jsx'
import { RecordBrowser } from '#booth/components/crate/record-browser.jsx'
import { SelectAllButton } from '#booth/components/crate/select-all-button.jsx'
import { useRecordSelection } from '#booth/components/crate/use-record-selection.js'
import { useRecordView } from '#booth/components/crate/use-record-view.js'
import { Screen } from '#booth/components/layout/screen.jsx'
import { RouteSet } from '#booth/components/sets/route-set.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useDiscardGuard, useScreen } from '#booth/hooks/use-screen.js'
import { PATHS } from '#booth/routes.js'
import { addSetRecords } from '#booth/store/crate-edits.js'
import { selectRecords } from '#booth/store/crate.js'

function RecordPicker ({ set }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const { closeScreen } = useScreen()
  const allRecords = useSelector(selectRecords)
  const records = useMemo(() => {
    const memberIds = new Set(set.recordIds)
    return allRecords.filter((record) => !memberIds.has(record.id))
  }, [allRecords, set.recordIds])
  const view = useRecordView(records)
  const selection = useRecordSelection({ records, initialIds: new Set() })
  const count = selection.selectedIds.size
  useDiscardGuard(count > 0)

  const [addSelection, { isPending }] = useAsyncAction(async () => {
    await dispatch(addSetRecords({ setId: set.id, recordIds: [...selection.selectedIds] }))
    closeScreen()
  })

  if (records.length === 0) {
    return (
      <Screen title={t('crate.selection.addToSet')}>
        <CratePlaceholder>
          <EmptyState icon='album' title={t('crate.set.nothingToAddTitle')} text={t('crate.set.nothingToAddText')}>
            <Button label={t('crate.empty.goToCrate')} onPress={() => navigate(PATHS.crate)} />
          </EmptyState>
        </CratePlaceholder>
      </Screen>
    )
  }

  const addLabel = count > 0 ? t('crate.set.addCount', { count }) : t('crate.set.chooseRecords')
  return (
    <Screen
      title={t('crate.selection.addToSet')}
      actions={<SelectAllButton records={view.records} selection={selection} />}
      footer={<Button label={addLabel} variant='primary' size='large' isDisabled={count === 0} isPending={isPending} onPress={addSelection} />}
    >
      <RecordBrowser view={view} selection={selection} />
    </Screen>
  )
}

export function AddToSetScreen () {
  return <RouteSet Content={RecordPicker} />
}
