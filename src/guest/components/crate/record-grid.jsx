import { memo, useDeferredValue } from 'react'
import { useSelector } from 'react-redux'
import { useHref, useNavigate } from 'react-router-dom'

import { Cover } from '#guest/components/common/cover.jsx'
import { useTranslator } from '#guest/hooks/use-translator.js'
import { getRecordPath, PATHS } from '#guest/routes.js'
import { selectRecordMarks } from '#guest/store/queue.js'
import textStyles from '#guest/styles/text.module.css'

import styles from './record-grid.module.css'

const TileContent = memo(function TileContent ({ record, markStatus, markText, matchedTrackTitle }) {
  // False on the server and in the first render, so that requesting a cover delays neither the scripts nor a keystroke.
  const canLoadImage = useDeferredValue(true, false)
  return (
    <>
      <Cover record={record} canLoadImage={canLoadImage} />
      <strong className={textStyles.oneLine}>{record.title}</strong>
      <span className={`${textStyles.oneLine} ${textStyles.muted}`}>{record.artist}</span>
      {(markText || matchedTrackTitle) && (
        <span className={styles.overlay}>
          {markText && <span className={styles.mark} data-status={markStatus}>{markText}</span>}
          {matchedTrackTitle && <span className={styles.matchedTrack}>{`♪ ${matchedTrackTitle}`}</span>}
        </span>
      )}
    </>
  )
})

/** Each keystroke replaces the tiles, so they are plain anchors, which mount faster than router Links. */
export function RecordGrid ({ records, style, getMatchedTrackTitle }) {
  const t = useTranslator()
  const navigate = useNavigate()
  const crateHref = useHref(PATHS.crate)
  const marks = useSelector(selectRecordMarks)

  function renderTile (record) {
    const path = getRecordPath({ recordId: record.id })
    const mark = marks.get(record.id)
    const matchedTrackTitle = getMatchedTrackTitle?.(record)

    function handleClick (event) {
      if (event.metaKey || event.ctrlKey || event.shiftKey) return
      event.preventDefault()
      navigate(path, { state: { isFromCrate: true, matchedTrackTitle } })
    }

    return (
      <li key={record.id}>
        <a href={crateHref + path} className={styles.tile} onClick={handleClick}>
          <TileContent record={record} markStatus={mark?.status} markText={mark && t(`crate.${mark.status}Mark`, mark)} matchedTrackTitle={matchedTrackTitle} />
        </a>
      </li>
    )
  }

  return <ul aria-label={t('crate.records')} className={styles.grid} style={style}>{records.map(renderTile)}</ul>
}
