// What the owner can do with the selected records.

import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Button, ButtonRow } from '#booth/components/common/button.jsx'
import { showToast } from '#booth/components/common/toast.jsx'
import { useSheets } from '#booth/components/common/use-sheets.js'
import { SetPickerSheet } from '#booth/components/sets/set-picker-sheet.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { removeSetRecords, updateRecords } from '#booth/store/crate-edits.js'
import { selectReadOnlyRecordIds } from '#booth/store/crate.js'
import { upgradeOpened } from '#booth/store/upgrade.js'
import { recordFieldsSchema } from '#shared/schemas/record.js'

import { DeleteRecordsSheet } from './delete-records-sheet.jsx'
import { TextEntrySheet } from './text-entry-sheet.jsx'

/** On the screen of the set with setId, removal from that set replaces deletion. */
export function SelectionActions ({ recordIds, setId, onDone }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const readOnlyIds = useSelector(selectReadOnlyRecordIds)
  const { openSheet, getSheetProps } = useSheets()
  const count = recordIds.length
  const buttonProps = { isDisabled: count === 0, style: styles.button }

  const [removeFromSet] = useAsyncAction(async () => {
    await dispatch(removeSetRecords({ setId, recordIds }))
    showToast({ text: t('crate.selection.removed', { count }) })
    onDone()
  })

  function openShelfSheet () {
    if (recordIds.some((recordId) => readOnlyIds.has(recordId))) dispatch(upgradeOpened('readOnly'))
    else openSheet('shelf')
  }

  return (
    <>
      <ButtonRow>
        <Button label={t('crate.selection.addToSet')} variant='primary' onPress={() => openSheet('sets')} {...buttonProps} />
        <Button label={t('crate.selection.shelf')} onPress={openShelfSheet} {...buttonProps} />
        {setId
          ? <Button label={t('crate.selection.remove')} onPress={removeFromSet} {...buttonProps} />
          : <Button label={t('common.delete')} variant='destructive' onPress={() => openSheet('delete')} {...buttonProps} />}
      </ButtonRow>
      <SetPickerSheet recordIds={recordIds} onDone={onDone} {...getSheetProps('sets')} />
      <TextEntrySheet
        eyebrow={t('crate.recordCount', { count })}
        title={t('crate.selection.shelfTitle')}
        label={t('crate.fields.shelfLocation')}
        hintText={t('crate.selection.shelfHint')}
        schema={recordFieldsSchema.shape.shelfLocation}
        submitLabel={t('common.save')}
        onSave={(shelfLocation) => dispatch(updateRecords({ recordIds, fields: { shelfLocation } }))}
        onSaved={onDone}
        {...getSheetProps('shelf')}
      />
      <DeleteRecordsSheet recordIds={recordIds} onDelete={onDone} {...getSheetProps('delete')} />
    </>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 }
})
