import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { ConfirmSheet } from '#booth/components/common/confirm-sheet.jsx'
import { showToast } from '#booth/components/common/toast.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { deleteRecords } from '#booth/store/crate-edits.js'

/** onDelete runs as the records leave the crate. */
export function DeleteRecordsSheet ({ recordIds, onDelete, ...sheetProps }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const count = recordIds.length

  const [handleConfirm] = useAsyncAction(async () => {
    onDelete()
    await dispatch(deleteRecords({ recordIds }))
    showToast({ text: t('crate.deletion.done', { count }) })
  })

  return (
    <ConfirmSheet
      title={t('crate.deletion.title', { count })}
      text={t('crate.deletion.text', { count })}
      confirmLabel={t('crate.deletion.confirm', { count })}
      isDestructive
      onConfirm={handleConfirm}
      {...sheetProps}
    />
  )
}
