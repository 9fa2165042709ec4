import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { Button, ButtonRow } from '#booth/components/common/button.jsx'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { LoadingState } from '#booth/components/common/live-list.jsx'
import { Screen } from '#booth/components/layout/screen.jsx'
import { EndNightSheets } from '#booth/components/tonight/end-night-sheets.jsx'
import { SetList } from '#booth/components/tonight/set-list.jsx'
import { ShareCardButton } from '#booth/components/tonight/share-card-button.jsx'
import { useLayout } from '#booth/hooks/use-layout.js'
import { useSessionCues } from '#booth/hooks/use-session-cues.js'
import { PATHS } from '#booth/routes.js'
import { selectBooth, selectIsOwner } from '#booth/store/account.js'
import { selectIsOnline } from '#booth/store/connection.js'
import { formatSessionDate } from '#shared/set-list/set-list.js'

/** Shows the active session, or between nights the latest one with a play. */
export function TonightScreen () {
  const { t, i18n } = useTranslation()
  const navigate = useNavigate()
  const { hasTwoPanes } = useLayout()
  const { activeSessionId, lastPlayedSessionId } = useSelector(selectBooth)
  const isOwner = useSelector(selectIsOwner)
  const isOnline = useSelector(selectIsOnline)
  const [endingSessionId, setEndingSessionId] = useState(null)
  // The confirmation closes when the schedule or another device ends its session first.
  const isConfirmingEnd = Boolean(endingSessionId) && endingSessionId === activeSessionId
  const sessionId = activeSessionId ?? lastPlayedSessionId
  const { data: cues, error } = useSessionCues(sessionId)

  const caption = !activeSessionId && cues?.length > 0 && t('tonight.lastNight', { date: formatSessionDate({ cues, language: i18n.language }) })
  const emptyState = (
    <EmptyState icon='weather-night' title={t('tonight.empty.title')} text={t('tonight.empty.text')}>
      {!hasTwoPanes && <Button label={t('tonight.empty.action')} variant='primary' onPress={() => navigate(PATHS.cue)} />}
    </EmptyState>
  )
  const sessionActions = (
    <ButtonRow>
      {isOwner && (
        <Button label={t('tonight.history.title')} icon='history' size='small' style={styles.action} onPress={() => navigate(PATHS.nights)} />
      )}
      {Boolean(activeSessionId) && (
        <Button
          label={t('tonight.end.action')}
          icon='power'
          size='small'
          isDisabled={!isOnline}
          style={styles.action}
          onPress={() => setEndingSessionId(activeSessionId)}
        />
      )}
    </ButtonRow>
  )

  return (
    <Screen title={t('tonight.title')} actions={Boolean(sessionId) && <ShareCardButton sessionId={sessionId} cues={cues} />}>
      {cues ? <SetList cues={cues} caption={caption} emptyState={emptyState} actions={sessionActions} /> : <LoadingState error={error} />}
      <EndNightSheets sessionId={activeSessionId} isConfirming={isConfirmingEnd} onClose={() => setEndingSessionId(null)} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 }
})
