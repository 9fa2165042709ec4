import { useTranslation } from 'react-i18next'
import { generatePath, useNavigate } from 'react-router-native'

import { Button } from '#booth/components/common/button.jsx'
import { PATHS } from '#booth/routes.js'
import { getSetList } from '#shared/set-list/set-list.js'

/** Renders nothing until the session has a played record. */
export function ShareCardButton ({ sessionId, cues = [] }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  if (getSetList(cues).length === 0) return null
  return (
    <Button label={t('tonight.shareCard')} variant='primary' size='small' onPress={() => navigate(generatePath(PATHS.shareCard, { sessionId }))} />
  )
}
