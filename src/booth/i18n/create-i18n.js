// Hermes has no Intl.PluralRules, which i18next needs.
import '@formatjs/intl-pluralrules/polyfill-force.js'
import '@formatjs/intl-pluralrules/locale-data/en.js'
import '@formatjs/intl-pluralrules/locale-data/ja.js'
import '@formatjs/intl-pluralrules/locale-data/ko.js'

import { createInstance } from 'i18next'
import { getLocales } from 'react-native-localize'

import en from '#shared/locales/en/booth.js'
import ja from '#shared/locales/ja/booth.js'
import ko from '#shared/locales/ko/booth.js'
import { getPreferredLanguage } from '#shared/locales/languages.js'

export function getDeviceLanguage () {
  return getPreferredLanguage({ languageTags: getLocales().map((locale) => locale.languageTag) })
}

export function createI18n () {
  const i18n = createInstance()
  i18n.init({
    lng: getDeviceLanguage(),
    fallbackLng: 'en',
    resources: { en: { translation: en }, ko: { translation: ko }, ja: { translation: ja } },
    initAsync: false,
    interpolation: { escapeValue: false }
  })
  return i18n
}
