import { createInstance } from 'i18next'

import en from '#shared/locales/en/device.js'
import ja from '#shared/locales/ja/device.js'
import ko from '#shared/locales/ko/device.js'

const TEXTS_BY_LANGUAGE = { en, ko, ja }

/** Returns the `t` of language, with the device namespace only. */
export function createTranslator (language = 'en') {
  const i18n = createInstance()
  const resources = { [language]: { translation: { device: TEXTS_BY_LANGUAGE[language] } } }
  i18n.init({ lng: language, resources, initAsync: false, interpolation: { escapeValue: false } })
  return i18n.t
}
