import { useLayoutEffect } from 'react'
import { useSelector } from 'react-redux'

import { getDeviceLanguage } from '#booth/i18n/create-i18n.js'
import { selectBooth, selectIsOwner } from '#booth/store/account.js'
import { selectPreferences } from '#booth/store/preferences.js'

import { useServices } from './use-services.js'

function selectChosenLanguage (state) {
  return selectPreferences(state).language ?? (selectIsOwner(state) ? selectBooth(state)?.language : null)
}

export function useLanguageSync () {
  const { i18n } = useServices()
  const chosenLanguage = useSelector(selectChosenLanguage)

  useLayoutEffect(() => {
    i18n.changeLanguage(chosenLanguage ?? getDeviceLanguage())
  }, [i18n, chosenLanguage])
}
