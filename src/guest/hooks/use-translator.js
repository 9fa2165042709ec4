import { createSelector } from '@reduxjs/toolkit'
import { useSelector } from 'react-redux'

import { createTranslator } from '#guest/i18n/translate.js'
import { selectTexts } from '#guest/store/locale.js'

const selectTranslator = createSelector([selectTexts], createTranslator)

export function useTranslator () {
  return useSelector(selectTranslator)
}
