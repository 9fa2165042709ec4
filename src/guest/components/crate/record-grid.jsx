import { memo, useMemo } from 'react'
import { useSelector } from 'react-redux'
import { Link } from 'react-router-dom'

import { Cover } from '#guest/components/common/cover.jsx'
import { useTranslator } from '#guest/hooks/use-translator.js'
import { getRecordPath } from '#guest/routes.js'
import { selectHasRecordPlayed, selectIsRecordPlaying, selectRecordQueuePosition } from '#guest/store/queue.js'
import textStyles from '#guest/styles/text.module.css'

import styles from './record-grid.module.css'

function RecordMark ({ recordId }) {
  const t = useTranslator()
  const isPlaying = useSelector((state) => selectIsRecordPlaying(state, recordId))
  const position = useSelector((state) => selectRecordQueuePosition(state, recordId))
  const hasPlayed = useSelector((state) => selectHasRecordPlayed(state, recordId))
  if (isPlaying) return <span className={styles.mark} data-status='playing'>{t('nowPlaying.title')}</span>
  if (position > 0) return <span className={styles.mark}>{t('crate.waitingMark', { position })}</span>
  return hasPlayed && <span className={styles.mark} data-status='played'>{t('crate.playedMark')}</span>
}

const RecordTile = memo(function RecordTile ({ record, getMatchedTrackTitle }) {
  const matchedTrackTitle = useMemo(() => getMatchedTrackTitle?.(record), [getMatchedTrackTitle, record])
  return (
    <li>
      <Link to={getRecordPath({ recordId: record.id })} state={{ isFromCrate: true, matchedTrackTitle }} className={styles.tile}>
        <Cover record={record} />
        <strong className={textStyles.oneLine}>{record.title}</strong>
        <span className={`${textStyles.oneLine} ${textStyles.muted}`}>{record.artist}</span>
        <span className={styles.overlay}>
          <RecordMark recordId={record.id} />
          {matchedTrackTitle && <span className={styles.matchedTrack}>♪ {matchedTrackTitle}</span>}
        </span>
      </Link>
    </li>
  )
})

/**
 * Renders records from the row at firstRowIndex down. layout comes from useGridLayout. A tile's key is its cell, so
 * that new search results update the existing elements instead of replacing them.
 */
export function RecordGrid ({ records, layout, firstRowIndex = 0, getMatchedTrackTitle }) {
  const t = useTranslator()
  const { columnCount, rowHeight } = layout
  const style = { gridTemplateColumns: `repeat(${columnCount}, minmax(0, 1fr))`, gridAutoRows: rowHeight, paddingTop: firstRowIndex * rowHeight }
  return (
    <ul aria-label={t('crate.records')} className={styles.grid} style={style}>
      {records.map((record, index) => <RecordTile key={firstRowIndex * columnCount + index} record={record} getMatchedTrackTitle={getMatchedTrackTitle} />)}
    </ul>
  )
}
