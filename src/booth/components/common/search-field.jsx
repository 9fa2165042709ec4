import { useTranslation } from 'react-i18next'

import { IconButton } from './icon-button.jsx'
import { TextField } from './text-field.jsx'

/** trailing is shown while the field is empty; a clear button replaces it. */
export function SearchField ({ label, value, onChangeText, trailing, ...textFieldProps }) {
  const { t } = useTranslation()
  return (
    <TextField
      label={label}
      placeholder={label}
      isLabelHidden
      role='searchbox'
      icon='magnify'
      value={value}
      autoCapitalize='none'
      autoCorrect={false}
      enterKeyHint='search'
      trailing={value ? <IconButton icon='close' label={t('common.clearSearch')} color='textMuted' onPress={() => onChangeText('')} /> : trailing}
      onChangeText={onChangeText}
      {...textFieldProps}
    />
  )
}
