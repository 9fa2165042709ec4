// Shows whether the system lets the app alert, and leads to where that is changed.

import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { ListRow } from '#booth/components/common/list-row.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useServices } from '#booth/hooks/use-services.js'
import { selectIsForeground } from '#booth/store/connection.js'

export function AlertsSettingsRow () {
  const { t } = useTranslation()
  const { notifications, systemSettings, crashReporter } = useServices().adapters
  const isForeground = useSelector(selectIsForeground)
  const [isPermitted, setIsPermitted] = useState(null)

  useEffect(() => {
    if (isForeground) notifications.fetchIsPermitted().then(setIsPermitted, crashReporter.captureError)
  }, [notifications, crashReporter, isForeground])

  const [changePermission] = useAsyncAction(async () => {
    if (!isPermitted && await notifications.requestPermission()) setIsPermitted(true)
    else await systemSettings.openSettings()
  })

  const value = isPermitted === null ? null : t(isPermitted ? 'device.alerts.on' : 'device.alerts.off')
  return <ListRow label={t('device.alerts.title')} value={value} onPress={changePermission} />
}
