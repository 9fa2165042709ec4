import { memo, useCallback, useDeferredValue } from 'react'
import { useSelector } from 'react-redux'
import { useHref, useNavigate } from 'react-router-dom'

import { Cover } from '#guest/components/common/cover.jsx'
import { useTranslator } from '#guest/hooks/use-translator.js'
import { getRecordPath, PATHS } from '#guest/routes.js'
import { selectRecordMarks } from '#guest/store/queue.js'
import textStyles from '#guest/styles/text.module.css'

import styles from './record-grid.module.css'

/** A plain anchor, which renders faster than a router Link. */
const RecordTile = memo(function RecordTile ({ record, markStatus, markText, matchedTrackTitle, canRequestCover, crateHref, onOpen }) {
  const path = getRecordPath({ recordId: record.id })

  function handleClick (event) {
    if (event.metaKey || event.ctrlKey || event.shiftKey) return
    event.preventDefault()
    onOpen({ path, matchedTrackTitle })
  }

  return (
    <li>
      <a href={crateHref + path} className={styles.tile} onClick={handleClick}>
        <Cover record={record} canRequestImage={canRequestCover} />
        <strong className={textStyles.oneLine}>{record.title}</strong>
        <span className={`${textStyles.oneLine} ${textStyles.muted}`}>{record.artist}</span>
        {markText && <span className={`${textStyles.oneLine} ${styles.mark}`} data-status={markStatus}>{markText}</span>}
        {matchedTrackTitle && <span className={`${textStyles.oneLine} ${styles.matchedTrack}`}>{`♪ ${matchedTrackTitle}`}</span>}
      </a>
    </li>
  )
})

/**
 * records are the results from startIndex on. A tile's key is its index among all results, so a keystroke changes the
 * text of the tiles and creates none. No cover is requested while isTyping, since the next keystroke would discard it.
 */
export function RecordGrid ({ records, startIndex = 0, isTyping = false, style, getMatchedTrackTitle }) {
  const t = useTranslator()
  const navigate = useNavigate()
  const crateHref = useHref(PATHS.crate)
  const marks = useSelector(selectRecordMarks)
  // False on the server and in the first render, so that covers do not delay the scripts.
  const hasRendered = useDeferredValue(true, false)
  const openRecord = useCallback(({ path, matchedTrackTitle }) => navigate(path, { state: { isFromCrate: true, matchedTrackTitle } }), [navigate])

  function renderTile (record, index) {
    const mark = marks.get(record.id)
    return (
      <RecordTile
        key={startIndex + index}
        record={record}
        markStatus={mark?.status}
        markText={mark && t(`crate.${mark.status}Mark`, mark)}
        matchedTrackTitle={getMatchedTrackTitle?.(record)}
        canRequestCover={hasRendered && !isTyping}
        crateHref={crateHref}
        onOpen={openRecord}
      />
    )
  }

  return <ul aria-label={t('crate.records')} className={styles.grid} style={style}>{records.map(renderTile)}</ul>
}
