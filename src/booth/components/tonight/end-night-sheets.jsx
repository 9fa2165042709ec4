// Confirms the end of the night, then shows its summary.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { generatePath, useNavigate } from 'react-router-native'

import { Banner } from '#booth/components/common/banner.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { ConfirmSheet } from '#booth/components/common/confirm-sheet.jsx'
import { Sheet } from '#booth/components/common/sheet.jsx'
import { useSheetAction } from '#booth/components/common/use-sheet-action.js'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useServices } from '#booth/hooks/use-services.js'
import { PATHS } from '#booth/routes.js'
import { selectWaitingCount } from '#booth/store/queue.js'

import { SessionFigures } from './session-figures.jsx'

export function EndNightSheets ({ sessionId, isConfirming, onClose }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const { backend } = useServices()
  const waitingCount = useSelector(selectWaitingCount)
  const [endedSession, setEndedSession] = useState(null)
  const [isSummaryOpen, setIsSummaryOpen] = useState(false)
  const closeSummary = () => setIsSummaryOpen(false)
  const { closeThenRun, handleHidden } = useSheetAction(closeSummary)
  const openShareCard = () => navigate(generatePath(PATHS.shareCard, { sessionId: endedSession.sessionId }))

  const [endNight] = useAsyncAction(async () => {
    setEndedSession({ sessionId, summary: await backend.callFunction('endSession', { sessionId }) })
    setIsSummaryOpen(true)
  })

  return (
    <>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('tonight.end.title')}
        text={t('tonight.end.text')}
        confirmLabel={t('tonight.end.action')}
        onConfirm={endNight}
        onClose={onClose}
      >
        {waitingCount > 0 && <Banner text={t('tonight.end.waiting', { count: waitingCount })} />}
      </ConfirmSheet>
      {endedSession && (
        <Sheet isOpen={isSummaryOpen} title={t('tonight.end.summaryTitle')} onClose={closeSummary} onHidden={handleHidden}>
          <SessionFigures summary={endedSession.summary} />
          {endedSession.summary.playedCount > 0 && (
            <Button label={t('tonight.shareCard')} variant='primary' size='large' onPress={() => closeThenRun(openShareCard)} />
          )}
          <Button label={t('common.done')} onPress={closeSummary} />
        </Sheet>
      )}
    </>
  )
}
