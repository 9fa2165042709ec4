// The headline of a cue slip: the position and wait, or how the cue ended.

import { useEffect, useState } from 'react'
import { useSelector } from 'react-redux'

import { useTranslator } from '#guest/hooks/use-translator.js'
import { selectNowPlaying, selectQueueEntries } from '#guest/store/queue.js'
import textStyles from '#guest/styles/text.module.css'
import { getQueuePosition } from '#shared/queue/queue-order.js'
import { getEstimatedWaitMinutes } from '#shared/queue/wait-time.js'

import styles from './cue-slip.module.css'

const WAIT_REFRESH_INTERVAL_MS = 20_000

function WaitingStatus ({ cueId }) {
  const t = useTranslator()
  const queueEntries = useSelector(selectQueueEntries)
  const nowPlaying = useSelector(selectNowPlaying)
  const [nowMs, setNowMs] = useState(Date.now)

  useEffect(() => {
    const timer = setTimeout(() => setNowMs(Date.now()), WAIT_REFRESH_INTERVAL_MS)
    return () => clearTimeout(timer)
  }, [nowMs])

  // The cue and its queue entry come through separate listeners, so the position can be unknown for a moment.
  const position = getQueuePosition({ queueEntries, cueId })
  const waitMinutes = getEstimatedWaitMinutes({ queueEntries, cueId, nowPlaying, nowMs })
  return (
    <div className={styles.waiting}>
      <span data-testid='cue-position' className={styles.position}>{position ?? '–'}</span>
      <p>
        <strong>{t('status.position')}</strong>
        <span className={textStyles.secondary}>{position && (waitMinutes > 0 ? t('status.wait', { count: waitMinutes }) : t('status.upNext'))}</span>
      </p>
    </div>
  )
}

function getOutcomeText ({ t, cue }) {
  if (cue.status === 'playing') return t('status.playingText')
  if (cue.status === 'passed') return t(`status.passReasons.${cue.passReason}`)
  return cue.hearts > 0 ? t('status.heartCount', { count: cue.hearts }) : t('status.playedText')
}

export function SlipStatus ({ cue }) {
  const t = useTranslator()
  if (cue.status === 'waiting') return <WaitingStatus cueId={cue.id} />
  return (
    <div>
      <p className={styles.outcome}>{t(`status.${cue.status}`)}</p>
      <p className={textStyles.secondary}>{getOutcomeText({ t, cue })}</p>
    </div>
  )
}
