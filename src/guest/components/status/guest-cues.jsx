import { mdiTicketConfirmationOutline } from '@mdi/js'
import { useState } from 'react'
import { useSelector } from 'react-redux'
import { Link } from 'react-router-dom'

import { Button } from '#guest/components/common/button.jsx'
import { EmptyState } from '#guest/components/common/empty-state.jsx'
import { Skeleton } from '#guest/components/common/skeleton.jsx'
import { useTranslator } from '#guest/hooks/use-translator.js'
import { PATHS } from '#guest/routes.js'
import { selectBooth } from '#guest/store/booth.js'
import { selectGuestCues, selectIsAwaitingCues } from '#guest/store/guest.js'
import { getTonightCues } from '#shared/guest-page/guest-cues.js'

import { CancelCueSheet } from './cancel-cue-sheet.jsx'
import { CueSlip } from './cue-slip.jsx'
import { StoryCardSheet } from './story-card-sheet.jsx'

/** A slip for each of the guest's cues tonight. */
export function GuestCues () {
  const t = useTranslator()
  const { activeSessionId } = useSelector(selectBooth)
  const cues = useSelector(selectGuestCues)
  const isLoading = useSelector(selectIsAwaitingCues)
  const [mountTimeMs] = useState(Date.now)
  const [sharedCue, setSharedCue] = useState(null)
  const [cueToCancel, setCueToCancel] = useState(null)
  const tonightCues = getTonightCues({ cues: cues ?? [], activeSessionId, nowMs: mountTimeMs })

  return (
    <>
      {tonightCues.map((cue) => <CueSlip key={cue.id} cue={cue} onShare={() => setSharedCue(cue)} onCancel={() => setCueToCancel(cue)} />)}
      {isLoading && <Skeleton shape='slip' itemCount={1} />}
      {!isLoading && tonightCues.length === 0 && (
        <EmptyState icon={mdiTicketConfirmationOutline} title={t('status.emptyTitle')} text={t('status.emptyText')}>
          <Button as={Link} to={PATHS.crate} variant='accent'>{t('common.browse')}</Button>
        </EmptyState>
      )}
      {sharedCue && <StoryCardSheet cue={sharedCue} onClose={() => setSharedCue(null)} />}
      {cueToCancel && <CancelCueSheet cue={cueToCancel} onClose={() => setCueToCancel(null)} />}
    </>
  )
}
