import { useState } from 'react'
import { useSelector } from 'react-redux'

import { Button } from '#guest/components/common/button.jsx'
import { CueSummary } from '#guest/components/common/cue-summary.jsx'
import { FramedSection } from '#guest/components/common/framed-section.jsx'
import { useTranslator } from '#guest/hooks/use-translator.js'
import { selectGuestCues } from '#guest/store/guest.js'

import styles from './public-cue-list.module.css'

const COLLAPSED_ROW_COUNT = 5

/** Lists public cues, which have no names or notes. getRowLabel(cue, index) returns a row's number or time. */
export function PublicCueList ({ title, cues, getRowLabel }) {
  const t = useTranslator()
  const ownCueIds = new Set(useSelector(selectGuestCues)?.map((cue) => cue.id))
  const [isExpanded, setIsExpanded] = useState(false)
  if (cues.length === 0) return null

  const visibleCues = isExpanded ? cues : cues.slice(0, COLLAPSED_ROW_COUNT)
  return (
    <FramedSection title={title}>
      <ol>
        {visibleCues.map((cue, index) => (
          <li key={cue.cueId} className={styles.row}>
            <span className={styles.rowLabel}>{getRowLabel(cue, index)}</span>
            <CueSummary cue={cue} coverSize={40} />
            {ownCueIds.has(cue.cueId) && <span className={styles.ownMark}>{t('status.yours')}</span>}
          </li>
        ))}
      </ol>
      {visibleCues.length < cues.length && <Button onClick={() => setIsExpanded(true)}>{t('status.showAll', { count: cues.length })}</Button>}
    </FramedSection>
  )
}
