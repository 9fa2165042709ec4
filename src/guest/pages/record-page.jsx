import { mdiAlbum, mdiArrowLeft, mdiOpenInNew } from '@mdi/js'
import { useDispatch, useSelector } from 'react-redux'
import { Link, useLocation, useNavigate, useParams } from 'react-router-dom'

import { Button } from '#guest/components/common/button.jsx'
import { CoverWithDisc } from '#guest/components/common/cover.jsx'
import { EmptyState } from '#guest/components/common/empty-state.jsx'
import { Icon } from '#guest/components/common/icon.jsx'
import { Skeleton } from '#guest/components/common/skeleton.jsx'
import { LanguageSwitch } from '#guest/components/layout/booth-header.jsx'
import { Page } from '#guest/components/layout/page.jsx'
import { CueForm } from '#guest/components/record/cue-form.jsx'
import { TrackPicker } from '#guest/components/record/track-picker.jsx'
import { useRecordDetails } from '#guest/components/record/use-record-details.js'
import { useTranslator } from '#guest/hooks/use-translator.js'
import { PATHS } from '#guest/routes.js'
import { selectRecordById } from '#guest/store/catalog.js'
import { cueDraftChanged, selectCueDraft } from '#guest/store/drafts.js'
import textStyles from '#guest/styles/text.module.css'
import { getTrackByPosition } from '#shared/crate/track-by-position.js'
import { formatDetails } from '#shared/text/format.js'

import styles from './record-page.module.css'

function RecordHeader () {
  const t = useTranslator()
  const navigate = useNavigate()
  const isFromCrate = useLocation().state?.isFromCrate
  return (
    <>
      <button type='button' className={styles.back} onClick={() => navigate(isFromCrate ? -1 : PATHS.crate)}>
        <Icon path={mdiArrowLeft} />
        <span className={textStyles.muted}>{t('tabs.crate')}</span>
      </button>
      <LanguageSwitch />
    </>
  )
}

function SourceLinks ({ sourceLinks }) {
  const t = useTranslator()
  return sourceLinks.map(({ provider, url }) => (
    <a key={provider} href={url} target='_blank' rel='noreferrer' className={styles.sourceLink}>
      {t(`record.sources.${provider}`)}
      <Icon path={mdiOpenInNew} size={14} />
    </a>
  ))
}

/** Until the guest chooses, the track that matched their search is selected. */
function useSelectedTrack ({ recordId, tracks = [] }) {
  const matchedTrackTitle = useLocation().state?.matchedTrackTitle
  const trackPosition = useSelector((state) => selectCueDraft(state, recordId).trackPosition)
  if (trackPosition === undefined) return tracks.find((track) => track.title === matchedTrackTitle)
  return getTrackByPosition({ tracks, position: trackPosition })
}

function RecordView ({ recordId }) {
  const t = useTranslator()
  const dispatch = useDispatch()
  const catalogRecord = useSelector((state) => selectRecordById(state, recordId))
  const details = useRecordDetails(recordId)
  const track = useSelectedTrack({ recordId, tracks: details?.tracks })

  if (details === null) {
    return (
      <Page header={<RecordHeader />}>
        <EmptyState headingLevel={1} icon={mdiAlbum} title={t('record.notFoundTitle')} text={t('errors.RECORD_NOT_OPEN')}>
          <Button as={Link} to={PATHS.crate} variant='accent'>{t('common.browse')}</Button>
        </EmptyState>
      </Page>
    )
  }

  const record = details ?? catalogRecord
  const selectTrack = (trackPosition) => dispatch(cueDraftChanged({ recordId, trackPosition }))
  return (
    <Page isWide header={<RecordHeader />} dock={record && <CueForm record={record} track={track} />}>
      <div className={styles.columns}>
        {record && (
          <div className={styles.summary}>
            <CoverWithDisc record={record} size='var(--record-cover-size)' />
            <h1 className={textStyles.title}>{record.title}</h1>
            <p className={textStyles.muted}>{formatDetails([record.artist, record.year, record.genre])}</p>
          </div>
        )}
        <div className={styles.tracks}>
          {!details && <Skeleton shape='row' itemCount={5} />}
          {details && <TrackPicker record={details} selectedPosition={track?.position ?? null} onSelect={selectTrack} />}
          {details && <SourceLinks sourceLinks={details.sourceLinks} />}
        </div>
      </div>
    </Page>
  )
}

export function RecordPage () {
  const { recordId } = useParams()
  return <RecordView key={recordId} recordId={recordId} />
}
