import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '#booth/components/common/button.jsx'
import { CheckRow, ListRow } from '#booth/components/common/list-row.jsx'
import { SheetRows } from '#booth/components/common/menu-sheet.jsx'
import { Sheet } from '#booth/components/common/sheet.jsx'
import { showToast } from '#booth/components/common/toast.jsx'
import { useSheetAction } from '#booth/components/common/use-sheet-action.js'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { addSetRecords, removeSetRecords } from '#booth/store/crate-edits.js'
import { selectReadOnlySetIds, selectSets } from '#booth/store/crate.js'
import { getIdDifference } from '#shared/crate/apply-edits.js'
import { formatDetails } from '#shared/text/format.js'

import { useNewSetSheet } from './use-new-set-sheet.jsx'

function SetCheckRow ({ set, recordIds }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isReadOnly = useSelector(selectReadOnlySetIds).has(set.id)
  const absentIds = getIdDifference(recordIds, set.recordIds)
  const isChecked = absentIds.length === 0
  const [toggleRecords] = useAsyncAction(() => (
    dispatch(isChecked ? removeSetRecords({ setId: set.id, recordIds }) : addSetRecords({ setId: set.id, recordIds: absentIds }))
  ))

  const detail = formatDetails([t('crate.recordCount', { count: set.recordIds.length }), isReadOnly && t('crate.status.readOnly')])
  return <CheckRow label={set.name} detail={detail} isChecked={isChecked} isDisabled={isReadOnly} onPress={toggleRecords} />
}

/** Adds recordIds to sets or removes them. onDone runs after Done, or after they are put in a new set. */
export function SetPickerSheet ({ recordIds, isOpen, onDone, onClose }) {
  const { t } = useTranslation()
  const sets = useSelector(selectSets)
  const { closeThenRun, handleHidden } = useSheetAction(onClose)
  const { startNewSet, newSetSheet } = useNewSetSheet({
    recordIds,
    onCreated () {
      showToast({ text: t('crate.sets.created') })
      onDone?.()
    }
  })

  return (
    <>
      <Sheet
        isOpen={isOpen}
        eyebrow={t('crate.recordCount', { count: recordIds.length })}
        title={t('crate.sets.choose')}
        onClose={onClose}
        onHidden={handleHidden}
      >
        <SheetRows>
          {sets.map((set) => <SetCheckRow key={set.id} set={set} recordIds={recordIds} />)}
          <ListRow icon='plus' label={t('crate.sets.new')} trailing={null} onPress={() => closeThenRun(startNewSet)} />
        </SheetRows>
        <Button label={t('common.done')} variant='primary' size='large' onPress={() => closeThenRun(onDone)} />
      </Sheet>
      {newSetSheet}
    </>
  )
}
