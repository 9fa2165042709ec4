// The page for a TV in the room. It shows public data only and never signs in.

import { useSelector } from 'react-redux'

import { CoverWithDisc } from '#guest/components/common/cover.jsx'
import { CueSummary } from '#guest/components/common/cue-summary.jsx'
import { QrCode } from '#guest/components/display/qr-code.jsx'
import { useWakeLock } from '#guest/components/display/use-wake-lock.js'
import { ReconnectingBanner } from '#guest/components/layout/reconnecting-banner.jsx'
import liveStyles from '#guest/components/live/live-panel.module.css'
import { useTranslator } from '#guest/hooks/use-translator.js'
import { selectBooth } from '#guest/store/booth.js'
import { selectNowPlaying, selectPublicHeartCount, selectQueueEntries } from '#guest/store/queue.js'
import textStyles from '#guest/styles/text.module.css'
import { getGuestUrl } from '#shared/guest-url.js'
import { formatCueSubtitle, getCueTitle } from '#shared/queue/cue-text.js'
import { formatCount, formatDetails } from '#shared/text/format.js'

import styles from './display-page.module.css'

const MAX_QUEUE_ROW_COUNT = 4

function NowPlaying ({ boothName, isOpen }) {
  const t = useTranslator()
  const nowPlaying = useSelector(selectNowPlaying)
  const heartCount = useSelector(selectPublicHeartCount)
  return (
    <section className={styles.nowPlaying}>
      {nowPlaying && <h2 className={liveStyles.label}>{formatDetails([t('nowPlaying.title'), heartCount > 0 && `♥ ${formatCount(heartCount)}`])}</h2>}
      <CoverWithDisc record={nowPlaying ?? { artist: boothName, title: boothName }} size='50vmin' isSpinning={Boolean(nowPlaying)} />
      <p className={styles.title}>{nowPlaying ? getCueTitle(nowPlaying) : t(isOpen ? 'display.idleTitle' : 'display.closedTitle')}</p>
      {nowPlaying && <p className={`${textStyles.oneLine} ${styles.artist}`}>{formatCueSubtitle(nowPlaying)}</p>}
    </section>
  )
}

function UpNext ({ isOpen }) {
  const t = useTranslator()
  const queueEntries = useSelector(selectQueueEntries)
  const hiddenCount = queueEntries.length - MAX_QUEUE_ROW_COUNT
  return (
    <section aria-label={t('status.upNext')} className={styles.upNext}>
      <h2 className={liveStyles.label}>{t('status.upNext')}</h2>
      <ol>
        {queueEntries.slice(0, MAX_QUEUE_ROW_COUNT).map((entry, index) => (
          <li key={entry.cueId}><span className={textStyles.title}>{index + 1}</span><CueSummary cue={entry} coverSize='8vmin' /></li>
        ))}
      </ol>
      {queueEntries.length === 0 && <p className={textStyles.muted}>{t(isOpen ? 'display.emptyQueue' : 'errors.WINDOW_CLOSED')}</p>}
      {hiddenCount > 0 && <p className={textStyles.secondary}>{t('display.more', { count: hiddenCount })}</p>}
    </section>
  )
}

export function DisplayPage () {
  const t = useTranslator()
  const { name, qrSlug, windowState } = useSelector(selectBooth)
  const isOpen = windowState === 'open'
  useWakeLock()
  return (
    <main className={`${liveStyles.panel} ${styles.display}`}>
      <h1 className={`${textStyles.title} ${textStyles.oneLine} ${styles.boothName}`}>{name}</h1>
      <NowPlaying boothName={name} isOpen={isOpen} />
      <UpNext isOpen={isOpen} />
      <div className={styles.invitation}>
        <QrCode url={getGuestUrl({ guestBaseUrl: location.origin, qrSlug })} label={t('display.qrLabel')} className={styles.qrCode} />
        <p className={textStyles.title}>{t(isOpen ? 'display.scan' : 'display.scanToBrowse')}</p>
      </div>
      <div className={styles.connection}><ReconnectingBanner /></div>
    </main>
  )
}
