// Tells the guest what just happened, on any page: alerts for everyone, and announcements for screen readers.

import { useSelector } from 'react-redux'

import { useTranslator } from '#guest/hooks/use-translator.js'
import { selectAlerts } from '#guest/store/alerts.js'
import { selectGuestCues } from '#guest/store/guest.js'
import { selectNowPlaying, selectQueueEntries } from '#guest/store/queue.js'
import { getCueTitle } from '#shared/queue/cue-text.js'
import { getQueuePosition } from '#shared/queue/queue-order.js'

import { AlertCard } from './alert-card.jsx'
import styles from './alert-card.module.css'

function Announcements () {
  const t = useTranslator()
  const nowPlaying = useSelector(selectNowPlaying)
  const queueEntries = useSelector(selectQueueEntries)
  const cues = useSelector(selectGuestCues)
  const positionTexts = cues?.filter((cue) => cue.status === 'waiting').map((cue) => {
    const position = getQueuePosition({ queueEntries, cueId: cue.id })
    return position && `${getCueTitle(cue)}: ${t('crate.waitingMark', { position })}. `
  })
  return (
    <div className='visually-hidden'>
      <p role='status'>{nowPlaying && t('nowPlaying.announcement', { title: getCueTitle(nowPlaying), artist: nowPlaying.artist })}</p>
      <p role='status'>{positionTexts?.join('')}</p>
    </div>
  )
}

export function LiveAlerts () {
  const alerts = useSelector(selectAlerts)
  return (
    <div className={styles.stack}>
      {alerts.map((alert) => <AlertCard key={alert.id} alert={alert} />)}
      <Announcements />
    </div>
  )
}
