import { useTranslation } from 'react-i18next'
import { useParams } from 'react-router-native'

import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { LoadingState } from '#booth/components/common/live-list.jsx'
import { Screen, ScreenScroll } from '#booth/components/layout/screen.jsx'
import { StoryCardSharer } from '#booth/components/tonight/story-card-sharer.jsx'
import { useSessionCues } from '#booth/hooks/use-session-cues.js'
import { getSetList } from '#shared/set-list/set-list.js'

export function ShareCardScreen () {
  const { t } = useTranslation()
  const { data: cues, error } = useSessionCues(useParams().sessionId)
  const setList = getSetList(cues ?? [])
  if (setList.length > 0) return <StoryCardSharer setList={setList} />

  return (
    <Screen title={t('tonight.shareCard')}>
      {cues
        ? <ScreenScroll><EmptyState icon='weather-night' title={t('tonight.empty.title')} text={t('tonight.empty.text')} /></ScreenScroll>
        : <LoadingState error={error} />}
    </Screen>
  )
}
