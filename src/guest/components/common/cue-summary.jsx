import textStyles from '#guest/styles/text.module.css'
import { formatCueHeading, formatCueSubtitle } from '#shared/queue/cue-text.js'

import { Cover } from './cover.jsx'
import styles from './cue-summary.module.css'

/** A cue's cover beside its track and record. */
export function CueSummary ({ cue, coverSize }) {
  return (
    <div className={styles.summary}>
      <Cover record={cue} size={coverSize} />
      <p className={styles.lines}>
        <strong className={textStyles.oneLine}>{formatCueHeading(cue)}</strong>
        <span className={`${textStyles.oneLine} ${textStyles.secondary}`}>{formatCueSubtitle(cue)}</span>
      </p>
    </div>
  )
}
