import { createInstance } from 'i18next'

import en from '#shared/locales/en/booth.js'
import ja from '#shared/locales/ja/booth.js'
import ko from '#shared/locales/ko/booth.js'

const TEXTS_BY_LANGUAGE = { en, ko, ja }

/** Returns the `t` of language. */
export function createTranslator (language = 'en') {
  const i18n = createInstance()
  const resources = { [language]: { translation: TEXTS_BY_LANGUAGE[language] } }
  i18n.init({ lng: language, resources, initAsync: false, interpolation: { escapeValue: false } })
  return i18n.t
}
