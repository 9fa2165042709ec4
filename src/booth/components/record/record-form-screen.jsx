// The frame of both record forms: it saves, reports a failure, and asks before it discards input.

import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { ErrorBanner } from '#booth/components/common/banner.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { Screen, ScreenScroll } from '#booth/components/layout/screen.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useDiscardGuard, useScreen } from '#booth/hooks/use-screen.js'
import { updateRecord } from '#booth/store/crate-edits.js'

/** form is from useForm, and its schema outputs record fields. */
export function RecordFormScreen ({ recordId, form: { control, handleSubmit }, title, onInvalid, children }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { closeScreen } = useScreen()
  const { isDirty, dirtyFields } = useFormState({ control })
  useDiscardGuard(isDirty)

  // Only the changed fields are sent, so the save keeps what a lookup or another device wrote while the form was open.
  const [saveRecord, { isPending, error }] = useAsyncAction(async (values) => {
    const fields = Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name]))
    if (isDirty) await dispatch(updateRecord({ recordId, fields }))
    closeScreen()
  }, { hasInlineError: true })

  const saveButton = (
    <Button label={t('common.save')} variant='primary' size='large' isPending={isPending} onPress={handleSubmit(saveRecord, onInvalid)} />
  )
  return (
    <Screen title={title} footer={saveButton}>
      <ErrorBanner error={error} />
      <ScreenScroll>{children}</ScreenScroll>
    </Screen>
  )
}
