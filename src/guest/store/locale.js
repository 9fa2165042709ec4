// The page's language and its texts. The server inlines one language; another loads when the guest picks it.

import { createSlice } from '@reduxjs/toolkit'

import { loadModule } from '#guest/backend/load-module.js'

const TEXT_IMPORTERS = {
  en: () => import('#shared/locales/en/guest.js'),
  ko: () => import('#shared/locales/ko/guest.js'),
  ja: () => import('#shared/locales/ja/guest.js')
}

export const localeSlice = createSlice({
  name: 'locale',
  initialState: {},
  reducers: {
    localeLoaded: (state, { payload }) => payload
  },
  selectors: {
    selectLanguage: (state) => state.language,
    selectTexts: (state) => state.texts
  }
})

export const { selectLanguage, selectTexts } = localeSlice.selectors

export function loadLanguage (language) {
  return async (dispatch) => {
    const { default: texts } = await loadModule(TEXT_IMPORTERS[language])
    document.documentElement.lang = language
    dispatch(localeSlice.actions.localeLoaded({ language, texts }))
  }
}
