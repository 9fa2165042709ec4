import { mdiTranslate } from '@mdi/js'
import { useDispatch, useSelector } from 'react-redux'

import { Icon } from '#guest/components/common/icon.jsx'
import { useTranslator } from '#guest/hooks/use-translator.js'
import { selectBooth } from '#guest/store/booth.js'
import { loadLanguage, selectLanguage } from '#guest/store/locale.js'
import { preferencesChanged } from '#guest/store/preferences.js'
import textStyles from '#guest/styles/text.module.css'
import { LANGUAGE_NAMES, LANGUAGES } from '#shared/locales/languages.js'

import styles from './booth-header.module.css'

/** A transparent select over the icon opens the phone's own picker. */
export function LanguageSwitch () {
  const t = useTranslator()
  const dispatch = useDispatch()
  const currentLanguage = useSelector(selectLanguage)

  function handleChange ({ target: { value: language } }) {
    dispatch(preferencesChanged({ language }))
    dispatch(loadLanguage(language))
  }

  return (
    <div className={styles.languageSwitch}>
      <Icon path={mdiTranslate} size={22} />
      <select aria-label={t('header.language')} value={currentLanguage} onChange={handleChange}>
        {LANGUAGES.map((language) => <option key={language} value={language} lang={language}>{LANGUAGE_NAMES[language]}</option>)}
      </select>
    </div>
  )
}

/** The booth's name, then actions or by default the window state, then the language switch. */
export function BoothHeader ({ actions }) {
  const t = useTranslator()
  const { name, windowState } = useSelector(selectBooth)
  return (
    <>
      <h1 className={`${textStyles.title} ${textStyles.oneLine} ${styles.name}`}>{name}</h1>
      {actions ?? <p role='status' className={styles.windowState} data-state={windowState}>{t(`header.${windowState}`)}</p>}
      <LanguageSwitch />
    </>
  )
}
