import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { ChipGroup } from '#booth/components/common/chip.jsx'
import { preferencesChanged } from '#booth/store/preferences.js'
import { LANGUAGE_NAMES } from '#shared/locales/languages.js'

export const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }))

/** Sets this phone's language. A booth is created in the language that is showing. */
export function LanguageSwitch ({ isLabelHidden }) {
  const { t, i18n } = useTranslation()
  const dispatch = useDispatch()
  return (
    <ChipGroup
      label={t('settings.language')}
      isLabelHidden={isLabelHidden}
      options={LANGUAGE_OPTIONS}
      value={i18n.language}
      onChange={(language) => dispatch(preferencesChanged({ language }))}
    />
  )
}
