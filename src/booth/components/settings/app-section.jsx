// How the app looks and alerts on this phone.

import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { LANGUAGE_OPTIONS } from '#booth/components/account/language-switch.jsx'
import { ChoiceRow } from '#booth/components/common/choice-row.jsx'
import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { AlertsSettingsRow } from '#booth/components/device/alerts-settings-row.jsx'
import { preferencesChanged, selectPreferences } from '#booth/store/preferences.js'

import { DataSourcesRow } from './data-sources-row.jsx'

const THEMES = ['system', 'light', 'dark']

export function AppSection ({ isOwner, onUpdate }) {
  const { t, i18n } = useTranslation()
  const dispatch = useDispatch()
  const preferences = useSelector(selectPreferences)

  // The owner's language is also the booth's, which guests and printed tickets fall back on.
  function changeLanguage (language) {
    dispatch(preferencesChanged({ language }))
    if (isOwner) onUpdate({ language })
  }

  return (
    <FramedSection title={t('settings.sections.app')} hasRows>
      <ChoiceRow label={t('settings.language')} options={LANGUAGE_OPTIONS} selectedValue={i18n.language} onChange={changeLanguage} />
      <ChoiceRow
        label={t('settings.theme')}
        options={THEMES.map((theme) => ({ value: theme, label: t(`settings.themes.${theme}`) }))}
        selectedValue={preferences.theme}
        onChange={(theme) => dispatch(preferencesChanged({ theme }))}
      />
      <AlertsSettingsRow />
      <DataSourcesRow />
    </FramedSection>
  )
}
