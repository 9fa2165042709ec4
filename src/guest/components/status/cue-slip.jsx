import { useSelector } from 'react-redux'

import { Button } from '#guest/components/common/button.jsx'
import { CueSummary } from '#guest/components/common/cue-summary.jsx'
import { useTranslator } from '#guest/hooks/use-translator.js'
import { selectBooth } from '#guest/store/booth.js'
import textStyles from '#guest/styles/text.module.css'
import { formatClockTime, formatDetails } from '#shared/text/format.js'

import styles from './cue-slip.module.css'
import { SlipStatus } from './slip-status.jsx'

export function CueSlip ({ cue, onShare, onCancel }) {
  const t = useTranslator()
  const { timeZone } = useSelector(selectBooth)
  return (
    <article aria-label={formatDetails([t('status.yourCue'), cue.title])} className={styles.slip} data-status={cue.status}>
      <div className={`${textStyles.label} ${styles.heading}`}>
        <h2 className={textStyles.oneLine}>{formatDetails([t('status.yourCue'), cue.nickname])}</h2>
        <span>{formatClockTime({ timeMs: cue.createdAt, timeZone })}</span>
      </div>
      <SlipStatus cue={cue} />
      <hr className={styles.perforation} />
      <CueSummary cue={cue} coverSize={48} />
      {cue.note && <p className={textStyles.secondary}><strong>{t('status.you')}</strong> <bdi>{cue.note}</bdi></p>}
      {cue.reply && <p className={styles.reply}><strong>{t('status.booth')}</strong> <bdi>{cue.reply}</bdi></p>}
      {cue.status !== 'passed' && (
        <div className={styles.actions}>
          <Button variant={cue.status === 'played' ? 'outline' : 'solid'} onClick={onShare}>{t('status.share')}</Button>
          {cue.status === 'waiting' && <Button onClick={onCancel}>{t('status.cancel')}</Button>}
        </div>
      )}
    </article>
  )
}
