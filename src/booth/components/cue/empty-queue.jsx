import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { Button } from '#booth/components/common/button.jsx'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { SkeletonRows } from '#booth/components/common/skeleton.jsx'
import { QrActions } from '#booth/components/qr/qr-actions.jsx'
import { QrCard } from '#booth/components/qr/qr-card.jsx'
import { PATHS } from '#booth/routes.js'
import { selectIsOwner } from '#booth/store/account.js'
import { selectIsOnline } from '#booth/store/connection.js'
import { selectIsCrateLoaded, selectRecordCount } from '#booth/store/crate.js'
import { selectIsQueueLoaded, selectPlayingCue, selectSessionCues } from '#booth/store/queue.js'

const selectNeedsRecords = (state) => selectIsOwner(state) && selectIsCrateLoaded(state) && selectRecordCount(state) === 0

export function EmptyQueue () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const hasEarlierCues = useSelector(selectSessionCues).length > 0
  const isPlaying = Boolean(useSelector(selectPlayingCue))
  const needsRecords = useSelector(selectNeedsRecords)
  const isLoaded = useSelector(selectIsQueueLoaded)
  const isOnline = useSelector(selectIsOnline)

  if (!isLoaded && isOnline) return <SkeletonRows rowCount={4} />
  if (!isLoaded) return <EmptyState icon='wifi-off' title={t('account.offline.title')} text={t('cue.empty.notLoaded')} />

  return (
    <EmptyState
      illustration={<QrCard size={isPlaying ? 150 : 220} />}
      title={t(hasEarlierCues ? 'cue.empty.noneWaiting' : 'cue.empty.title')}
      text={t(needsRecords ? 'cue.empty.needsRecords' : 'cue.empty.text')}
    >
      {needsRecords ? <Button label={t('cue.empty.addRecords')} variant='primary' onPress={() => navigate(PATHS.crate)} /> : <QrActions />}
    </EmptyState>
  )
}
