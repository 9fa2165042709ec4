// Typed entry, for a barcode that is worn or a phone without a camera.

import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { FormField } from '#booth/components/common/form-field.jsx'
import { IconButton } from '#booth/components/common/icon-button.jsx'
import { recordFieldsSchema } from '#shared/schemas/record.js'

const resolver = zodResolver(recordFieldsSchema.pick({ barcode: true }))

export function BarcodeForm ({ style, onSubmit }) {
  const { t } = useTranslation()
  const { control, handleSubmit, reset } = useForm({ resolver, defaultValues: { barcode: '' } })

  const submitForm = handleSubmit(({ barcode }) => {
    Keyboard.dismiss()
    onSubmit(barcode)
    reset()
  })

  return (
    <FormField
      control={control}
      name='barcode'
      label={t('add.barcode.field')}
      placeholder={t('add.barcode.placeholder')}
      invalidText={t('errors.INVALID_BARCODE')}
      inputMode='numeric'
      enterKeyHint='done'
      style={style}
      trailing={<IconButton icon='arrow-right' label={t('add.barcode.submit')} onPress={() => submitForm()} />}
      onSubmitEditing={() => submitForm()}
    />
  )
}
