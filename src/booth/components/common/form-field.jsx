import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { TextField } from './text-field.jsx'

function getValidationText ({ t, error, value, invalidText }) {
  if (!error) return null
  if (value.trim() === '') return t('common.validation.required')
  return invalidText ?? t(error.type === 'too_big' ? 'common.validation.tooLong' : 'common.validation.invalid')
}

/** A TextField bound to a react-hook-form control. invalidText explains a non-empty value that the schema rejects. */
export function FormField ({ control, name, invalidText, ...textFieldProps }) {
  const { t } = useTranslation()
  const { field: { ref, value, onChange, onBlur }, fieldState: { error } } = useController({ control, name })
  return (
    <TextField
      ref={ref}
      value={value}
      errorText={getValidationText({ t, error, value, invalidText })}
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
    />
  )
}
