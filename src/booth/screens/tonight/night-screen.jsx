import { useTranslation } from 'react-i18next'
import { useParams } from 'react-router-native'

import { LoadingState } from '#booth/components/common/live-list.jsx'
import { Screen } from '#booth/components/layout/screen.jsx'
import { SetList } from '#booth/components/tonight/set-list.jsx'
import { ShareCardButton } from '#booth/components/tonight/share-card-button.jsx'
import { useSessionCues } from '#booth/hooks/use-session-cues.js'
import { formatSessionDate } from '#shared/set-list/set-list.js'

/** The set list of one past night. */
export function NightScreen () {
  const { t, i18n } = useTranslation()
  const { sessionId } = useParams()
  const { data: cues, error } = useSessionCues(sessionId)
  return (
    <Screen title={t('tonight.setList')} actions={<ShareCardButton sessionId={sessionId} cues={cues} />}>
      {cues
        ? <SetList cues={cues} caption={cues.length > 0 && formatSessionDate({ cues, language: i18n.language })} />
        : <LoadingState error={error} />}
    </Screen>
  )
}
