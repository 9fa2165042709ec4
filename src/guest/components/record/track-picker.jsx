import { mdiPause, mdiPlayOutline } from '@mdi/js'
import { useSelector } from 'react-redux'

import { Banner } from '#guest/components/common/banner.jsx'
import { IconButton } from '#guest/components/common/button.jsx'
import { useTranslator } from '#guest/hooks/use-translator.js'
import { selectBooth } from '#guest/store/booth.js'
import textStyles from '#guest/styles/text.module.css'
import { groupTracksBySide } from '#shared/guest-page/track-sides.js'
import { formatDuration } from '#shared/text/format.js'

import styles from './track-picker.module.css'
import { usePreviewPlayer } from './use-preview-player.js'

function TrackRow ({ position, title, durationSec, isSelected, progress = 0, onSelect, children }) {
  return (
    <div className={styles.row} data-selected={isSelected} style={{ '--progress': progress }}>
      <label className={styles.choice}>
        <input type='radio' name='track' checked={isSelected} onChange={onSelect} />
        <span className={styles.position}>{position}</span>
        <span className={styles.title}>{title}</span>
        {durationSec > 0 && <span className={styles.duration}>{formatDuration(durationSec)}</span>}
      </label>
      {children}
    </div>
  )
}

/** A null selectedPosition leaves the choice of track to the booth. */
export function TrackPicker ({ record, selectedPosition, onSelect }) {
  const t = useTranslator()
  const { isQuietRoom } = useSelector(selectBooth)
  const { preview, togglePreview } = usePreviewPlayer(record.id)
  if (record.tracks.length === 0) return <p className={`${textStyles.muted} ${styles.heading}`}>{t('record.noTracks')}</p>

  function renderTrack ({ hasPreview, ...track }) {
    const { status, progress } = preview.position === track.position ? preview : {}
    const isPlaying = status === 'playing'
    return (
      <div key={track.position}>
        <TrackRow {...track} isSelected={track.position === selectedPosition} progress={progress} onSelect={() => onSelect(track.position)}>
          {hasPreview && !isQuietRoom && (
            <IconButton
              icon={isPlaying ? mdiPause : mdiPlayOutline}
              label={t(isPlaying ? 'record.stopPreview' : 'record.playPreview', track)}
              onClick={() => togglePreview(track.position)}
            />
          )}
        </TrackRow>
        {status === 'failed' && <Banner tone='error'>{t('record.previewFailed')}</Banner>}
      </div>
    )
  }

  return (
    <fieldset aria-label={t('record.tracks')}>
      <TrackRow position='··' title={t('record.anyTrack')} isSelected={selectedPosition === null} onSelect={() => onSelect(null)} />
      {groupTracksBySide(record.tracks).map(({ side, tracks }) => (
        <div key={tracks[0].position}>
          <h2 className={`${textStyles.label} ${styles.heading}`}>{side ? t('record.side', { side }) : t('record.tracks')}</h2>
          {tracks.map(renderTrack)}
        </div>
      ))}
    </fieldset>
  )
}
