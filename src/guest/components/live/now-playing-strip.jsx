import { useSelector } from 'react-redux'

import { Cover } from '#guest/components/common/cover.jsx'
import { selectNowPlaying } from '#guest/store/queue.js'
import textStyles from '#guest/styles/text.module.css'
import { getCueTitle } from '#shared/queue/cue-text.js'

import { HeartablePanel, HeartButton } from './hearts.jsx'
import styles from './now-playing.module.css'

export function NowPlayingStrip () {
  const nowPlaying = useSelector(selectNowPlaying)
  return nowPlaying && (
    <HeartablePanel cueId={nowPlaying.cueId} className={styles.strip}>
      <Cover record={nowPlaying} size={40} />
      <p className={styles.lines}>
        <strong className={textStyles.oneLine}>{getCueTitle(nowPlaying)}</strong>
        <span className={textStyles.oneLine}>{nowPlaying.artist}</span>
      </p>
      <HeartButton cueId={nowPlaying.cueId} />
    </HeartablePanel>
  )
}
