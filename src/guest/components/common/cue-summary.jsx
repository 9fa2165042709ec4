import textStyles from '#guest/styles/text.module.css'
import { formatDetails } from '#shared/text/format.js'

import { Cover } from './cover.jsx'
import styles from './cue-summary.module.css'

/** A cue's cover beside its track and record. */
export function CueSummary ({ cue, coverSize }) {
  return (
    <div className={styles.summary}>
      <Cover record={cue} size={coverSize} />
      <p className={styles.lines}>
        <strong className={textStyles.oneLine}>{cue.trackTitle ? `${cue.trackPosition} ${cue.trackTitle}` : cue.title}</strong>
        <span className={`${textStyles.oneLine} ${textStyles.secondary}`}>{formatDetails([cue.artist, cue.trackTitle && cue.title])}</span>
      </p>
    </div>
  )
}
