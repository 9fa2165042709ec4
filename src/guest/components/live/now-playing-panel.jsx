import { CoverWithDisc } from '#guest/components/common/cover.jsx'
import { useTranslator } from '#guest/hooks/use-translator.js'
import textStyles from '#guest/styles/text.module.css'
import { getCueTitle } from '#shared/queue/cue-text.js'

import { HeartablePanel, HeartButton } from './hearts.jsx'
import liveStyles from './live-panel.module.css'
import styles from './now-playing.module.css'
import { useHeart } from './use-heart.js'

export function NowPlayingPanel ({ nowPlaying }) {
  const t = useTranslator()
  const { isHearted } = useHeart(nowPlaying.cueId)
  return (
    <HeartablePanel cueId={nowPlaying.cueId} className={styles.panel}>
      <h2 className={liveStyles.label}>{t('nowPlaying.title')}</h2>
      <div className={styles.record}>
        <CoverWithDisc isSpinning record={nowPlaying} size='min(88px, 22vw)' />
        <div className={styles.lines}>
          <p className={`${textStyles.title} ${styles.title}`}>{getCueTitle(nowPlaying)}</p>
          <p className={textStyles.oneLine}>{nowPlaying.artist}</p>
          <div className={styles.heartRow}>
            <HeartButton cueId={nowPlaying.cueId} />
            <span className={textStyles.muted}>{t(isHearted ? 'nowPlaying.hearted' : 'nowPlaying.heartHint')}</span>
          </div>
        </div>
      </div>
    </HeartablePanel>
  )
}
