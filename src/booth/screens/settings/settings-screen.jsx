// Settings. Staff see only the guest page's links, their phone and their own account.

import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { Banner } from '#booth/components/common/banner.jsx'
import { Screen, ScreenScroll } from '#booth/components/layout/screen.jsx'
import { AccountSection } from '#booth/components/settings/account-section.jsx'
import { AppSection } from '#booth/components/settings/app-section.jsx'
import { BoothSection } from '#booth/components/settings/booth-section.jsx'
import { BoothSummary } from '#booth/components/settings/booth-summary.jsx'
import { CueWindowSection } from '#booth/components/settings/cue-window-section.jsx'
import { GuestPageSection } from '#booth/components/settings/guest-page-section.jsx'
import { selectBooth, selectIsOwner } from '#booth/store/account.js'
import { updateBoothSettings } from '#booth/store/booth-settings.js'
import { selectIsOnline } from '#booth/store/connection.js'
import { showError } from '#booth/store/show-error.js'

export function SettingsScreen () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const booth = useSelector(selectBooth)
  const isOwner = useSelector(selectIsOwner)
  const isOnline = useSelector(selectIsOnline)

  function updateSettings (fields) {
    dispatch(updateBoothSettings(fields)).catch((error) => dispatch(showError(error)))
  }

  return (
    <Screen title={t('common.tabs.settings')}>
      {isOwner && !isOnline && <Banner icon='wifi-off' text={t('settings.offline')} />}
      <ScreenScroll>
        <BoothSummary booth={booth} isOwner={isOwner} />
        {isOwner && <CueWindowSection booth={booth} onUpdate={updateSettings} />}
        <GuestPageSection booth={booth} isOwner={isOwner} onUpdate={updateSettings} />
        {isOwner && <BoothSection booth={booth} />}
        <AppSection isOwner={isOwner} onUpdate={updateSettings} />
        <AccountSection />
      </ScreenScroll>
    </Screen>
  )
}
