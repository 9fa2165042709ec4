import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { BoothNameField } from '#booth/components/account/booth-name-field.jsx'
import { ListRow } from '#booth/components/common/list-row.jsx'
import { Sheet } from '#booth/components/common/sheet.jsx'
import { SubmitFooter } from '#booth/components/common/submit-footer.jsx'
import { useFormSubmit } from '#booth/hooks/use-form-submit.js'
import { updateBoothSettings } from '#booth/store/booth-settings.js'
import { createBoothSchema } from '#shared/schemas/booth.js'

const renameSchema = createBoothSchema.pick({ name: true })

export function BoothNameRow ({ name }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [isOpen, setIsOpen] = useState(false)
  const { form, submitForm, isPending, error } = useFormSubmit({
    schema: renameSchema,
    defaultValues: { name },
    async onSubmit (fields) {
      await dispatch(updateBoothSettings(fields))
      setIsOpen(false)
    }
  })

  function openSheet () {
    form.reset({ name })
    setIsOpen(true)
  }

  return (
    <>
      <ListRow label={t('account.boothName')} value={name} onPress={openSheet} />
      <Sheet isOpen={isOpen} title={t('account.boothName')} onClose={() => setIsOpen(false)}>
        <BoothNameField
          control={form.control}
          isLabelHidden
          hintText={t('settings.renameHint')}
          autoFocus
          enterKeyHint='done'
          onSubmitEditing={submitForm}
        />
        <SubmitFooter label={t('common.save')} error={error} isPending={isPending} onPress={submitForm} />
      </Sheet>
    </>
  )
}
